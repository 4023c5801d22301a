import { writeRecords } from '../support/browserStorage.js';
import { LANDSCAPE, PORTRAIT } from '../support/chromium.js';
import { decode, flat, jpeg, mostChroma, SCENE, sceneJpeg } from '../support/pictures.js';
import { seedCopies } from '../support/seed.js';
import { expect, test } from './fixtures.js';

const HOUR_MS = 3_600_000;

// Puts the one real draft among 60 copies, after the 30th.
async function buryDraft(app) {
    await app.importPhoto(await sceneJpeg(), 'Buried.jpg');
    await app.back();
    const record = await app.closedRecord();
    await seedCopies(app.page, record, 60);
    const editOrder = record.editOrder - 30.5 * HOUR_MS;
    await writeRecords(app.page, { [`draft:${record.id}`]: { ...record, editOrder } });
    await app.page.reload();
    await expect(app.tiles.first()).toContainText('Copy 1');
    const tile = app.page.getByRole('button', { name: /^Draft: Buried/ });
    await app.scrollTo(tile);
    return tile;
}

for (const [shape, width, height] of [
    ['portrait photo', 600, 1200],
    ['panorama', 2400, 400],
]) {
    test(`a tile shows what was painted at the very end of a ${shape}`, async ({ app }) => {
        await app.importPhoto(await jpeg(flat(width, height)));
        await app.paint({ x: 120, y: 120 });
        await app.back();
        await expect
            .poll(async () => mostChroma(await decode(await app.tiles.screenshot())))
            .toBeGreaterThan(100);
    });
}

test('rotation keeps the same drafts in view', async ({ app }) => {
    const tile = await buryDraft(app);
    const before = await tile.boundingBox();
    await app.rotate(PORTRAIT);
    await expect.poll(async () => (await tile.boundingBox())?.height).not.toBe(before.height);
    await expect(tile).toBeInViewport({ ratio: 0.5 });
    await app.rotate(LANDSCAPE);
    await expect.poll(async () => (await tile.boundingBox())?.y).toBeCloseTo(before.y, -1);
});

test('after Back, the edited draft is in view at the top', async ({ app }) => {
    const tile = await buryDraft(app);
    await tile.tap();
    await app.enterEditor();
    await app.rotate(PORTRAIT);
    await app.back();
    await expect(tile).toBeInViewport({ ratio: 0.5 });

    await tile.tap();
    await app.enterEditor();
    await app.paint(SCENE.car);
    await app.back();
    await expect(app.tiles.first()).toContainText('Buried');
    await expect(tile).toBeInViewport({ ratio: 0.99 });
});

test('"today" becomes "yesterday" at midnight', async ({ app, page }) => {
    await app.importPhoto(await sceneJpeg());
    await app.back();
    const edited = new Date((await app.closedRecord()).updatedAt);
    await page.clock.setFixedTime(new Date(edited).setHours(23, 59));
    await expect(app.tiles).toContainText('Edited today');
    await page.clock.setFixedTime(new Date(edited).setHours(24, 1));
    await expect(app.tiles).toContainText('Edited yesterday');
});

test('at 375 points the longest time fits on one line, and the hint shows', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await app.importPhoto(await sceneJpeg());
    await app.back();
    const updatedAt = new Date(2024, 4, 20, 23, 48).toISOString();
    await seedCopies(page, { ...(await app.closedRecord()), updatedAt }, 1);
    await page.reload();
    const time = page.getByText('May 20, 2024, 10:48 PM');
    expect((await time.boundingBox()).height).toBe(18);
    expect(await time.evaluate((text) => text.scrollWidth - text.clientWidth)).toBe(0);
    await expect(page.getByText('Touch and hold a draft to delete it.')).toBeInViewport();
});

test('without a Facebook app id, that screen imports from the library', async ({ app, page }) => {
    await app.tap('New from Facebook');
    await page.getByText('Facebook import isn’t available').waitFor();
    await app.importPhoto(await sceneJpeg());
    await app.back();
    await expect(app.tiles).toHaveCount(1);
});

test('a link leads to the licences, which load only then', async ({ app, page, context }) => {
    await app.readyToGoOffline();
    await context.setOffline(true);
    await page.getByRole('link', { name: 'Licences' }).tap();
    await page.getByText('The licences could not be loaded').waitFor();
    await context.setOffline(false);
    await app.tap('Retry');
    await page.getByRole('button', { name: /libheif and libde265/ }).tap();
    await expect(page.getByText('GNU LESSER GENERAL PUBLIC LICENSE Version 3')).toBeVisible();
});
