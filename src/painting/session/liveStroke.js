import round from 'lodash/round';
import { brushProfile } from '../brush';
import { srgbToLab } from '../color';
import { boundsOf, distanceRange, isInside } from '../geometry';
import { toImagePoint } from './viewport';

// The stroke under the finger. Null for a Smart stroke that lands beside the photo.
export function startLiveStroke({ touch, mode, brush, photo, display, darkroom, onTarget }) {
    const placement = display.placement();
    const pointAt = (finger, t) => {
        const { x, y } = toImagePoint(finger, placement);
        return { x: round(x, 2), y: round(y, 2), t: Math.round(t) };
    };
    const landing = pointAt(touch, 0);
    const pixelsPerPoint = 1 / placement.scale;
    const { outer } = brushProfile(brush, pixelsPerPoint);
    const stroke = { mode, brush, pixelsPerPoint, targetLab: null, points: [landing] };
    const pointer = { x: touch.x, y: touch.y, radius: outer * placement.scale, color: null };

    function aimAt(color) {
        pointer.color = color;
        stroke.targetLab = srgbToLab(color);
    }

    let hasExactTarget = false;
    if (mode === 'smart') {
        if (!isInside(landing, photo)) return null;
        // The screen's own color serves for the moment that the full-size photo takes to answer.
        aimAt(display.plates()[0].colorNear(landing));
        darkroom.targetColor(landing).then(
            (color) => {
                aimAt(color);
                hasExactTarget = true;
                onTarget();
            },
            // The stroke is then recorded without a target, and applying it reports the fault.
            () => {},
        );
    }

    return {
        stroke,
        pointer,
        extend(finger, t) {
            stroke.points.push(pointAt(finger, t));
            pointer.x = finger.x;
            pointer.y = finger.y;
        },
        reachesPhoto: () =>
            stroke.points.some((point, i) => {
                const from = stroke.points[Math.max(0, i - 1)];
                return distanceRange(from, point, boundsOf(photo)).nearest < outer;
            }),
        toRecord: (seq) => ({
            ...stroke,
            seq,
            targetLab: hasExactTarget ? stroke.targetLab : null,
        }),
    };
}
