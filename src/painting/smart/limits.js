'worklet';
import { BRUSH_RANGES } from '../brush';
import { deltaE } from '../color';

// Sets a rule's limits where they best part the subject from what is around it.
// The constants were fitted together with subject.js's.

// Degrees of hue, or units of ΔE.
const PLACES = 90;

const LEAST_HUE_LIMIT = 8;
const MOST_HUE_LIMIT = 66;
const USUAL_HUE_LIMIT = 25;
const HUE_LIMIT_PER_WIDTH = 0.4;
const HUE_PULL = 0.12;
const HUE_SPILL_COST = 2.2;
const HUE_SPLIT_COST = 8;
const HUE_BLUR = 2;

const FLOOR_SHARE = 0.43;
const FLOOR_DROP_PER_SPREAD = 4;
const MOST_FLOOR_SHARE = 0.65;

const LEAST_TOLERANCE = 15;
// A pale target is near every other pale color, so its usual tolerance is lower.
const TOLERANCE_PER_CHROMA = 0.7;
const MOST_USUAL_TOLERANCE = 55;
const TOLERANCE_PULL_DOWN = 0.25;
// Weak, or it would press up to a dull background, whose noise would speckle.
const TOLERANCE_PULL_UP = 0.02;
const TOLERANCE_SPLIT_COST = 1;
const TOLERANCE_BLUR = 2;
// A spill of another color costs double at this chroma.
const VIVID_CHROMA = 45;

// A cell's pixels scatter about its mean, so each value is shared out with the places around it.
function scatter(values, blur) {
    const carried = blur / (blur + 1);
    for (let i = 1; i < values.length; i++) values[i] += values[i - 1] * carried;
    for (let i = values.length - 2; i >= 0; i--) values[i] += values[i + 1] * carried;
    return values.map((value) => value * (1 - carried) * (1 - carried));
}

// The whole number from `least` to `most` that takes in the greatest worth. `gather(add)` calls
// `add(place, worth, weight)` for each sample. A limit pays for the weight that it cuts through,
// and for straying from the usual one, which decides where the photo does not.
function bestLimit({ least, most, usual, pullUp, pullDown, splitCost, blur }, gather) {
    const sums = [new Float64Array(PLACES + 1), new Float64Array(PLACES + 1)];
    gather((place, worth, weight) => {
        if (place < 0 || place > PLACES) return;
        sums[0][Math.ceil(place)] += worth * weight;
        sums[1][Math.ceil(place)] += weight;
    });
    const [worths, weights] = sums.map((values) => scatter(values, blur));

    let best = { limit: least, score: -Infinity };
    for (let limit = least, taken = 0; limit <= most; limit++) {
        taken += worths[limit];
        const stray = (limit - usual) / (most - least);
        const pull = stray < 0 ? pullUp : pullDown;
        const score = taken - weights[limit] * splitCost - pull * stray * stray;
        if (score > best.score) best = { limit, score };
    }
    return best.limit;
}

// All shades: how far the hue may turn each way, in degrees, and how low the chroma may fall.
export function fitShades(subject, target) {
    const share = FLOOR_SHARE / (1 + FLOOR_DROP_PER_SPREAD * subject.chromaSpread);
    const chromaFloor = Math.min(subject.chroma * share, target.chroma * MOST_FLOOR_SHARE);
    const [hueBelow, hueAbove] = [-1, 1].map((side) => {
        const search = {
            least: LEAST_HUE_LIMIT,
            most: MOST_HUE_LIMIT,
            usual: USUAL_HUE_LIMIT + subject.width * HUE_LIMIT_PER_WIDTH + subject.turn * side,
            pullUp: HUE_PULL * subject.weight,
            pullDown: HUE_PULL * subject.weight,
            splitCost: HUE_SPLIT_COST,
            blur: HUE_BLUR,
        };
        return bestLimit(search, (add) =>
            subject.samples.forEach(({ cell, turn, weight, belief }) => {
                const worth = belief - (1 - belief) * HUE_SPILL_COST;
                if (cell.chroma > chromaFloor) add(turn * side, worth, weight);
            }),
        );
    });
    return { hueBelow, hueAbove, chromaFloor };
}

// The ΔE76 that takes in most of the subject's shades, and least of anything else.
export function fitTolerance(subject, target) {
    const { hueBelow, hueAbove, chromaFloor } = fitShades(subject, target);
    const search = {
        least: LEAST_TOLERANCE,
        most: BRUSH_RANGES.tolerance.max,
        usual: Math.min(
            LEAST_TOLERANCE + target.chroma * TOLERANCE_PER_CHROMA,
            MOST_USUAL_TOLERANCE,
        ),
        pullUp: TOLERANCE_PULL_UP * subject.weight,
        pullDown: TOLERANCE_PULL_DOWN * subject.weight,
        splitCost: TOLERANCE_SPLIT_COST,
        blur: TOLERANCE_BLUR,
    };
    return bestLimit(search, (add) =>
        subject.samples.forEach(({ cell: { lab, chroma }, turn, weight, belief }) => {
            const isShade = turn > -hueBelow && turn < hueAbove && chroma > chromaFloor;
            const vivid = chroma / VIVID_CHROMA;
            const worth = isShade ? 2 * belief - 1 : -1 - vivid * vivid;
            add(deltaE(lab, target.lab), worth, weight);
        }),
    );
}
