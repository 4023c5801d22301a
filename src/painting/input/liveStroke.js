import round from 'lodash/round';
import { brushProfile } from '../brush';
import { boundsOf, entryPoint, inflate } from '../geometry';

// Points are stored to a hundredth of a pixel, and a Smart stroke's first must still be inside.
const EDGE = 0.01;

// The stroke under the finger, in image pixels. A Smart stroke begins where it enters the photo,
// and `onEnter(point)` is then called.
export function startLiveStroke({ mode, brush }, { photo, placement, onEnter }) {
    const pixelsPerPoint = 1 / placement.scale;
    const { outer } = brushProfile(brush, pixelsPerPoint);
    const isSmart = mode === 'smart';
    const reach = inflate(boundsOf(photo), isSmart ? -EDGE : outer);
    const target = isSmart ? { targetLab: null, match: null } : { targetLab: null };
    const stroke = { mode, brush, pixelsPerPoint, ...target, points: [] };
    const pointer = { radius: outer * placement.scale, color: null };
    let last = null;
    let hasReached = false;

    const add = ({ x, y }, t) =>
        stroke.points.push({ x: round(x, 2), y: round(y, 2), t: Math.round(t) });

    return {
        stroke,
        pointer,
        reachesPhoto: () => hasReached,
        // A Smart stroke cannot be drawn until its target is known.
        canBeDrawn: () => hasReached && stroke.match !== null,
        extend({ x, y }, t) {
            const point = {
                x: (x - placement.x) / placement.scale,
                y: (y - placement.y) / placement.scale,
            };
            const entry = !hasReached && entryPoint(last ?? point, point, reach);
            hasReached ||= Boolean(entry);
            if (isSmart && entry && last) add(entry, t);
            if (hasReached || !isSmart) add(point, t);
            if (isSmart && entry) onEnter(stroke.points[0]);
            Object.assign(pointer, { x, y });
            last = point;
        },
        aimAt({ color, targetLab, match }) {
            pointer.color = color;
            Object.assign(stroke, { targetLab, match });
        },
    };
}
