import sharp from 'sharp';
import { readFile } from '../support/browserStorage.js';
import { centreOf } from '../support/Fingers.js';
import Lonehue from '../support/Lonehue.js';
import {
    CARD,
    card,
    CARDS,
    fixture,
    HIGHLIGHTS,
    highlightSteps,
    PQ_HEIC,
    readCard,
    REFUSALS,
} from '../support/photoKinds.js';
import {
    decode,
    difference,
    digest,
    flat,
    jpeg,
    mostChroma,
    mottled,
    RED,
    SCENE,
    sceneJpeg,
} from '../support/pictures.js';
import { expect, test } from './fixtures.js';

const scene = () => sharp(Buffer.from(SCENE.svg)).resize(300).removeAlpha();
const storedOriginal = (app) => readFile(app.page, app.photo.originalPath);

async function animatedGif() {
    const frames = await Promise.all(
        [RED, [0, 0, 255]].map((color) => flat(60, 40, color).png().toBuffer()),
    );
    return sharp(frames, { join: { animated: true } })
        .gif()
        .toBuffer();
}

const CONVERTED = {
    ...Object.fromEntries(
        [2, 3, 4, 5, 6, 7, 8].map((orientation) => [
            `orientation ${orientation}`,
            async () =>
                jpeg(
                    sharp(await mottled(300, 200, 'turned'))
                        .blur(2)
                        .withMetadata({ orientation }),
                ),
        ]),
    ),
    'a Display P3 panorama': () => jpeg(flat(65_500, 16).withIccProfile('p3')),
    'a Display P3 PNG, wider than one piece': () =>
        flat(2500, 100).withIccProfile('p3').png().toBuffer(),
    'a transparent PNG': () => scene().ensureAlpha(0.5).png().toBuffer(),
    'a 16-bit PNG': () => scene().toColorspace('rgb16').png().toBuffer(),
    WebP: () => scene().webp({ lossless: true }).toBuffer(),
    'a transparent AVIF': () => scene().ensureAlpha(0.5).avif({ lossless: true }).toBuffer(),
    'an animated GIF': animatedGif,
};

for (const [kind, make] of Object.entries(CONVERTED)) {
    test(`${kind} is stored as an upright sRGB JPEG`, async ({ app }) => {
        const file = await make();
        await app.importPhoto(file, 'wrong ending.TXT');
        const stored = await storedOriginal(app);
        const { width, height, data } = await decode(file);
        expect(await sharp(stored).metadata()).toMatchObject({ format: 'jpeg', width, height });
        const pixels = await sharp(stored, { ignoreIcc: true }).raw().toBuffer();
        expect(difference(pixels, data).mean).toBeLessThan(1.5);
    });
}

async function expectCard(app, file, levels = 6) {
    await app.importPhoto(await file);
    const { size, colors } = await readCard(await storedOriginal(app));
    expect(size).toEqual([240, 160]);
    expect(colors.flat()).toBeColor(CARD.flat(), levels);
}

for (const [kind, make] of Object.entries(CARDS)) {
    test(`${kind} is stored upright and in sRGB`, ({ app }) => expectCard(app, make()));
}

test('an animated AVIF gives its first frame', ({ app }) =>
    expectCard(app, fixture('avif-animated.avif')));

test('a turned and mirrored HEIC has its overhanging tiles in place', async ({ app }) => {
    await app.importPhoto(fixture('heic-turned-grid.heic'));
    const { data } = await decode(await storedOriginal(app));
    expect(difference(data, await card().raw().toBuffer()).mean).toBeLessThan(1.5);
});

test('a PQ HEIC keeps its colors', ({ app }) => expectCard(app, PQ_HEIC.make(), PQ_HEIC.levels));

for (const [kind, make] of Object.entries(HIGHLIGHTS)) {
    test(`${kind} keeps its highlights apart`, async ({ app }) => {
        await app.importPhoto(await make());
        const steps = await highlightSteps(await storedOriginal(app));
        expect(Math.min(...steps)).toBeGreaterThanOrEqual(3);
    });
}

test('the HEIC library is loaded only for a HEIC', async ({ app, page }) => {
    const workers = [];
    page.on('worker', (worker) => workers.push(worker.url()));
    await app.importPhoto(fixture('avif-brand-mif1.avif'));
    expect(workers).not.toContainEqual(expect.stringContaining('heicWorker'));
    await app.back();
    await app.importPhoto(fixture('heic-nclx-p3.heic'));
    expect(workers).toContainEqual(expect.stringContaining('heicWorker'));
});

test('Home does not wait for the import code, and a failed download is tried again', async ({
    page,
    site,
}) => {
    const refused = page.waitForEvent('requestfailed');
    await page.route('**/makeOriginal-*.js', (route) => route.abort());
    const app = await Lonehue.open(page, site);
    await refused;
    await app.pick(await sceneJpeg());
    await expect(app.dialog('Part of Lonehue could not be loaded')).toBeVisible();
    await app.tap('OK');

    await page.unrouteAll();
    await app.importPhoto(await sceneJpeg());
    expect(app.photo).toMatchObject({ width: 1200, height: 800 });
});

for (const [kind, picture] of Object.entries({
    progressive: () => scene().withIccProfile('srgb').jpeg({ progressive: true }),
    greyscale: () => scene().toColorspace('b-w').jpeg(),
})) {
    test(`a ${kind} sRGB JPEG with a video after it keeps its own bytes`, async ({ app }) => {
        const file = Buffer.concat([await picture().toBuffer(), Buffer.from('....ftypmp42')]);
        await app.importPhoto(file);
        expect(digest(await storedOriginal(app))).toBe(digest(file));
    });
}

for (const [width, height, savedWidth, savedHeight] of [
    [1, 1, 1, 1],
    [3, 9000, 3, 9000],
    [5000, 4000, 2958, 2366],
    [16000, 1250, 9465, 739],
    [65500, 300, 39093, 179],
]) {
    test(`a ${width}×${height} photo can be painted and saved`, async ({ app }) => {
        await app.importPhoto(await jpeg(flat(width, height)));
        await app.revealAll();
        expect(mostChroma(await app.canvasPicture())).toBeGreaterThan(130);
        const saved = sharp(await app.save());
        expect(await saved.metadata()).toMatchObject({ width: savedWidth, height: savedHeight });
        const { channels } = await saved.stats();
        expect(channels.map(({ min }) => min)).toBeColor(RED);
        expect(channels.map(({ max }) => max)).toBeColor(RED);
    });
}

for (const { kind, make, headline, advice } of REFUSALS) {
    test(`${kind} is refused and leaves nothing behind`, async ({ app }) => {
        await app.pick(await make());
        await expect(app.dialog(headline)).toContainText(advice);
        expect(await app.storedNames()).toEqual([]);
    });
}

test('a TIFF is called unsupported, not damaged', async ({ app }) => {
    await app.pick(await card().tiff().toBuffer());
    await expect(app.dialog("This photo can't be opened")).toContainText('format is not supported');
});

test('cancelling is silent, and a double tap opens one chooser', async ({ app, page }) => {
    const choosers = [];
    page.on('filechooser', (chooser) => choosers.push(chooser));
    const button = centreOf(await app.button('New from Library').boundingBox());
    await app.fingers.drag([button]);
    await app.fingers.drag([button]);
    await page.locator('input[type=file]').dispatchEvent('cancel');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(choosers).toHaveLength(1);

    await app.pick(await flat(3000, 2000).png().toBuffer());
    await expect(app.dialog('Importing photo…')).toBeVisible();
    await app.enterEditor();
});

test('an odd name stays text in the title and in the saved name', async ({ app, page }) => {
    await app.importPhoto(await sceneJpeg(), '..%2F<b>été #1?.JPG');
    const download = page.waitForEvent('download');
    await app.save();
    expect((await download).suggestedFilename()).toMatch(/^2F-b-été-1-Lonehue-[\d-]+\.jpg$/);
    await app.back();
    await expect(app.tiles).toContainText('..%2F<b>été #1?');
});
