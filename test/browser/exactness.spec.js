import sharp from 'sharp';
import { readFile } from '../support/browserStorage.js';
import {
    decode,
    difference,
    drawn,
    fromPixels,
    jpeg,
    maskLevels,
    mottled,
} from '../support/pictures.js';
import { applyStroke, replay, splash } from '../support/plainEngine.js';
import { seedStrokes } from '../support/seed.js';
import { randomShadesStrokes, randomStrokes, worstMaskError } from '../support/strokes.js';
import { expect, test } from './fixtures.js';

async function openWithStrokes(app, file, strokes) {
    await app.importPhoto(file);
    await app.page.reload();
    await seedStrokes(app.page, app.photo, strokes);
    await app.openDraft();
}

async function storedMask(app, position) {
    const maskPath = async () => String((await app.newestRecord()).maskPath);
    await expect
        .poll(maskPath, { intervals: [100] })
        .toMatch(new RegExp(`/mask-\\d+-${position}-`));
    return maskLevels(await readFile(app.page, await maskPath()));
}

test('on the GPU, the shaders match the plain rules within 1 level per stroke', async ({ app }) => {
    const file = await mottled(1300, 1100, 'gpu');
    const photo = await decode(file);
    const strokes = randomStrokes('gpu', 18, photo, { mostPoints: 70 }).map((stroke, i) => ({
        ...stroke,
        pixelsPerPoint: [0.1, 1, 4][i % 3],
    }));
    strokes.push(...randomShadesStrokes('gpu shades', 4, photo));
    await openWithStrokes(app, file, strokes);

    let after = await storedMask(app, strokes.length);
    for (const [position, stroke] of [...strokes.entries()].reverse()) {
        await app.tap('Undo');
        const before = await storedMask(app, position);
        const expected = Uint8Array.from(before);
        applyStroke(photo, expected, stroke);
        expect(worstMaskError(photo, [stroke], after, expected)).toBeLessThanOrEqual(1);
        after = before;
    }
});

for (const [width, height, statedSize] of [
    [5472, 3648, '3240 × 2160, reduced from 20 MP'],
    [2400, 1600, '2400 × 1600, full size'],
]) {
    test(`a ${width}×${height} save matches the plain rules reduced by libvips, and the screen`, async ({
        app,
        page,
    }) => {
        const file = await mottled(width, height, 'save');
        const photo = await decode(file);
        const strokes = randomStrokes('save', 16, photo).map((stroke) => ({
            ...stroke,
            pixelsPerPoint: width / 700,
        }));
        const undone = { ...strokes[0], mode: 'color', pixelsPerPoint: 500 };
        await openWithStrokes(app, file, [...strokes, undone]);
        await app.tap('Undo');
        await app.settled();
        const screen = await decode(await page.screenshot({ clip: await app.fittedBox() }));
        await app.tap('Save');
        await expect(page.getByText(statedSize)).toBeVisible();
        await app.tap('Cancel');
        const saved = await decode(await app.save());
        expect(statedSize).toContain(`${saved.width} × ${saved.height},`);

        const reference = fromPixels(splash(photo, replay(photo, strokes))).resize(
            saved.width,
            saved.height,
            { kernel: 'cubic' },
        );
        const expected = await decode(await reference.jpeg({ quality: 95 }).toBuffer());
        const { mean, max } = difference(saved.data, expected.data);
        console.log(
            `${statedSize}: ${mean.toFixed(2)} levels from libvips on average, ${max} at most`,
        );
        expect(mean).toBeLessThan(1);
        expect(max).toBeLessThan(20);

        const shrunk = await fromPixels(saved)
            .resize(screen.width, screen.height, { fit: 'fill' })
            .raw()
            .toBuffer();
        expect(difference(shrunk, screen.data).mean).toBeLessThan(2);
    });
}

test('a pattern too fine for the saved size leaves no moiré and no dark border', async ({
    app,
}) => {
    const level = (x, y) => 128 + 50 * Math.sin(x * 2.9) + 50 * Math.sin(y * 2.9);
    await app.importPhoto(await jpeg(drawn(5000, 4000, (x, y) => new Array(3).fill(level(x, y)))));
    const saved = await app.save();
    const [whole] = (await sharp(saved).stats()).channels;
    // Unfiltered, the pattern would come through with a deviation of 50.
    expect(whole.stdev).toBeLessThan(4);
    expect(whole.min).toBeGreaterThan(85);
});
