import { centreOf } from '../support/Fingers.js';
import { flat, jpeg } from '../support/pictures.js';
import { expect, test } from './fixtures.js';

const DOTS = [200, 400, 600].map((x) => ({ x, y: 150 }));

async function tapper({ page }, locator) {
    const { x, y } = centreOf(await locator.boundingBox());
    return () => page.touchscreen.tap(x, y);
}

test.describe('in the Editor', () => {
    test.beforeEach(async ({ app }) => {
        await app.importPhoto(await jpeg(flat(1200, 800)));
        for (const dot of DOTS) await app.paint(dot);
    });

    test('a double tap opens the Save sheet, and one on Cancel paints nothing', async ({ app }) => {
        const sheet = app.dialog('Save or share');
        await app.tap('Undo');
        await app.doubleTap(app.button('Save'), () => sheet.waitFor());
        await expect(sheet).toBeVisible();
        await app.doubleTap(app.button('Cancel'), () => expect(sheet).toBeHidden());
        await expect(app.button('Redo')).toBeEnabled();
    });

    test('a double tap on Brush opens its panel, and another closes it', async ({ app }) => {
        const panel = app.dialog('Brush settings');
        await app.doubleTap(app.button('Brush'), () => panel.waitFor());
        await expect(panel).toBeVisible();
        await app.doubleTap(app.button('Brush'), () => expect(panel).toBeHidden());
        await expect(panel).toBeHidden();
    });

    test('quick taps on Undo and quick dabs all count', async ({ app }) => {
        const undo = await tapper(app, app.button('Undo'));
        const dab = await tapper(app, app.canvas);
        await app.atOnce(async () => {
            for (const tap of [undo, undo, undo, dab, dab]) await tap();
        });
        await expect.poll(() => app.newestRecord()).toMatchObject({ cursor: 2, strokeCount: 2 });
    });

    test('a quick tap somewhere else counts', async ({ app }) => {
        const undo = await tapper(app, app.button('Undo'));
        await app.tap('Save');
        const cancel = await tapper(app, app.button('Cancel'));
        await app.atOnce(async () => {
            await cancel();
            await undo();
        });
        await expect(app.button('Redo')).toBeEnabled();
    });
});

for (const [name, stepsBefore] of [
    ['Skip', 0],
    ['Next', 4],
]) {
    test(`a double tap on ${name} that ends the tutorial does not reach Home`, async ({
        app,
        page,
    }) => {
        await app.tap('Tutorial');
        await app.settled();
        for (let i = 0; i < stepsBefore; i++) await app.tap('Next');
        const tapped = await page.locator('#root').evaluateHandle((root) => {
            const texts = [];
            root.addEventListener('click', ({ target }) => texts.push(target.textContent), true);
            return texts;
        });
        await app.doubleTap(app.button(name), () => app.button('Tutorial').waitFor());
        expect(await tapped.jsonValue()).toEqual([name]);
    });
}
