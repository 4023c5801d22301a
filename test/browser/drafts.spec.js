import { seedCopies } from '../support/seed.js';
import Lonehue from '../support/Lonehue.js';
import { RED, SCENE, sceneJpeg } from '../support/pictures.js';
import { fillDisk, stallRecords } from '../support/browserStorage.js';
import { expect, test } from './fixtures.js';

test.beforeEach(async ({ app, page }) => {
    await page.evaluate(() => {
        navigator.storage.persist = async () => (window.askedToPersist = true);
    });
    await app.importPhoto(await sceneJpeg());
});

test('the browser is asked to keep the storage', async ({ page }) => {
    expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('a long press offers Delete, which asks first and then removes everything', async ({
    app,
    page,
}) => {
    await app.paint(SCENE.car);
    await app.back();
    await app.askToDelete();
    await app.dialog('Delete “photo”?').getByRole('button', { name: 'Cancel' }).tap();
    await expect(app.tiles).toHaveCount(1);

    await app.askToDelete();
    await app.tap('Delete');
    await expect(page.getByText('No drafts yet')).toBeVisible();
    expect(await app.storedNames()).toEqual([]);
});

test('on a full disk the Editor says so, asks before leaving, and catches up', async ({
    app,
    page,
}) => {
    const makeRoom = await fillDisk(page);
    await app.paint(SCENE.car);
    await expect(page.getByRole('alert')).toContainText('changes are not being saved');
    await app.tap('Back');
    await app.tap('Keep editing');

    await makeRoom();
    await expect(page.getByRole('alert')).toBeHidden();
    await page.reload();
    await app.openDraft();
    expect((await app.colorsAt(SCENE.car))[0]).toBeColor(RED);
});

test('a reload in the instant after a lift keeps the stroke', async ({ app, page }) => {
    await page.evaluate(() =>
        window.addEventListener('pointerup', () => window.location.reload(), true),
    );
    await Promise.all([page.waitForEvent('load'), app.paint(SCENE.car)]);
    await app.openDraft();
    expect((await app.colorsAt(SCENE.car))[0]).toBeColor(RED);
});

test('a reload keeps every change that was still waiting to be written', async ({ app, page }) => {
    await stallRecords(page);
    await app.paint(SCENE.car);
    await app.paint(SCENE.sky);
    await app.tap('Undo');
    await page.reload();
    await app.openDraft();
    await expect.poll(() => app.newestRecord()).toMatchObject({ strokeCount: 2, cursor: 1 });
    expect((await app.colorsAt(SCENE.car))[0]).toBeColor(RED);
    await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0);
});

test('a second tab can neither open nor delete a draft in use, and then sees its work', async ({
    app,
    context,
    site,
}) => {
    const second = await Lonehue.open(await context.newPage(), site);
    await second.tiles.tap();
    await second.dialog('This draft is open in another tab').getByRole('button').tap();
    await second.askToDelete();
    await second.tap('Delete');
    await second.dialog('This draft is open in another tab').getByRole('button').tap();

    await app.paint(SCENE.car);
    await app.back();
    await app.closedRecord();
    await second.openDraft();
    expect((await second.colorsAt(SCENE.car))[0]).toBeColor(RED);
});

test('Home holds 500 drafts, showing only those near the screen', async ({ app, page }) => {
    await app.back();
    await seedCopies(page, await app.closedRecord(), 499);
    await page.reload();
    await app.tiles.first().hover();
    await expect(async () => {
        await page.mouse.wheel(0, 4000);
        expect(await page.getByText('Copy 499').isVisible()).toBe(true);
    }).toPass({ intervals: [50] });
    await expect.poll(() => app.tiles.count()).toBeLessThan(150);
});

test('an unexpected error offers a way back to Home, with the drafts intact', async ({
    app,
    page,
}) => {
    await app.paint(SCENE.car);
    await app.provokeCrash();
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await app.tap('Back to Home');
    await app.openDraft();
    expect((await app.colorsAt(SCENE.car))[0]).toBeColor(RED);
});
