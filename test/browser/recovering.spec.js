import { line } from '../support/Fingers.js';
import launchOnProfile from '../support/launchOnProfile.js';
import { chroma, decode, flat, greyOf, jpeg, RED } from '../support/pictures.js';
import { seedStrokes } from '../support/seed.js';
import { expect, test } from './fixtures.js';

const SMALL = [1200, 800];
const dotsAcross = ([width, height], count) =>
    line({ x: width * 0.06, y: height / 2 }, { x: width * 0.94, y: height / 2 }, count - 1);
const [LEFT, MIDDLE, RIGHT] = dotsAcross(SMALL, 3);

// These run in the page or a worker, and strike at its next read-back.
function loseContext() {
    const gl = WebGL2RenderingContext.prototype;
    const { readPixels } = gl;
    gl.readPixels = function () {
        gl.readPixels = readPixels;
        globalThis.hasLostContext = true;
        this.getExtension('WEBGL_lose_context').loseContext();
    };
}

function die() {
    WebGL2RenderingContext.prototype.readPixels = () => {
        self.postMessage = () => {};
        self.close();
    };
}

const inWorkers = (page, work) =>
    Promise.all(page.workers().map((worker) => worker.evaluate(work)));

async function expectQuietlyPainted(app, points) {
    for (const color of await app.colorsAt(...points)) expect(color).toBeColor(RED);
    await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

// Whether Home's tile has color at its left, middle and right.
function expectTile(app, expected) {
    return expect(async () => {
        const tile = await decode(await app.tiles.locator('img').screenshot({ timeout: 2000 }));
        const found = dotsAcross([tile.width, tile.height], 3).map(tile.at);
        expect(found.map((color) => chroma(color) > 100)).toEqual(expected);
    }).toPass();
}

test('losing the worker’s WebGL context among quick strokes at 20 MP costs none of them', async ({
    app,
    page,
}) => {
    const size = [5472, 3648];
    const dots = dotsAcross(size, 13);
    await app.importPhoto(await jpeg(flat(...size)));
    for (const [i, dot] of dots.entries()) {
        if (i === 11) await inWorkers(page, loseContext);
        if (i === 12) await app.settled();
        await app.paint(dot);
    }
    await expectQuietlyPainted(app, dots);
    expect(await inWorkers(page, () => globalThis.hasLostContext)).toContain(true);
    await expect.poll(() => app.newestRecord()).toMatchObject({ cursor: 13, strokeCount: 13 });
});

test.describe('with a stroke painted', () => {
    test.beforeEach(async ({ app }) => {
        await app.importPhoto(await jpeg(flat(...SMALL)));
        await app.paint(LEFT);
        await app.settled();
    });

    test('the picture outlives the loss of the page’s WebGL contexts', async ({ app, page }) => {
        await page.evaluate(loseContext);
        await page.locator('canvas').evaluate((canvas) => {
            canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext();
            return new Promise((lost) => canvas.addEventListener('webglcontextlost', () => lost()));
        });
        await expectQuietlyPainted(app, [LEFT]);
        await app.paint(RIGHT);
        await expectQuietlyPainted(app, [LEFT, RIGHT]);
    });

    test('Save finishes though its worker dies', async ({ app, page }) => {
        await inWorkers(page, die);
        const [saved] = await Promise.all([app.save(), page.waitForEvent('worker')]);
        expect([LEFT, RIGHT].flatMap((await decode(saved)).at)).toBeColor([...RED, ...greyOf(RED)]);
    });

    test('a draft opens though every worker has died', async ({ app, page }) => {
        await app.back();
        await inWorkers(page, () => void setTimeout(() => self.close()));
        await app.openDraft();
        await expectQuietlyPainted(app, [LEFT]);
    });

    test('graphics that cannot be restarted are reported, and Retry brings the picture back', async ({
        app,
        page,
    }) => {
        await inWorkers(page, () => {
            globalThis.workingRead = WebGL2RenderingContext.prototype.readPixels;
            WebGL2RenderingContext.prototype.readPixels = () => {};
        });
        await app.paint(RIGHT);
        await expect(app.dialog('The picture could not be drawn')).toBeVisible();
        await inWorkers(
            page,
            () => void (WebGL2RenderingContext.prototype.readPixels = globalThis.workingRead),
        );
        await app.tap('Retry');
        await expectQuietlyPainted(app, [LEFT, RIGHT]);
    });

    test('a canvas that the browser will not replace is reported, until it does', async ({
        app,
        page,
    }) => {
        await page.locator('canvas').evaluate((canvas) => {
            const gl = canvas.getContext('webgl2');
            canvas.getContext = () => gl;
            globalThis.workingGetContext = HTMLCanvasElement.prototype.getContext;
            HTMLCanvasElement.prototype.getContext = () => null;
            gl.getExtension('WEBGL_lose_context').loseContext();
        });
        await expect(app.dialog('The picture could not be drawn')).toBeVisible();
        await page.evaluate(
            () => void (HTMLCanvasElement.prototype.getContext = globalThis.workingGetContext),
        );
        await expect(page.locator('canvas')).toBeAttached();
        await app.tap('Retry');
        await expectQuietlyPainted(app, [LEFT]);
    });

    test('the Brush panel’s dot quietly waits for a canvas', async ({ app, page }) => {
        await page.evaluate(() => {
            const { getContext } = HTMLCanvasElement.prototype;
            let refusals = 6;
            HTMLCanvasElement.prototype.getContext = function (...args) {
                return refusals-- > 0 ? null : getContext.apply(this, args);
            };
        });
        await app.tap('Brush');
        await expect(page.locator('canvas')).toHaveCount(2);
    });

    test('the thumbnail is written on going to the background', async ({ app, page }) => {
        await app.fingers.trace(await app.toPage([MIDDLE, RIGHT]));
        await page.evaluate(() => {
            Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
            document.dispatchEvent(new Event('visibilitychange'));
        });
        await expect.poll(() => app.newestRecord()).toMatchObject({ thumbnailPosition: 2 });
    });

    test('Home’s tile shows the state after eight quick Undos and Back', async ({ app, page }) => {
        for (let i = 0; i < 8; i++) await app.paint(i % 2 ? MIDDLE : RIGHT);
        await app.back();
        await expectTile(app, [true, true, true]);
        await page.reload();
        await app.openDraft();
        await app.button('Undo').evaluate((undo) => {
            for (let i = 0; i < 8; i++) undo.click();
            document.querySelector('[aria-label=Back]').click();
        });
        await expectTile(app, [true, false, false]);
    });
});

test('after a force-quit, Home’s tile shows the painting', async ({ site }, testInfo) => {
    const first = await launchOnProfile(testInfo.outputPath('profile'), site);
    await first.app.importPhoto(await jpeg(flat(...SMALL)));
    await first.app.paint(LEFT, MIDDLE);
    // With a finger down, no thumbnail is written.
    await first.app.fingers.trace(await first.app.toPage([RIGHT]));
    await expect.poll(() => first.app.newestRecord()).toMatchObject({ cursor: 1 });
    await first.kill();

    const { app, kill } = await launchOnProfile(testInfo.outputPath('profile'), site);
    await expectTile(app, [true, true, false]);
    await kill();
});

test('a long redraw shows its progress, and can be left for another photo', async ({
    app,
    page,
}) => {
    await app.importPhoto(await jpeg(flat(4000, 3000)));
    await page.reload();
    const sweep = {
        mode: 'color',
        brush: { sizePx: 200, softness: 0, hardness: 0, opacity: 100, tolerance: 30 },
        pixelsPerPoint: 15,
        targetLab: null,
        points: line({ x: 0, y: 0 }, { x: 4000, y: 3000 }).map((point) => ({ ...point, t: 0 })),
    };
    await seedStrokes(page, app.photo, new Array(1000).fill(sweep));
    await app.tiles.tap();
    await expect(page.getByRole('progressbar', { name: 'Redrawing your strokes…' })).toBeVisible();
    await app.back();

    await app.importPhoto(await jpeg(flat(...SMALL)));
    await app.paint(LEFT);
    await expectQuietlyPainted(app, [LEFT]);
});
