import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { readFile } from '../support/browserStorage.js';
import { centreOf } from '../support/Fingers.js';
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
const cutOff = (bytes) => bytes.subarray(0, bytes.length * 0.7);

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
    'Display P3, wider than one piece': () => jpeg(flat(2500, 100).withIccProfile('p3')),
    'a transparent PNG': () => scene().ensureAlpha(0.5).png().toBuffer(),
    'a 16-bit PNG': () => scene().toColorspace('rgb16').png().toBuffer(),
    WebP: () => scene().webp({ lossless: true }).toBuffer(),
    AVIF: () => scene().avif({ lossless: true }).toBuffer(),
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

const withSegment = (file, hex) =>
    Buffer.concat([
        file.subarray(0, 2),
        Buffer.from(hex.replace(/\s/g, ''), 'hex'),
        file.subarray(2),
    ]);

test('a camera’s Adobe RGB, marked only in Exif, is converted', async ({ app }) => {
    // The Exif header, then three directories: the first, Exif (uncalibrated color), and R03.
    const exif = `ffe1 0052 457869660000 4d4d002a00000008
        0001 8769 0004 00000001 0000001a 00000000
        0002 a001 0003 00000001 ffff0000 a005 0004 00000001 00000038 00000000
        0001 0001 0002 00000004 52303300 00000000`;
    await app.importPhoto(withSegment(await jpeg(flat(64, 64, [156, 28, 52])), exif));
    expect((await decode(await storedOriginal(app))).at({ x: 9, y: 9 })).toBeColor([183, 21, 49]);
});

test('a JPEG with an empty Exif block opens', async ({ app }) => {
    await app.importPhoto(
        withSegment(await sceneJpeg(), 'ffe1 0010 457869660000 4d4d002a00000008'),
    );
    expect(app.photo).toMatchObject({ width: 1200, height: 800 });
});

test('HEIC opens, and its library is loaded only then', async ({ app, page }) => {
    const workers = [];
    page.on('worker', (worker) => workers.push(worker.url()));
    await app.importPhoto(readFileSync('test/fixtures/scene-p3.heic'));
    expect((await decode(await storedOriginal(app))).at(SCENE.car)).toBeColor(RED, 4);
    expect(workers).toContainEqual(expect.stringContaining('heicWorker'));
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

// A small JPEG whose header claims 200 MP. Decoding it would take 800 MB.
async function claims200Megapixels() {
    const file = await jpeg(flat(16, 16));
    const frame = file.indexOf(Buffer.from([0xff, 0xc0]));
    file.writeUInt16BE(12_240, frame + 5);
    file.writeUInt16BE(16_320, frame + 7);
    return file;
}

const UNREADABLE = "This photo can't be opened";
const REFUSED = [
    ['5001×4000', () => jpeg(flat(5001, 4000)), 'Photo is larger than 20 MP'],
    ['200 MP', claims200Megapixels, 'Photo is larger than 20 MP'],
    ['a side of 70,000', () => flat(70_000, 2).png().toBuffer(), 'Photo is too long'],
    ['an empty file', () => Buffer.alloc(0), UNREADABLE],
    ['a text file', () => Buffer.from('Not a photo'), UNREADABLE],
    ['a cut-off JPEG', async () => cutOff(await sceneJpeg()), UNREADABLE],
    ['a cut-off PNG', async () => cutOff(await scene().png().toBuffer()), UNREADABLE],
];

for (const [kind, make, message] of REFUSED) {
    test(`${kind} is refused and leaves nothing behind`, async ({ app }) => {
        await app.pick(await make());
        await expect(app.dialog(message)).toBeVisible();
        expect(await app.storedNames()).toEqual([]);
    });
}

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
