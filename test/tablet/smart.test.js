import fs from 'node:fs';
import max from 'lodash/max';
import mean from 'lodash/mean';
import min from 'lodash/min';
import range from 'lodash/range';
import { DEFAULT_BRUSH } from '../../src/painting/brush';
import { isKnownMatch } from '../../src/painting/smart/match';
import {
    decode,
    difference,
    digest,
    drawn,
    flat,
    jpeg,
    mottled,
    RED,
    SCENE,
} from '../support/pictures';
import { replay } from '../support/plainEngine';
import { AREAS, pointsIn, shadedSceneJpeg } from '../support/shadedScene';
import { randomShadesStrokes, randomStrokes, worstMaskError } from '../support/strokes';
import openEngine from './support/bareEngine';

const AUTO = {};
const ALL_SHADES = { allShades: true };
const SETTINGS = [
    ['Auto', AUTO],
    ['All shades', ALL_SHADES],
];
const GREEN = [60, 140, 50];

const fixture = (name) => fs.readFileSync(`test/fixtures/smart-${name}.jpg`);
const png = (...args) =>
    drawn(...args)
        .png()
        .toBuffer();
const fixedAt = (tolerance, settings) => ({ ...settings, autoTolerance: false, tolerance });
const steps = (levels) => levels.slice(1).map((level, i) => level - levels[i]);

// One touch, with a brush that covers the whole photo.
const sweepFrom = (point, settings) => ({
    mode: 'smart',
    brush: { ...DEFAULT_BRUSH, ...settings },
    pixelsPerPoint: 100,
    points: [point],
});

async function maskAfter(file, ...strokes) {
    const engine = await openEngine(file);
    return strokes.map(engine.apply).at(-1);
}

// Gives the function from a point to its level.
async function sweep(file, point, settings) {
    const { width } = await decode(file);
    const mask = await maskAfter(file, sweepFrom(point, settings));
    return ({ x, y }) => mask[y * width + x];
}

test('the All shades shader matches the plain rule within 1 level', async () => {
    const file = await mottled(280, 264, 'shades');
    const photo = await decode(file);
    for (const stroke of randomShadesStrokes('shades', 12, photo)) {
        const [mask, expected] = [await maskAfter(file, stroke), replay(photo, [stroke])];
        expect(max(mask)).toBeGreaterThan(0);
        expect(difference(mask, expected).max).toBeLessThanOrEqual(1);
    }
});

test('Auto is the plain ΔE76 rule, at a tolerance that differs from touch to touch', async () => {
    const file = await mottled(200, 150, 'auto');
    const [photo, engine] = [await decode(file), await openEngine(file)];
    const tolerances = new Set();
    for (const { points } of randomStrokes('auto', 8, photo)) {
        const stroke = sweepFrom(points[0], AUTO);
        const { tolerance } = engine.chooseTarget(points[0], stroke.brush).match;
        const fixed = [sweepFrom(points[0], fixedAt(tolerance))];
        const mask = await maskAfter(file, stroke);
        expect(worstMaskError(photo, fixed, mask, replay(photo, fixed))).toBe(0);
        tolerances.add(tolerance);
    }
    expect(tolerances.size).toBeGreaterThan(3);
});

describe.each(SETTINGS)('%s', (name, settings) => {
    const brush = { ...DEFAULT_BRUSH, ...settings };

    test('the match depends on the photo and the touched pixel alone', async () => {
        const file = await mottled(200, 150, 'same');
        const first = (await openEngine(file)).chooseTarget({ x: 70.1, y: 40.2 }, brush);
        const used = await openEngine(file);
        used.apply(sweepFrom({ x: 150, y: 100 }, settings));
        const otherBrush = { ...brush, sizePx: 5, tolerance: 9 };
        expect(used.chooseTarget({ x: 70.9, y: 40.8 }, otherBrush)).toEqual(first);
    });

    test.each([
        [1, 1, RED],
        [3000, 2, GREEN],
        [2, 3000, [255, 255, 255]],
        [40, 30, [0, 0, 0]],
    ])('all of a flat %i×%i photo comes back', async (width, height, color) => {
        const engine = await openEngine(await jpeg(flat(width, height, color)));
        const corner = { x: width - 0.01, y: height - 0.01 };
        const { match } = engine.chooseTarget(corner, brush);
        expect(isKnownMatch(match)).toBe(true);
        expect(range(5, 61)).toContain(match.tolerance);
        expect(min(engine.apply({ ...sweepFrom(corner, settings), pixelsPerPoint: 200 }))).toBe(
            255,
        );
    });

    test('skin stays grey beside red, and a lower tolerance keeps out brick too', async () => {
        const [red, skin] = [
            { x: 100, y: 75 },
            { x: 300, y: 225 },
        ];
        const bricks = [
            { x: 300, y: 75 },
            { x: 100, y: 225 },
        ];
        const levelAt = await sweep(fixture('brick'), red, settings);
        expect(levelAt(red)).toBe(255);
        expect(levelAt(skin)).toBeLessThan(8);
        const strictLevelAt = await sweep(fixture('brick'), red, fixedAt(9, settings));
        expect([red, skin, ...bricks].map(strictLevelAt)).toEqual([255, 0, 0, 0]);
    });

    test('noisy shade comes back without speckle', async () => {
        const levelAt = await sweep(fixture('noise'), { x: 100, y: 75 }, settings);
        const shade = pointsIn({ x: 200, y: 0, width: 200, height: 300 }).map(levelAt);
        expect(shade.filter((level) => level < 230).length / shade.length).toBeLessThan(0.002);
    });

    test.each([60, 4])('a disc of radius %i keeps its edge, with no halo', async (radius) => {
        const beyondEdge = ({ x, y }) => Math.hypot(x - 250, y - 200) - radius;
        const file = await png(500, 400, (x, y) => (beyondEdge({ x, y }) < 0 ? RED : GREEN));
        const levelAt = await sweep(file, { x: 250, y: 200 }, settings);
        const points = pointsIn({ x: 180, y: 130, width: 140, height: 140 });
        expect(max(points.filter((point) => beyondEdge(point) >= 0).map(levelAt))).toBe(0);
        expect(min(points.filter((point) => beyondEdge(point) < 0).map(levelAt))).toBe(255);
    });
});

describe('All shades', () => {
    test('a gradient fades gradually', async () => {
        const levelAt = await sweep(fixture('gradient'), { x: 12, y: 50 }, ALL_SHADES);
        const levels = range(0, 600, 5).map((x) => levelAt({ x, y: 50 }));
        expect(levels[0]).toBe(255);
        expect(levels.at(-1)).toBeLessThan(128);
        expect(max(steps(levels).map(Math.abs))).toBeLessThan(25);
    });

    test('going over a subject again adds nothing to what half matches', async () => {
        const stroke = sweepFrom({ x: 12, y: 50 }, ALL_SHADES);
        const once = await maskAfter(fixture('gradient'), stroke);
        expect(once.some((level) => level > 64 && level < 192)).toBe(true);
        expect(digest(await maskAfter(fixture('gradient'), stroke, stroke, stroke))).toBe(
            digest(once),
        );
    });

    test("a higher tolerance never reveals less, and Auto's own value reveals the same", async () => {
        const file = await mottled(120, 90, 'higher');
        for (const point of [
            { x: 20, y: 20 },
            { x: 60, y: 45 },
            { x: 95, y: 70 },
        ]) {
            const stroke = sweepFrom(point, ALL_SHADES);
            const auto = (await openEngine(file)).chooseTarget(point, stroke.brush).match.tolerance;
            const maskAt = (tolerance) =>
                maskAfter(file, sweepFrom(point, fixedAt(tolerance, ALL_SHADES)));
            expect(digest(await maskAt(auto))).toBe(digest(await maskAfter(file, stroke)));

            let lower = await maskAt(5);
            for (const tolerance of [9, auto - 1, auto, auto + 1, 50, 60]) {
                const higher = await maskAt(tolerance);
                expect(higher.some((level, pixel) => level < lower[pixel])).toBe(false);
                expect(mean(higher)).toBeGreaterThan(mean(lower));
                lower = higher;
            }
        }
    });

    test('white, grey and black each reveal their own tints, and no color', async () => {
        const greys = [
            [245, 245, 245],
            [128, 128, 128],
            [8, 8, 8],
        ];
        const tints = [
            [232, 230, 226],
            [134, 137, 141],
            [18, 16, 15],
        ];
        const stripes = [...greys, ...tints, RED, GREEN, [240, 220, 150], [20, 20, 70]];
        const file = await png(stripes.length * 10, 40, (x) => stripes[Math.floor(x / 10)]);
        const middles = stripes.map((_, i) => ({ x: i * 10 + 5, y: 20 }));
        for (const i of greys.keys()) {
            const levels = middles.map(await sweep(file, middles[i], ALL_SHADES));
            expect([levels[i], levels[i + 3], ...levels.slice(6)]).toEqual([255, 255, 0, 0, 0, 0]);
        }
    });

    test('nothing jumps as the target gets paler', async () => {
        // Each band is one level bluer than the last, from grey on.
        const file = await png(300, 40, (x) => [150, 150, 150 + Math.floor(x / 5)]);
        const revealed = [];
        for (const x of range(2, 150, 5)) {
            const mask = await maskAfter(file, sweepFrom({ x, y: 20 }, ALL_SHADES));
            expect(mask[x]).toBe(255);
            revealed.push(mean(mask) / 255);
        }
        expect(max(revealed) - revealed[0]).toBeGreaterThan(0.5);
        expect(max(steps(revealed).map(Math.abs))).toBeLessThan(0.12);
    });

    test('a touch in deep shade or in glare finishes the whole subject', async () => {
        const reduce = ({ x, y }) => ({ x: Math.floor(x / 4), y: Math.floor(y / 4) });
        const file = await shadedSceneJpeg(4);
        for (const x of [330, SCENE.car.x, 840]) {
            const levelAt = await sweep(file, reduce({ x, y: 505 }), ALL_SHADES);
            const levelsIn = (area) => pointsIn(area).map(reduce).map(levelAt);
            expect(mean(levelsIn(AREAS.car))).toBeGreaterThan(254);
            expect(min(levelsIn(AREAS.car))).toBeGreaterThan(128);
            expect(mean(levelsIn(AREAS.road))).toBeLessThan(3);
            expect(max(levelsIn(AREAS.sky))).toBe(0);
        }
    });
});

test.each([
    { rule: 'outline', tolerance: 30 },
    { rule: 'constructor', tolerance: 30 },
    { rule: 'shades', tolerance: 30 },
])('the match %j is refused', async (match) => {
    const stroke = { ...sweepFrom({ x: 1, y: 1 }), targetLab: [50, 60, 40], match };
    await expect(maskAfter(fixture('brick'), stroke)).rejects.toThrow('Unknown Smart rule');
});
