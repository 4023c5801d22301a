'worklet';
import { describeColor } from '../color';
import { blockAt, readBlock } from '../fullSize/photo';
import { inflate, intersect } from '../geometry';
import { fitTolerance } from './limits';
import { shadesMatch } from './shades';
import { findSubject } from './subject';

const PATCH_RADIUS = 2;

// The mean sRGB of the 5×5 pixels around a point, clipped at the photo's edges.
function meanColor(photo, point) {
    const block = blockAt(photo, point);
    const pixel = { x: Math.floor(point.x), y: Math.floor(point.y), width: 1, height: 1 };
    const patch = intersect(inflate(pixel, PATCH_RADIUS), block.rect);
    const sums = [0, 0, 0, 0];
    readBlock(block, patch).forEach((level, i) => {
        sums[i % 4] += level;
    });
    return sums.slice(0, 3).map((sum) => sum / (patch.width * patch.height));
}

function chooseMatch(survey, origin, target, brush) {
    const { autoTolerance, allShades, tolerance } = brush;
    if (!autoTolerance && !allShades) return { rule: 'distance', tolerance };
    const subject = findSubject(survey(), origin, target);
    if (allShades) return shadesMatch(subject, target, brush);
    return { rule: 'distance', tolerance: fitTolerance(subject, target) };
}

// What a Smart stroke that lands on `point` looks for. `survey()` gives the photo's survey.
export function chooseTarget(photo, survey, point, brush) {
    const color = meanColor(photo, point);
    const target = describeColor(color);
    const origin = {
        x: (Math.floor(point.x) + 0.5) / photo.width,
        y: (Math.floor(point.y) + 0.5) / photo.height,
    };
    return { color, targetLab: target.lab, match: chooseMatch(survey, origin, target, brush) };
}
