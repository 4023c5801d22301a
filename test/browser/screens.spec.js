// Visits every screen, sheet and dialog at each size. Their pictures are left in build/screens/.
import { AxeBuilder } from '@axe-core/playwright';
import { fillDisk, writeRecords } from '../support/browserStorage.js';
import { LANDSCAPE, PORTRAIT } from '../support/chromium.js';
import { flat, jpeg, SCENE, sceneJpeg } from '../support/pictures.js';
import { seedCopies } from '../support/seed.js';
import { expect, test } from './fixtures.js';

const SIZES = [LANDSCAPE, PORTRAIT, { width: 1366, height: 1024 }, { width: 375, height: 812 }];

test.use({ build: 'build/local' });

function photograph(page, name) {
    const { width, height } = page.viewportSize();
    return page.screenshot({ path: `build/screens/${width}x${height}/${name}.png` });
}

async function inspect(page, name, text) {
    await page.getByText(text).last().waitFor();
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    await photograph(page, name);
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect
        .soft(
            serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
        )
        .toEqual([]);

    const misfits = await page
        .locator('button, [role=link], [role=radio], [role=slider]')
        .evaluateAll((controls) =>
            controls
                .filter((control) => {
                    const { width, height, left, right } = control.getBoundingClientRect();
                    return (
                        width > 0 &&
                        (width < 44 || height < 44 || left < 0 || right > window.innerWidth + 0.5)
                    );
                })
                .map((control) => control.ariaLabel ?? control.textContent),
        );
    expect.soft(misfits, `${name}: small or clipped controls`).toEqual([]);
    expect.soft(await page.getByText(/^\?$/).count(), `${name}: icons not in the font`).toBe(0);
}

for (const viewport of SIZES) {
    test.describe(`at ${viewport.width}×${viewport.height}`, () => {
        test.use({ viewport });

        test('Home and its dialogs are accessible', async ({ app, page }) => {
            await inspect(page, 'home-empty', 'No drafts yet');
            await page.getByRole('link', { name: 'Licences' }).tap();
            await page.getByText('Skia and CanvasKit').tap();
            await inspect(page, 'licences', 'Source: ');
            await app.back();
            await app.pick(await jpeg(flat(6000, 4000)));
            await inspect(page, 'home-refusal', 'larger than 20 MP');
            await app.tap('OK');
            await app.pick(
                await sceneJpeg(),
                'A very long name for a picture of a little red car.jpg',
            );
            await inspect(page, 'tutorial-offer', 'New to Smart Mode?');
            await app.enterEditor();
            await app.paint(SCENE.car);
            await app.back();
            await seedCopies(page, await app.closedRecord(), 3);
            await writeRecords(page, { 'draft:damaged': {}, 'draft:newer': { version: 2 } });
            await page.reload();
            await inspect(page, 'home-full', 'Damaged draft');
            await app.fingers.hold(app.tiles.first());
            await app.button('Delete').tap({ trial: true });
            await inspect(page, 'home-menu', 'Cancel');
            await app.tap('Delete');
            await inspect(page, 'home-delete', 'Delete “A very long name');
        });

        test('the Editor and its panels are accessible', async ({ app, page }) => {
            await app.pick(await flat(4000, 3000).png().toBuffer());
            await page.getByText('Importing photo…').waitFor();
            await photograph(page, 'home-importing');
            await page.getByText('Importing photo…').waitFor({ state: 'hidden' });
            await photograph(page, 'editor-opening');
            await app.enterEditor();
            await app.paint({ x: 800, y: 800 }, { x: 3000, y: 2000 });
            await inspect(page, 'editor', 'Undo');
            await app.tap('Brush');
            await inspect(page, 'editor-brush', 'Tolerance');
            await page.keyboard.press('Escape');
            await app.tap('Save');
            await inspect(page, 'editor-export', 'Save or share');
            await app.tap('Save to Photos');
            await photograph(page, 'editor-saving');
            await inspect(page, 'editor-saved', 'Saved to your downloads');
            await fillDisk(page);
            await app.tap('Undo');
            await inspect(page, 'editor-not-saving', 'not being saved');
            await app.tap('Back');
            await inspect(page, 'editor-leave', 'Leave without saving?');
            await app.tap('Keep editing');
            await app.provokeCrash();
            await inspect(page, 'crash', 'Something went wrong');
        });

        test('the tutorial and Facebook are accessible', async ({ app, page, context }) => {
            await app.tap('Tutorial');
            await app.settled();
            for (const step of [1, 2, 3, 4, 5]) {
                await inspect(page, `tutorial-${step}`, `Step ${step} of 5`);
                await app.tap('Next');
            }
            await app.setPhotoSourceMode('cancelled');
            await app.tap('New from Facebook');
            await inspect(page, 'facebook-signed-out', 'Sign in');
            await app.setPhotoSourceMode('stalled');
            await app.tap('Sign in');
            await inspect(page, 'facebook-loading', 'Loading…');
            await app.setPhotoSourceMode(null);
            await inspect(page, 'facebook-albums', 'Balloon festival');
            await app.setPhotoSourceMode('refused');
            await page.getByText('New album').tap();
            await inspect(page, 'facebook-error', 'Retry');
            await app.setPhotoSourceMode(null);
            await app.tap('Retry');
            await inspect(page, 'facebook-empty', 'This album has no photos');
            await app.tap('Back');
            await page.getByText('Balloon festival').tap();
            await inspect(page, 'facebook-photos', 'Sign out');
            await app.setPhotoSourceMode('stalled');
            await app.tap('Photo 1');
            await inspect(page, 'facebook-download', 'Downloading photo…');
            await app.tap('Cancel');
            await context.setOffline(true);
            await inspect(page, 'facebook-offline', 'You’re offline');
        });
    });
}
