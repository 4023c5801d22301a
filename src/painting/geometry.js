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

export function unite(a, b) {
    const x = Math.min(a.x, b.x);
    const y = Math.min(a.y, b.y);
    const width = Math.max(a.x + a.width, b.x + b.width) - x;
    return { x, y, width, height: Math.max(a.y + a.height, b.y + b.height) - y };
}

// The first point of a segment that lies in a rectangle, or null.
export function entryPoint(from, to, rect) {
    const spanAlong = (axis, side) => {
        const step = to[axis] - from[axis];
        const offset = rect[axis] - from[axis];
        if (step === 0) return offset <= 0 && offset + rect[side] >= 0 ? [0, 1] : [1, 0];
        return [offset / step, (offset + rect[side]) / step].sort((a, b) => a - b);
    };
    const [across, down] = [spanAlong('x', 'width'), spanAlong('y', 'height')];
    const t = Math.max(0, across[0], down[0]);
    if (t > Math.min(1, across[1], down[1])) return null;
    return { x: from.x + t * (to.x - from.x), y: from.y + t * (to.y - from.y) };
}

// A stroke's points cross between threads as one buffer. As objects, each is copied by itself.
export function packPoints(points) {
    const packed = new Float64Array(points.length * 2);
    points.forEach(({ x, y }, i) => {
        packed[2 * i] = x;
        packed[2 * i + 1] = y;
    });
    return packed;
}

export function unpackPoints(packed) {
    return Array.from({ length: packed.length / 2 }, (_, i) => ({
        x: packed[2 * i],
        y: packed[2 * i + 1],
    }));
}
