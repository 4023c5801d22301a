import clamp from 'lodash/clamp';
import inRange from 'lodash/inRange';
import { reusableSize } from './gpu/pixelFormats';
import { MAX_PREVIEW_REDUCTION } from './gpu/shaders';
import { TILE } from './mask';

const MAX_ZOOM = 8;

// A view is a zoom and the image point at the screen's centre. It holds nothing of the screen,
// which is why rotation keeps it.
function fittedView(photo) {
    return { zoom: 1, x: photo.width / 2, y: photo.height / 2 };
}

// Where a view puts the photo: its corner in layout points, and the points per image pixel.
function placePhoto(view, photo, screen) {
    const scale = view.zoom * Math.min(screen.width / photo.width, screen.height / photo.height);
    // On whole device pixels, so that the preview is shown without being resampled.
    const snap = (points) => Math.round(points * screen.ratio) / screen.ratio;
    return {
        scale,
        x: snap(screen.width / 2 - view.x * scale),
        y: snap(screen.height / 2 - view.y * scale),
    };
}

// Zooms by `factor` and carries whatever was under the point `from` to the point `to`.
function moveView(view, { from, to, factor }, photo, screen) {
    const zoom = clamp(view.zoom * factor, 1, MAX_ZOOM);
    const { scale } = placePhoto(view, photo, screen);
    const newScale = (scale * zoom) / view.zoom;
    const along = (axis, side) => {
        const held = view[axis] + (from[axis] - screen[side] / 2) / scale;
        const margin = photo[side] / (2 * zoom);
        return clamp(held - (to[axis] - screen[side] / 2) / newScale, margin, photo[side] - margin);
    };
    return { zoom, x: along('x', 'width'), y: along('y', 'height') };
}

// The visible part of the photo, as a rectangle of the photo scaled to device pixels.
function visibleFrame(view, photo, screen) {
    const placement = placePhoto(view, photo, screen);
    const scale = Math.max(placement.scale * screen.ratio, 1 / MAX_PREVIEW_REDUCTION);
    const pixelsPerPoint = scale / placement.scale;
    const along = (axis, side) => {
        const start = Math.max(0, Math.round(-placement[axis] * pixelsPerPoint));
        const end = Math.min(
            photo[side] * scale,
            (screen[side] - placement[axis]) * pixelsPerPoint,
        );
        return { [axis]: start, [side]: Math.max(1, Math.round(end) - start) };
    };
    return { ...along('x', 'width'), ...along('y', 'height'), scale };
}

// Which part of the photo is on the screen. A screen is the { width, height } that the photo is
// shown in, in layout points, and its `ratio` of device pixels to points.
export function createViewport(photo) {
    let view = fittedView(photo);
    let screen = null;

    const placement = () => placePhoto(view, photo, screen);

    return {
        placement,
        view: () => view,
        screen: () => screen,
        setScreen(size) {
            screen = size;
        },
        move(startView, movement) {
            view = moveView(startView, movement, photo, screen);
        },
        reset() {
            view = fittedView(photo);
        },
        toScreen(point) {
            const { x, y, scale } = placement();
            return { x: x + point.x * scale, y: y + point.y * scale };
        },
        // On the part of it that is in sight.
        isOnPhoto(point) {
            if (!screen) return false;
            const { x, y, scale } = placement();
            return (
                inRange(point.x, screen.width) &&
                inRange(point.y, screen.height) &&
                inRange(point.x - x, photo.width * scale) &&
                inRange(point.y - y, photo.height * scale)
            );
        },
        // The previews that this view needs, with the one in sight first.
        wantedPreviews() {
            const wanted = (role, frame, step) => ({
                role,
                frame,
                imageSize: reusableSize(frame, step),
            });
            const overview = wanted('overview', visibleFrame(fittedView(photo), photo, screen), 1);
            if (view.zoom === 1) return [overview];
            return [wanted('detail', visibleFrame(view, photo, screen), TILE), overview];
        },
    };
}
