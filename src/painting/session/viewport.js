import clamp from 'lodash/clamp';
import { MAX_PREVIEW_REDUCTION } from '../gpu/shaders';

const MAX_ZOOM = 8;

// A view is a zoom and the image point at the canvas's centre. It holds nothing of the canvas,
// which is why rotation keeps it.
export function fittedView(photo) {
    return { zoom: 1, x: photo.width / 2, y: photo.height / 2 };
}

// Where a view puts the photo: its corner in layout points, and the points per image pixel.
export function placePhoto(view, photo, canvas) {
    const scale = view.zoom * Math.min(canvas.width / photo.width, canvas.height / photo.height);
    // On whole device pixels, so that the preview is shown without being resampled.
    const snap = (points) => Math.round(points * canvas.ratio) / canvas.ratio;
    return {
        scale,
        x: snap(canvas.width / 2 - view.x * scale),
        y: snap(canvas.height / 2 - view.y * scale),
    };
}

export function toImagePoint(point, placement) {
    return {
        x: (point.x - placement.x) / placement.scale,
        y: (point.y - placement.y) / placement.scale,
    };
}

// Zooms by `factor` and carries whatever was under the point `from` to the point `to`.
export function moveView(view, { from, to, factor }, photo, canvas) {
    const zoom = clamp(view.zoom * factor, 1, MAX_ZOOM);
    const { scale } = placePhoto(view, photo, canvas);
    const newScale = (scale * zoom) / view.zoom;
    const along = (axis, side) => {
        const held = view[axis] + (from[axis] - canvas[side] / 2) / scale;
        const margin = photo[side] / (2 * zoom);
        return clamp(held - (to[axis] - canvas[side] / 2) / newScale, margin, photo[side] - margin);
    };
    return { zoom, x: along('x', 'width'), y: along('y', 'height') };
}

// The visible part of the photo, as a rectangle of the photo scaled to device pixels.
export function visibleFrame(view, photo, canvas) {
    const placement = placePhoto(view, photo, canvas);
    const scale = Math.max(placement.scale * canvas.ratio, 1 / MAX_PREVIEW_REDUCTION);
    const pixelsPerPoint = scale / placement.scale;
    const along = (axis, side) => {
        const start = Math.max(0, Math.round(-placement[axis] * pixelsPerPoint));
        const end = Math.min(
            photo[side] * scale,
            (canvas[side] - placement[axis]) * pixelsPerPoint,
        );
        return { [axis]: start, [side]: Math.max(1, Math.round(end) - start) };
    };
    return { ...along('x', 'width'), ...along('y', 'height'), scale };
}
