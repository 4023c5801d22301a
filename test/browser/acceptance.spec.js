import { LANDSCAPE, PORTRAIT } from '../support/chromium.js';
import { centreOf, line } from '../support/Fingers.js';
import launchOnProfile from '../support/launchOnProfile.js';
import {
    decode,
    digest,
    flat,
    greyOf,
    jpeg,
    mostChroma,
    RED,
    SCENE,
    sceneJpeg,
} from '../support/pictures.js';
import { expect, test } from './fixtures.js';

const { car, road, sky, colors } = SCENE;
const dots = (count) =>
    Array.from({ length: count }, (_, i) => ({
        x: 60 + (i % 10) * 120,
        y: 80 + Math.floor(i / 10) * 120,
    }));

async function paintDots(app, count) {
    await app.importPhoto(await sceneJpeg());
    for (const dot of dots(count)) await app.paint(dot);
}

test('1. Empty start', async ({ app, page }) => {
    await expect(page.getByText('No drafts yet – pick a photo to start.')).toBeVisible();
    await expect(page.getByRole('button')).toHaveText([
        /New from Library/,
        /New from Facebook/,
        /Tutorial/,
    ]);
});

test('2. Large import refused', async ({ app }) => {
    await app.pick(await jpeg(flat(6000, 4000)));
    await expect(app.dialog('Photo is larger than 20 MP')).toBeVisible();
    expect(await app.storedNames()).toEqual([]);
});

test('3. Smart Mode on one color', async ({ app }) => {
    await app.importPhoto(await sceneJpeg());
    await app.paint(...line(car, { x: road.x, y: 780 }));
    const onScreen = await app.colorsAt(car, road);
    const saved = [car, road].map((await decode(await app.save())).at);
    for (const [carColor, roadColor] of [onScreen, saved]) {
        expect(carColor).toBeColor(RED);
        expect(roadColor).toBeColor(greyOf(colors.road));
    }
});

test('4. New target per touch', async ({ app }) => {
    await app.importPhoto(await sceneJpeg());
    await app.paint(...line(car, road));
    await app.paint(...line(sky, road));
    const onScreen = await app.colorsAt(sky, car, road);
    const saved = [sky, car, road].map((await decode(await app.save())).at);
    for (const found of [onScreen, saved]) {
        expect(found.flat()).toBeColor([...colors.sky, ...RED, ...greyOf(colors.road)]);
    }
});

test('5. Unlimited undo', async ({ app }) => {
    await paintDots(app, 60);
    const painted = await app.canvasPicture();
    expect(mostChroma(painted)).toBeGreaterThan(100);

    for (let i = 0; i < 60; i++) await app.tap('Undo');
    expect(mostChroma(await app.canvasPicture())).toBe(0);
    await expect(app.button('Undo')).toBeDisabled();

    for (let i = 0; i < 60; i++) await app.tap('Redo');
    expect(digest((await app.canvasPicture()).data)).toBe(digest(painted.data));
});

test('6. Redo branch cleared', async ({ app }) => {
    await paintDots(app, 5);
    await app.tap('Undo');
    await app.tap('Undo');
    await expect(app.button('Redo')).toBeEnabled();
    await app.paint(car);
    await expect(app.button('Redo')).toBeDisabled();
    await expect.poll(() => app.newestRecord()).toMatchObject({ strokeCount: 4, cursor: 4 });
    const found = await app.colorsAt(dots(5)[2], dots(5)[3], car);
    expect(found.flat()).toBeColor([...colors.sky, ...greyOf(colors.sky), ...RED]);
});

test('7. Brush settings', async ({ app }) => {
    await app.importPhoto(await jpeg(flat(1200, 800)));
    await app.setBrush({ Size: 200, Opacity: 50 });
    await app.chooseMode('Color brush');
    await app.paint(...line({ x: 200, y: 400 }, { x: 1000, y: 400 }));
    const half = RED.map((level) => (level + greyOf(RED)[0]) / 2);
    const across = line({ x: 600, y: 330 }, { x: 600, y: 470 });
    const onScreen = await app.colorsAt(...across);
    const saved = across.map((await decode(await app.save())).at);
    for (const color of [...onScreen, ...saved]) expect(color).toBeColor(half);
});

test('8. Autosave', async ({ site }, testInfo) => {
    const first = await launchOnProfile(testInfo.outputPath('profile'), site);
    await paintDots(first.app, 3);
    await first.app.settled();
    await first.kill();

    const { app, kill } = await launchOnProfile(testInfo.outputPath('profile'), site);
    await app.openDraft();
    for (const color of await app.colorsAt(...dots(3))) expect(color).toBeColor(colors.sky);
    await app.tap('Undo');
    expect((await app.colorsAt(...dots(3))).flat()).toBeColor([
        ...colors.sky,
        ...colors.sky,
        ...greyOf(colors.sky),
    ]);
    await kill();
});

test('9. Multiple drafts', async ({ app }) => {
    for (const [name, color] of [
        ['older.jpg', RED],
        ['newer.jpg', colors.sky],
    ]) {
        await app.importPhoto(await jpeg(flat(800, 600, color)), name);
        await app.revealAll();
        await app.back();
    }
    await expect(app.tiles).toHaveText([/newer.*Edited/, /older.*Edited/]);
    for (const [index, color] of [colors.sky, RED].entries()) {
        await expect(async () => {
            const tile = await decode(await app.tiles.nth(index).screenshot());
            expect(tile.at({ x: 100, y: 100 })).toBeColor(color, 4);
        }).toPass();
    }
});

test('10. Save downscale', async ({ app, page }) => {
    await app.importPhoto(await jpeg(flat(4000, 3000)));
    expect(await decode(await app.save())).toMatchObject({ width: 3055, height: 2291 });
    await expect(page.getByRole('alert')).toHaveText('Saved to your downloads');
});

test('11. Rotation', async ({ app }) => {
    // A row and a column through the canvas's centre show the dot's size and place.
    async function paintedExtent() {
        const { scale } = await app.fittedBox();
        const picture = await app.canvasPicture();
        const middle = { x: picture.width / 2, y: picture.height / 2 };
        return [
            [1, 0],
            [-1, 0],
            [0, 1],
            [0, -1],
        ].map(([dx, dy]) => {
            let reach = 0;
            while (picture.at({ x: middle.x + dx * reach, y: middle.y + dy * reach })[0] > 150)
                reach++;
            return reach / (4 * scale);
        });
    }

    await app.rotate(PORTRAIT);
    await app.importPhoto(await jpeg(flat(1200, 800)));
    await app.fingers.pinch((await app.toPage([{ x: 300, y: 250 }]))[0], 4);
    const { x, y } = centreOf(await app.canvas.boundingBox());
    await app.fingers.drag([{ x: x + 15, y: y - 10 }]);
    const before = await paintedExtent();
    const saved = await app.save();
    // The dot is 72 points across, which at 4× is 26 of this photo's pixels.
    const { data } = await decode(saved);
    const redPixels = data.filter((level) => level > 150).length;
    expect(2 * Math.sqrt(redPixels / Math.PI)).toBeCloseTo(26.3, -0.3);

    await app.rotate(LANDSCAPE);
    expect(await paintedExtent()).toEqual(before.map((reach) => expect.closeTo(reach, -0.3)));
    expect(digest(await app.save())).toBe(digest(saved));
});

test('12. Offline Facebook', async ({ app, page, context }) => {
    await app.readyToGoOffline();
    await app.tap('New from Facebook');
    await expect(page.getByText('Facebook import isn’t available')).toBeVisible();
    await app.back();
    await context.setOffline(true);
    await app.tap('New from Facebook');
    await expect(page.getByText('You’re offline')).toBeVisible();
    await app.back();

    await app.importPhoto(await sceneJpeg());
    await app.paint(car);
    expect((await decode(await app.save())).at(car)).toBeColor(RED);
});
