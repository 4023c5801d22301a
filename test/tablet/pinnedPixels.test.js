// The masks that release 1.0.0 made of format-1 strokes. Stored drafts depend on them, so a
// digest here is never brought up to date.
import { digest, drawn } from '../support/pictures';
import openEngine from './support/bareEngine';

// Three blocks across and two down, with a part of a tile at each far edge.
const SIZE = { width: 2100, height: 1100 };

// Whole-number arithmetic in a lossless file, so that no library's version changes the photo.
const colorAt = (x, y) => [
    (x >> 3) % 256,
    ((y >> 2) + ((x * 7 + y * 13) % 23)) % 256,
    (((x + y) >> 4) + ((x * y) % 17)) % 256,
];

function stroke(mode, brush, path, rest) {
    return {
        mode,
        brush: { sizePx: 80, softness: 20, hardness: 70, opacity: 100, tolerance: 30, ...brush },
        pixelsPerPoint: 1.75,
        targetLab: null,
        points: path.map(([x, y], i) => ({ x, y, t: i * 8 })),
        ...rest,
    };
}

const across = (from, to) => [from, to];
const spiral = Array.from({ length: 90 }, (_, i) => [
    1024 + Math.round(i * Math.cos(i / 3)),
    1000 + Math.round(i * Math.sin(i / 3)),
]);

const PINNED = [
    [
        'Smart with no stored target, taken where four blocks meet',
        stroke('smart', { tolerance: 14 }, across([1023.5, 1024.25], [760, 900])),
        '8c0e997d799955e1fe6d8469e5bf9e65b24defdd',
    ],
    [
        'Smart with a stored target that its first point does not have',
        stroke('smart', { opacity: 65 }, across([1500, 300], [2120, 420.5]), {
            targetLab: [58, 62, 10],
        }),
        '8d17ec77356328f2cd6ddb0879264ac12ed5b9f3',
    ],
    [
        'Color brush, crossing itself many times',
        stroke('color', { sizePx: 21, softness: 100, hardness: 0, opacity: 80 }, spiral),
        '13c8c89c62f843d37c67b3e609881079968b1814',
    ],
    [
        'Erase at part strength',
        stroke('erase', { opacity: 45 }, across([900, 1090], [1900, 330])),
        '21b34669cc1dc700a04180fcde95005d05f649d4',
    ],
    [
        'a Smart tap in the far corner',
        stroke('smart', { sizePx: 200, tolerance: 9 }, [[2099.9, 1099.9]]),
        '745e18d4472fcee0542145b319b20544b9111550',
    ],
    [
        'a hairline made at 8×',
        stroke(
            'color',
            { sizePx: 5, hardness: 100, softness: 0 },
            across([-4, 250.3], [1300, 262]),
            { pixelsPerPoint: 0.2 },
        ),
        '42133f4bd80ad7905d89723bb09b72a799f5f8c1',
    ],
];

test('format-1 strokes keep their exact pixels', async () => {
    const engine = await openEngine(await drawn(SIZE.width, SIZE.height, colorAt).png().toBuffer());
    const found = [];
    for (const [name, each] of PINNED) found.push([name, digest(await engine.apply(each))]);
    expect(found).toEqual(PINNED.map(([name, , pinned]) => [name, pinned]));
});
