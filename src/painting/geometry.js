'worklet';

export function boundsOf(size) {
    return { x: 0, y: 0, width: size.width, height: size.height };
}

export function intersect(a, b) {
    const x = Math.max(a.x, b.x);
    const y = Math.max(a.y, b.y);
    const width = Math.min(a.x + a.width, b.x + b.width) - x;
    const height = Math.min(a.y + a.height, b.y + b.height) - y;
    return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function inflate(rect, margin) {
    return {
        x: rect.x - margin,
        y: rect.y - margin,
        width: rect.width + 2 * margin,
        height: rect.height + 2 * margin,
    };
}

// Rounds each edge, so rectangles that touch before scaling still do after it.
export function scaleRect(rect, scaleX, scaleY) {
    const x = Math.round(rect.x * scaleX);
    const y = Math.round(rect.y * scaleY);
    return {
        x,
        y,
        width: Math.round((rect.x + rect.width) * scaleX) - x,
        height: Math.round((rect.y + rect.height) * scaleY) - y,
    };
}

export function splitRect(rect, side) {
    const pieces = [];
    for (let y = rect.y; y < rect.y + rect.height; y += side) {
        for (let x = rect.x; x < rect.x + rect.width; x += side) {
            pieces.push(intersect(rect, { x, y, width: side, height: side }));
        }
    }
    return pieces;
}

export function isInside(point, size) {
    return point.x >= 0 && point.y >= 0 && point.x < size.width && point.y < size.height;
}

function cornersOf({ x, y, width, height }) {
    return [
        { x, y },
        { x: x + width, y },
        { x, y: y + height },
        { x: x + width, y: y + height },
    ];
}

function pointToSegment(point, from, to) {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
    const t = Math.min(1, Math.max(0, along));
    return Math.hypot(point.x - from.x - t * dx, point.y - from.y - t * dy);
}

function pointToRect(point, rect) {
    return Math.hypot(
        Math.max(rect.x - point.x, 0, point.x - rect.x - rect.width),
        Math.max(rect.y - point.y, 0, point.y - rect.y - rect.height),
    );
}

function crosses(from, to, corners) {
    const sides = corners.map(
        ({ x, y }) => (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x),
    );
    return (
        Math.max(from.x, to.x) >= corners[0].x &&
        Math.min(from.x, to.x) <= corners[3].x &&
        Math.max(from.y, to.y) >= corners[0].y &&
        Math.min(from.y, to.y) <= corners[3].y &&
        Math.min(...sides) <= 0 &&
        Math.max(...sides) >= 0
    );
}

// How far the rectangle's nearest and farthest points are from the segment.
export function distanceRange(from, to, rect) {
    const corners = cornersOf(rect);
    const distances = corners.map((corner) => pointToSegment(corner, from, to));
    return {
        nearest: crosses(from, to, corners)
            ? 0
            : Math.min(pointToRect(from, rect), pointToRect(to, rect), ...distances),
        farthest: Math.max(...distances),
    };
}
