import { setTimeout as sleep } from 'node:timers/promises';
import { readRecords } from '../support/browserStorage.js';
import { PORTRAIT } from '../support/chromium.js';
import { centreOf, line, pairAround } from '../support/Fingers.js';
import {
    chroma,
    decode,
    difference,
    drawn,
    flat,
    greyOf,
    jpeg,
    mostChroma,
    RED,
    SCENE,
    sceneJpeg,
} from '../support/pictures.js';
import { expect, test } from './fixtures.js';

const GREY = greyOf(RED);
const LEFT = { x: 100, y: 400 };
const MIDDLE = { x: 600, y: 400 };
const RIGHT = { x: 1100, y: 400 };

test.describe('on a red photo', () => {
    test.beforeEach(async ({ app }) => app.importPhoto(await jpeg(flat(1200, 800))));

    test('color, the ring and the picked color show while the finger is down', async ({
        app,
        page,
    }) => {
        const [from, to] = await app.toPage([LEFT, MIDDLE]);
        await app.fingers.trace(line(from, to));
        await expect(page.getByTestId('target-swatch')).toHaveCSS('opacity', '1');
        const screen = await app.screen();
        expect(screen.at(to)).toBeColor(RED);

        const ring = await page.getByTestId('brush-ring').boundingBox();
        expect(ring.width).toBeCloseTo(88, 0);
        expect(centreOf(ring)).toEqual({ x: expect.closeTo(to.x, 0), y: expect.closeTo(to.y, 0) });
        const swatch = await page.getByTestId('target-swatch').boundingBox();
        expect(swatch.y + swatch.height).toBeLessThan(ring.y);
        expect(screen.at(centreOf(swatch))).toBeColor(RED);

        await app.fingers.lift();
        await expect(page.getByTestId('brush-ring')).toHaveCSS('opacity', '0');
    });

    test('a fully revealed color shows and saves as itself', async ({ app }) => {
        await app.paint(MIDDLE);
        expect((await app.colorsAt(MIDDLE))[0]).toBeColor(RED, 1);
        expect((await decode(await app.save())).at(MIDDLE)).toBeColor(RED, 1);
        await app.rotate(PORTRAIT);
        expect((await app.colorsAt(MIDDLE))[0]).toBeColor(RED, 1);
    });

    test('a fast flick has no gaps', async ({ app }) => {
        await app.setBrush({ Size: 10 });
        await app.paint(LEFT, RIGHT);
        for (const color of await app.colorsAt(...line(LEFT, RIGHT, 500)))
            expect(color).toBeColor(RED);
    });

    test('three overlapping strokes at 50% give an even 50%', async ({ app }) => {
        await app.setBrush({ Opacity: 50 });
        for (const y of [360, 400, 440]) await app.paint({ ...LEFT, y }, { ...RIGHT, y });
        const half = RED.map((level) => (level + GREY[0]) / 2);
        for (const color of await app.colorsAt(
            ...line({ x: 600, y: 340 }, { x: 600, y: 460 }, 120),
        )) {
            expect(color).toBeColor(half);
        }
    });

    test('Erase takes the color away again', async ({ app }) => {
        await app.paint(LEFT, RIGHT);
        await app.chooseMode('Erase');
        await app.paint(MIDDLE);
        expect((await app.colorsAt(LEFT, MIDDLE)).flat()).toBeColor([...RED, ...GREY]);
    });

    test('a pinch leaves no dot and keeps Redo', async ({ app }) => {
        await app.paint(LEFT);
        await app.tap('Undo');
        const [middle] = await app.toPage([MIDDLE]);
        const [first, second] = pairAround(middle, 100);
        await app.fingers.trace([first, { ...first, y: first.y + 6 }]);
        await app.fingers.down(first, second);
        await app.fingers.move(...pairAround(middle, 200));
        // One finger lifts, and the other wanders on.
        await app.fingers.send('touchEnd', pairAround(middle, 200).slice(0, 1));
        await app.fingers.send('touchMove', [{ ...middle, id: 1 }]);
        await app.fingers.lift();
        expect(mostChroma(await app.canvasPicture())).toBe(0);
        await expect(app.button('Redo')).toBeEnabled();
    });

    const INTERRUPTIONS = {
        'a second finger': async (app, last) => {
            await sleep(350);
            await app.fingers.down(last, { x: 900, y: 700 });
        },
        rotation: (app) => app.rotate(PORTRAIT),
        'the system': async (app) => {
            await sleep(350);
            await app.fingers.send('touchCancel', []);
        },
        'going to the background': ({ page }) =>
            page.evaluate(() =>
                ['hidden', 'visible'].forEach((value) => {
                    Object.defineProperty(document, 'visibilityState', {
                        value,
                        configurable: true,
                    });
                    document.dispatchEvent(new Event('visibilitychange'));
                }),
            ),
    };
    for (const [cause, interrupt] of Object.entries(INTERRUPTIONS)) {
        test(`a stroke cut short by ${cause} is kept`, async ({ app }) => {
            const path = await app.toPage(line(LEFT, MIDDLE));
            await app.fingers.trace(path);
            await interrupt(app, path.at(-1));
            await expect.poll(() => app.newestRecord()).toMatchObject({ strokeCount: 1 });
            expect((await app.colorsAt(LEFT, MIDDLE, RIGHT)).flat()).toBeColor([
                ...RED,
                ...RED,
                ...GREY,
            ]);
        });
    }

    test('a stroke that misses the photo is not recorded, and a Smart one takes its color where it enters', async ({
        app,
    }) => {
        await app.rotate(PORTRAIT);
        await app.settled();
        const above = { x: 600, y: -250 };
        await app.chooseMode('Color brush');
        await app.paint(above, { ...above, x: 900 });
        expect(mostChroma(await app.canvasPicture())).toBe(0);
        await expect(app.button('Undo')).toBeDisabled();
        await app.chooseMode('Smart');
        await app.paint(...line(above, MIDDLE));
        expect((await app.colorsAt(MIDDLE))[0]).toBeColor(RED);
    });

    test('all four corners can be painted at 8×', async ({ app }) => {
        const corners = [0.5, 1199.5].flatMap((x) => [0.5, 799.5].map((y) => ({ x, y })));
        const [middle] = await app.toPage([MIDDLE]);
        for (const corner of await app.toPage(corners)) {
            await app.fingers.pinch(middle, 12);
            const [, , near, , , , far] = line(corner, {
                x: 2 * middle.x - corner.x,
                y: 2 * middle.y - corner.y,
            });
            for (let i = 0; i < 16; i++) await app.fingers.pinch(near, 1, far);
            await app.fingers.drag([line(corner, middle, 100)[1]]);
        }
        const saved = await decode(await app.save());
        for (const corner of corners) {
            expect(chroma(saved.at(corner))).toBeGreaterThan(130);
            // At 8× the brush reaches 6 pixels; at 4× it would reach this one.
            expect(chroma(saved.at(line(corner, MIDDLE, 72)[1]))).toBeLessThan(12);
        }
    });

    test('Undo and Redo repeat while held', async ({ app }) => {
        for (const dot of line(LEFT, RIGHT, 7)) await app.paint(dot);
        for (const [name, color] of [
            ['Undo', GREY],
            ['Redo', RED],
        ]) {
            await app.fingers.hold(app.button(name), () => expect(app.button(name)).toBeDisabled());
            expect((await app.colorsAt(LEFT, RIGHT)).flat()).toBeColor([...color, ...color]);
        }
    });

    test('a slider follows the finger and the dot, and is kept for its own draft', async ({
        app,
        page,
    }) => {
        const size = page.getByRole('slider', { name: 'Size' });
        const dotEdge = async () => {
            const preview = await decode(
                await page.getByRole('img', { name: 'Brush preview' }).screenshot(),
            );
            return preview.at({ x: preview.width / 2 + 65, y: preview.height / 2 })[0];
        };
        await app.tap('Brush');
        expect(await dotEdge()).toBeLessThan(40);
        const track = await size.boundingBox();
        await app.fingers.drag(
            line(centreOf(track), { ...centreOf(track), x: track.x + track.width }),
        );
        await expect.poll(dotEdge).toBe(255);
        await app.back();

        await app.importPhoto(await sceneJpeg());
        expect(app.photo.brush.sizePx).toBe(80);
        await app.back();
        await expect(app.tiles).toHaveCount(2);
        await app.openDraft(1);
        await app.tap('Brush');
        await expect(size).toHaveAttribute('aria-valuenow', '200');
    });
});

async function lastStroke(app) {
    await app.settled();
    return (await readRecords(app.page))[`strokes:${app.photo.id}`].strokes.at(-1);
}

test('a pinch and the wheel zoom about the fingers and the pointer', async ({ app, page }) => {
    await app.importPhoto(await sceneJpeg());
    const { scale } = await app.fittedBox();
    const spot = { x: 340, y: SCENE.car.y };
    const [from] = await app.toPage([spot]);
    const to = { x: from.x + 120, y: from.y - 80 };
    const expectLanding = async (zoom) =>
        expect(await lastStroke(app)).toMatchObject({
            pixelsPerPoint: expect.closeTo(1 / (scale * zoom)),
            points: [{ x: expect.closeTo(spot.x, 0), y: expect.closeTo(spot.y, 0) }],
        });

    await app.fingers.pinch(from, 3, to);
    await app.fingers.drag([to]);
    await expectLanding(3);

    await page.mouse.move(to.x, to.y);
    await page.mouse.wheel(0, -400);
    await page.mouse.click(to.x, to.y);
    await expectLanding(6);
});

const stripes = (width, height) =>
    jpeg(drawn(width, height, (x) => new Array(3).fill(x % 2 ? 255 : 0)));

function rowOf(picture) {
    return Array.from(
        { length: picture.width - 200 },
        (_, i) => picture.at({ x: 100 + i, y: 300 })[0],
    );
}

test('zoomed in, the canvas shows real pixels, with no seams', async ({ app }) => {
    // Four image pixels to a point, so that 4× is one to one.
    await app.importPhoto(await stripes(4720, 2400));
    expect(Math.abs(rowOf(await app.canvasPicture())[500] - 128)).toBeLessThan(20);
    await app.fingers.pinch(centreOf(await app.canvas.boundingBox()), 4);
    const row = rowOf(await app.canvasPicture());
    expect(Math.min(...row.slice(1).map((level, i) => Math.abs(level - row[i])))).toBeGreaterThan(
        240,
    );
});

test.describe('at device scale 2', () => {
    test.use({ deviceScaleFactor: 2 });

    test('the canvas resolves lines one device pixel wide', async ({ app }) => {
        await app.importPhoto(await stripes(2360, 1200));
        const row = rowOf(await app.canvasPicture());
        expect(row).toHaveLength(2160);
        expect(difference(row.slice(1), row.slice(0, -1)).mean).toBeGreaterThan(250);
    });

    test('the brush keeps its size in points', async ({ app }) => {
        await app.importPhoto(await jpeg(flat(1200, 800)));
        await app.setBrush({ Size: 100, Softness: 0, Hardness: 100 });
        await app.fingers.drag([{ x: 590, y: (await app.canvas.boundingBox()).y + 150 }]);
        const redPixels = rowOf(await app.canvasPicture()).filter((level) => level > 150);
        expect(Math.abs(redPixels.length - 200)).toBeLessThanOrEqual(2);
    });
});
