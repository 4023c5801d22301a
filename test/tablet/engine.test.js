import { Skia } from '@shopify/react-native-skia';
import { createPhotoJobs } from '../../src/painting/fullSize/photoJobs';
import { packPoints } from '../../src/painting/geometry';
import { blankMask, TILE } from '../../src/painting/mask';
import { createMaskCache } from '../../src/painting/maskCache';
import { createViewport } from '../../src/painting/viewport';
import { decode, difference, drawn, flat, fromPixels } from '../support/pictures';
import { replay } from '../support/plainEngine';
import { tablet } from './doubles/tablet';
import openEngine from './support/bareEngine';

const START = { position: 0, key: 0 };

function scribble(count) {
    return {
        mode: 'color',
        brush: { sizePx: 80, softness: 20, hardness: 70, opacity: 100, tolerance: 30 },
        pixelsPerPoint: 2,
        points: Array.from({ length: count }, (_, i) => ({
            x: 100 + 170 * Math.sin(i / 9),
            y: 100 + 170 * Math.sin(i / 13.1),
        })),
    };
}

async function openJobs(width, height, tile) {
    const jobs = createPhotoJobs(Skia);
    const file = new Uint8Array(await flat(width, height).png().toBuffer());
    const mask = blankMask(jobs.openPhoto('photo', file));
    mask.tiles.fill(tile);
    jobs.keepMask(START, mask, 0);
    return jobs;
}

test('a scribble that covers itself loses nothing by the segments that are left out', async () => {
    const file = await flat(384, 384).png().toBuffer();
    const mask = (await openEngine(file)).apply(scribble(300));
    expect(difference(mask, replay(await decode(file), [scribble(300)])).max).toBeLessThanOrEqual(
        1,
    );
});

test('a long scribble is planned in many steps, and drawn in one', async () => {
    const jobs = await openJobs(256, 256, null);
    const stroke = scribble(20_000);
    jobs.begin('stroke', [{ ...stroke, points: packPoints(stroke.points) }, START]);
    let steps = 1;
    while (jobs.advance('stroke') < 1) steps++;
    expect(steps).toBeGreaterThan(5);
    expect(tablet.skiaCounts.readBacks).toBe(1);
});

test('a reduced save has no seam where the photo’s blocks meet', async () => {
    const waves = drawn(2100, 32, (x) => new Array(3).fill(128 + 110 * Math.sin(x * 0.9)));
    const file = await waves.png().toBuffer();
    const size = { width: 1301, height: 20 };
    const saved = await decode((await openEngine(file)).save(size));
    const expected = await fromPixels(await decode(file))
        .resize({ ...size, fit: 'fill', kernel: 'cubic' })
        .raw()
        .toBuffer();
    const seam = (bytes) => bytes.subarray(3 * 630, 3 * 640);
    expect(difference(seam(saved.data), seam(expected)).max).toBeLessThan(6);
});

test('however the user zooms, the GPU is handed textures of a few sizes', async () => {
    const jobs = await openJobs(900, 600, new Uint8Array(TILE * TILE));
    const viewport = createViewport({ width: 900, height: 600 });
    viewport.setScreen({ width: 150, height: 250, ratio: 1 });
    const middle = { x: 75, y: 125 };
    const makeImage = jest.spyOn(Skia.Image, 'MakeImage');

    const details = Array.from({ length: 40 }, () => {
        viewport.move(viewport.view(), { from: middle, to: middle, factor: 1.02 });
        const [detail] = viewport.wantedPreviews();
        jobs.begin('reduceMask', [detail.frame, START, null]);
        jobs.advance('reduceMask');
        return detail;
    });
    const countSizes = (sizes) =>
        new Set(sizes.map(({ width, height }) => `${width} ${height}`)).size;
    expect(countSizes(details.map(({ frame }) => frame))).toBe(40);
    expect(countSizes(details.map(({ imageSize }) => imageSize))).toBe(1);
    expect(countSizes(makeImage.mock.calls.map(([info]) => info))).toBeLessThanOrEqual(10);
});

test('over its budget, a mask cache drops the masks farthest from the cursor', () => {
    const cache = createMaskCache(5 * TILE * TILE);
    const shared = new Uint8Array(1);
    for (let position = 0; position <= 10; position++) {
        cache.put({ position, key: position }, { tiles: [shared, new Uint8Array(1)] }, position);
    }
    expect(cache.states().map(({ position }) => position)).toEqual([7, 8, 9, 10]);
    expect(cache.get({ position: 9, key: 'another branch' })).toBeUndefined();
});

test('a stroke that changes nothing in a tile keeps no copy of it', async () => {
    const jobs = await openJobs(2 * TILE, 8, null);
    const dotAt = (x) => ({ ...scribble(1), points: packPoints([{ x, y: 4 }]) });
    const changed = [TILE, TILE, TILE + 150].map((x, position) => {
        const after = { position: position + 1, key: position + 1 };
        const brush = { ...scribble(1).brush, softness: 0, hardness: 100, sizePx: 200 };
        jobs.begin('stroke', [
            { ...dotAt(x), brush, pixelsPerPoint: 4 },
            { position, key: position },
        ]);
        while (jobs.advance('stroke') < 1);
        jobs.keepStroke(after, after.position);
        return jobs.changedIndexes(after, position);
    });
    expect(changed).toEqual([[0, 1], [], []]);
});

test('reducing a mask that has just been evicted gives nothing, and is no fault', async () => {
    const jobs = await openJobs(8, 8, null);
    const frame = { x: 0, y: 0, width: 8, height: 8, scale: 1 };
    const states = [START, { position: 1, key: 1 }];
    for (const pair of [states, states.toReversed()]) {
        jobs.begin('reduceMask', [frame, ...pair]);
        expect([jobs.advance('reduceMask'), jobs.finish('reduceMask')]).toEqual([1, null]);
    }
});
