import { launchOptions, LANDSCAPE } from '../support/chromium.js';
import { line } from '../support/Fingers.js';
import { flat, greyOf, jpeg, RED } from '../support/pictures.js';
import { expect, test } from './fixtures.js';

test.use({ launchOptions: { ...launchOptions, args: [...launchOptions.args, '--disable-gpu'] } });

test('without a GPU, a dialog dims the photo and blacks none of it out', async ({ app }) => {
    await app.importPhoto(await jpeg(flat(1200, 800)));
    await app.tap('Save');
    const { x, y, height } = await app.button('Cancel').boundingBox();
    const underDialog = line({ x, y: y + height + 50 }, { x, y: LANDSCAPE.height - 1 }, 40);
    for (const color of underDialog.map((await app.screen()).at)) {
        expect(color).toBeColor(greyOf(RED).map((level) => level / 2));
    }
});
