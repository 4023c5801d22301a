'worklet';
import { brushProfile } from '../brush';
import { distanceRange, inflate } from '../geometry';
import { tileArea, tilesUnder } from '../mask';

// Sorts a stroke's segments, from `firstPoint` on, into the tiles of `frame` that they reach.
// A frame is { x, y, width, height, scale }: a rectangle of the photo once it is scaled.
export function planStroke(stroke, firstPoint, frame) {
    const profile = brushProfile(stroke.brush, stroke.pixelsPerPoint);
    const outer = profile.outer * frame.scale;
    const fade = profile.fade * frame.scale;
    const place = ({ x, y }) => ({ x: x * frame.scale - frame.x, y: y * frame.scale - frame.y });
    const reached = new Map();

    function offer(index, from, to) {
        const entry = reached.get(index) ?? {
            index,
            rect: tileArea(frame, index),
            segments: [],
            within: outer,
        };
        if (entry.within <= outer - fade) return;
        const { nearest, farthest } = distanceRange(from, to, entry.rect);
        if (nearest >= entry.within) return;
        // A segment that covers the tile solidly makes all others needless.
        if (farthest <= outer - fade) entry.segments = [];
        entry.within = Math.min(entry.within, farthest);
        entry.segments.push({ from, to, nearest });
        reached.set(index, entry);
    }

    for (let i = firstPoint; i < stroke.points.length; i++) {
        const from = place(stroke.points[Math.max(0, i - 1)]);
        const to = place(stroke.points[i]);
        const span = {
            x: Math.min(from.x, to.x),
            y: Math.min(from.y, to.y),
            width: Math.abs(to.x - from.x),
            height: Math.abs(to.y - from.y),
        };
        tilesUnder(frame, inflate(span, outer)).forEach((index) => offer(index, from, to));
    }

    // Every pixel of a tile is `within` of some segment, so a farther one is never the nearest.
    const tiles = Array.from(reached.values(), ({ index, rect, segments, within }) => ({
        index,
        rect,
        segments: segments.filter(({ nearest }) => nearest <= within),
    }));
    return { stroke, outer, fade, tiles };
}

// The rows of a tile that some segments can change.
export function rowsReached(segments, rect, outer) {
    const ys = segments.flatMap(({ from, to }) => [from.y - rect.y, to.y - rect.y]);
    const top = Math.max(0, Math.floor(Math.min(...ys) - outer));
    return { top, count: Math.min(rect.height, Math.ceil(Math.max(...ys) + outer)) - top };
}
