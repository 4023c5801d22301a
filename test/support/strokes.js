import seedrandom from 'seedrandom';
import { deltaE, matchOf, targetAt } from './plainEngine.js';

// Seeded strokes in all three modes, with any brush. Each lands on the photo and may wander off it.
export function randomStrokes(
    seed,
    count,
    { width, height },
    { mostPoints = 6, largestBrush = 200 } = {},
) {
    const random = seedrandom(seed);
    const between = (low, high) => low + Math.floor(random() * (high - low + 1));
    return Array.from({ length: count }, () => {
        const points = [
            { x: between(0, width * 4 - 1) / 4, y: between(0, height * 4 - 1) / 4, t: 0 },
        ];
        const stride = Math.ceil(width / between(2, 12));
        for (let left = between(1, mostPoints) - 1; left > 0; left--) {
            const { x, y, t } = points.at(-1);
            points.push({
                x: x + between(-stride, stride),
                y: y + between(-stride, stride),
                t: t + 8,
            });
        }
        return {
            mode: ['smart', 'color', 'erase'][between(0, 2)],
            brush: {
                sizePx: between(5, largestBrush),
                softness: between(0, 100),
                hardness: between(0, 100),
                opacity: between(5, 100),
                tolerance: between(5, 60),
            },
            pixelsPerPoint: 1,
            targetLab: null,
            points,
        };
    });
}

// Seeded All shades strokes as they are stored, with any limits.
export function randomShadesStrokes(seed, count, photo) {
    const random = seedrandom(seed);
    return randomStrokes(seed, count, photo).map((stroke) => {
        const targetLab = targetAt(photo, stroke.points[0]);
        const match = {
            rule: 'shades',
            tolerance: stroke.brush.tolerance,
            hueBelow: 4 + 70 * random(),
            hueAbove: 4 + 70 * random(),
            chromaFloor: Math.hypot(...targetLab.slice(1)) * (0.1 + 0.8 * random()),
            colorfulness: Math.min(1, 2 * random()),
        };
        return { ...stroke, mode: 'smart', targetLab, match };
    });
}

// The largest difference between two masks, leaving aside pixels within 0.5 ΔE of a tolerance.
export function worstMaskError(photo, strokes, actual, expected) {
    const smart = strokes.filter(
        (stroke) => stroke.mode === 'smart' && matchOf(stroke).rule === 'distance',
    );
    const isBorderline = (pixel) =>
        smart.some((stroke) => {
            const distance = deltaE(photo, pixel, targetAt(photo, stroke.points[0]));
            return Math.abs(distance - matchOf(stroke).tolerance) <= 0.5;
        });
    if (actual.length !== expected.length) return Infinity;
    let worst = 0;
    for (let pixel = 0; pixel < expected.length; pixel++) {
        const error = Math.abs(actual[pixel] - expected[pixel]);
        if (error > worst && !isBorderline(pixel)) worst = error;
    }
    return worst;
}
