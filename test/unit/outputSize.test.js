import * as fc from 'fast-check';
import { describeOutput, outputSize } from '../../src/painting/outputSize';

const LIMIT = 7_000_000n;

const legalSize = fc
    .integer({ min: 1, max: 65_500 })
    .chain((a) =>
        fc.tuple(
            fc.constant(a),
            fc.integer({ min: 1, max: Math.min(65_500, Math.floor(20e6 / a)) }),
            fc.boolean(),
        ),
    )
    .map(([a, b, isWide]) => (isWide ? { width: a, height: b } : { width: b, height: a }));

// In whole numbers, so without rounding: result = ⌊side × √(limit / pixels)⌋.
function followsRule(result, side, pixels) {
    const [low, high, exact] = [result, result + 1, side].map((n) => BigInt(n) * BigInt(n));
    return low * BigInt(pixels) <= exact * LIMIT && exact * LIMIT < high * BigInt(pixels);
}

test('every size follows the rule and stays within 7,000,000 pixels', () => {
    const property = fc.property(legalSize, (photo) => {
        const pixels = photo.width * photo.height;
        const saved = outputSize(photo);
        expect(saved.width * saved.height).toBeLessThanOrEqual(LIMIT);
        for (const side of ['width', 'height']) {
            expect(
                pixels > LIMIT
                    ? followsRule(saved[side], photo[side], pixels)
                    : saved[side] === photo[side],
            ).toBe(true);
        }
    });
    fc.assert(property, { seed: 7, numRuns: 5000, examples: [[{ width: 5600, height: 3200 }]] });
});

test.each([
    [5472, 3648, '3240 × 2160, reduced from 20 MP'],
    [4000, 3000, '3055 × 2291, reduced from 12 MP'],
    [3072, 2304, '3055 × 2291, reduced from 7.1 MP'],
    [3500, 2000, '3500 × 2000, full size'],
])('%i×%i is described as "%s"', (width, height, text) => {
    expect(describeOutput({ width, height })).toBe(text);
});
