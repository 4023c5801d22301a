import { BRUSH_RANGES } from '../../painting/brush';
import { isKnownMatch } from '../../painting/smart/match';

const MODES = ['smart', 'color', 'erase'];

const isLab = (lab) => Array.isArray(lab) && lab.length === 3 && lab.every(Number.isFinite);
const isPoint = (point) => Number.isFinite(point?.x) && Number.isFinite(point.y);

// Whether a page's entry can be painted without guessing. Its points are checked apart.
export function isKnownEntry({ id, mode, brush, pixelsPerPoint, targetLab, match }) {
    return (
        typeof id === 'string' &&
        MODES.includes(mode) &&
        Object.keys(BRUSH_RANGES).every((name) => Number.isFinite(brush?.[name])) &&
        pixelsPerPoint > 0 &&
        (!targetLab || isLab(targetLab)) &&
        (!match || isKnownMatch(match))
    );
}

export function arePoints(points) {
    return Array.isArray(points) && points.length > 0 && points.every(isPoint);
}
