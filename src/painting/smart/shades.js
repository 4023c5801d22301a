'worklet';
import { BRUSH_RANGES } from '../brush';
import { fitShades } from './limits';
import { mix, smoothstep } from './numbers';

// Between these chromas a target turns from a grey into a color with a hue to follow.
const GREY_CHROMA = 3;
const COLOR_CHROMA = 9;

// Usual hue limits stand at about 30, and any leave the slider room on both sides.
const AUTO_TOLERANCE = { base: 10, perDegree: 0.25, ofGrey: 25 };
const AT_LEAST_TOLERANCE = { hueLimit: 4, shareOfChroma: 0.92 };
const AT_MOST_TOLERANCE = { hueLimit: 75, shareOfFloor: 0.4 };

// The `match` of an All shades stroke. The limits that suit the photo stand at Auto's tolerance,
// and the slider draws them toward fixed ends. So it carries on from where Auto left off.
export function shadesMatch(subject, target, brush) {
    const fitted = fitShades(subject, target);
    const colorfulness = smoothstep(GREY_CHROMA, COLOR_CHROMA, target.chroma);
    const { base, perDegree, ofGrey } = AUTO_TOLERANCE;
    const ofColor = base + perDegree * (fitted.hueBelow + fitted.hueAbove);
    const auto = Math.round(mix(ofGrey, ofColor, colorfulness));
    const tolerance = brush.autoTolerance ? auto : brush.tolerance;

    const isLower = tolerance < auto;
    const share = (tolerance - auto) / (BRUSH_RANGES.tolerance[isLower ? 'min' : 'max'] - auto);
    const { hueLimit } = isLower ? AT_LEAST_TOLERANCE : AT_MOST_TOLERANCE;
    const floor = isLower
        ? target.chroma * AT_LEAST_TOLERANCE.shareOfChroma
        : fitted.chromaFloor * AT_MOST_TOLERANCE.shareOfFloor;
    return {
        rule: 'shades',
        tolerance,
        hueBelow: mix(fitted.hueBelow, hueLimit, share),
        hueAbove: mix(fitted.hueAbove, hueLimit, share),
        chromaFloor: mix(fitted.chromaFloor, floor, share),
        colorfulness,
    };
}
