// The pixel rules in plain JavaScript. It shares no code with the app, which is checked against it.
// A photo is { data, width, height } with three bytes a pixel; a mask has one.

const toLinear = (level) => {
    const value = level / 255;
    return value <= 0.04045 ? value / 12.92 : Math.pow((value + 0.055) / 1.055, 2.4);
};
const LINEAR = Float64Array.from({ length: 256 }, (_, level) => toLinear(level));
const compress = (t) => (t > 216 / 24389 ? Math.cbrt(t) : ((24389 / 27) * t + 16) / 116);

function linearToLab(r, g, b, lab) {
    const x = compress((0.4124564 * r + 0.3575761 * g + 0.1804375 * b) / 0.95047);
    const y = compress(0.2126729 * r + 0.7151522 * g + 0.072175 * b);
    const z = compress((0.0193339 * r + 0.119192 * g + 0.9503041 * b) / 1.08883);
    lab[0] = 116 * y - 16;
    lab[1] = 500 * (x - y);
    lab[2] = 200 * (y - z);
    return lab;
}

export function targetAt({ data, width, height }, point) {
    const sums = [0, 0, 0];
    let count = 0;
    for (let y = Math.floor(point.y) - 2; y <= Math.floor(point.y) + 2; y++) {
        for (let x = Math.floor(point.x) - 2; x <= Math.floor(point.x) + 2; x++) {
            if (x < 0 || y < 0 || x >= width || y >= height) continue;
            for (let c = 0; c < 3; c++) sums[c] += data[(y * width + x) * 3 + c];
            count++;
        }
    }
    return linearToLab(...sums.map((sum) => toLinear(sum / count)), []);
}

const lab = new Float64Array(3);

// The next call overwrites the answer.
export function labOf({ data }, pixel) {
    return linearToLab(
        LINEAR[data[pixel * 3]],
        LINEAR[data[pixel * 3 + 1]],
        LINEAR[data[pixel * 3 + 2]],
        lab,
    );
}

export function deltaE(photo, pixel, target) {
    labOf(photo, pixel);
    const l = lab[0] - target[0];
    const a = lab[1] - target[1];
    const b = lab[2] - target[2];
    return Math.sqrt(l * l + a * a + b * b);
}

const within = (value, low, high) => Math.min(Math.max(value, low), high);

// Rises smoothly from 0 to 1, and is a half at `middle`.
function rise(value, middle, halfWidth) {
    const t = within((value - middle + halfWidth) / (2 * halfWidth), 0, 1);
    return 3 * t ** 2 - 2 * t ** 3;
}

function medianColor({ data, width, height }, x, y) {
    const colorAt = (dx, dy) => {
        const start = (within(y + dy, 0, height - 1) * width + within(x + dx, 0, width - 1)) * 3;
        return data.subarray(start, start + 3);
    };
    const cross = [colorAt(0, 0), colorAt(-2, 0), colorAt(2, 0), colorAt(0, -2), colorAt(0, 2)];
    const median = (pick) => cross.map(pick).sort((a, b) => a - b)[2];
    const green = median((rgb) => rgb[1]);
    return [0, 1, 2].map((c) => within(green + median((rgb) => rgb[c] - rgb[1]), 0, 255));
}

function shadeMatch(rgb, [targetL, targetA, targetB], match) {
    const { tolerance, hueBelow, hueAbove, chromaFloor, colorfulness } = match;
    const [l, a, b] = labOf({ data: rgb }, 0);
    const angle = ((Math.atan2(b, a) - Math.atan2(targetB, targetA)) * 180) / Math.PI;
    const turn = ((angle + 540) % 360) - 180;
    const limit = turn < 0 ? hueBelow : hueAbove;
    const light = (1 + (l + 16) / (targetL + 16)) / 2;
    const chroma = Math.hypot(a, b) / light / (1 + (turn / limit) ** 2);
    const room = Math.hypot(targetA, targetB) - chromaFloor;
    const asColor =
        (1 - rise(Math.abs(turn), limit, 2 + 0.3 * limit)) *
        rise(chroma, chromaFloor, Math.min(chromaFloor / 2, 0.6 * room) + 0.001);
    const radius = 2 + 0.3 * tolerance;
    const asGrey =
        1 - rise(Math.hypot((l - targetL) / 4, a - targetA, b - targetB), radius, radius / 2);
    return colorfulness * asColor + (1 - colorfulness) * asGrey;
}

export const matchOf = ({ match, brush }) =>
    match ?? { rule: 'distance', tolerance: brush.tolerance };

// Gives the function that says how far a stroke may reveal a pixel, from 0 to 1.
function matcher(photo, stroke) {
    if (stroke.mode !== 'smart') return () => 1;
    const target = targetAt(photo, stroke.points[0]);
    const match = matchOf(stroke);
    return match.rule === 'shades'
        ? (x, y) => shadeMatch(medianColor(photo, x, y), target, match)
        : (x, y) => Number(deltaE(photo, y * photo.width + x, target) <= match.tolerance);
}

function boxAround(points, reach, photo) {
    const edge = (pick, axis) =>
        points.reduce((best, point) => pick(best, point[axis]), points[0][axis]);
    return {
        left: Math.max(0, Math.floor(edge(Math.min, 'x') - reach)),
        top: Math.max(0, Math.floor(edge(Math.min, 'y') - reach)),
        right: Math.min(photo.width, Math.ceil(edge(Math.max, 'x') + reach)),
        bottom: Math.min(photo.height, Math.ceil(edge(Math.max, 'y') + reach)),
    };
}

function squaredDistances(points, reach, box, photo) {
    const boxWidth = box.right - box.left;
    const nearest = new Float32Array(boxWidth * (box.bottom - box.top)).fill(Infinity);
    points.forEach((end, i) => {
        const { x: startX, y: startY } = points[Math.max(0, i - 1)];
        const dx = end.x - startX;
        const dy = end.y - startY;
        const inverseLength = dx || dy ? 1 / (dx * dx + dy * dy) : 0;
        const { left, top, right, bottom } = boxAround(
            [{ x: startX, y: startY }, end],
            reach,
            photo,
        );
        for (let y = top; y < bottom; y++) {
            const py = y + 0.5 - startY;
            let at = (y - box.top) * boxWidth + left - box.left;
            for (let x = left; x < right; x++, at++) {
                const px = x + 0.5 - startX;
                let t = (px * dx + py * dy) * inverseLength;
                t = t < 0 ? 0 : t > 1 ? 1 : t;
                const offX = px - t * dx;
                const offY = py - t * dy;
                const squared = offX * offX + offY * offY;
                if (squared < nearest[at]) nearest[at] = squared;
            }
        }
    });
    return nearest;
}

// Changes `mask` in place.
export function applyStroke(photo, mask, stroke) {
    const { mode, brush, pixelsPerPoint, points } = stroke;
    const radius = Math.max(1, (brush.sizePx * pixelsPerPoint) / 2);
    const outer = radius * (1 + brush.softness / 200);
    const ramp = Math.max(outer - (radius * brush.hardness) / 100, 1);
    const strength = brush.opacity / 100;
    const matchAt = matcher(photo, stroke);
    const box = boxAround(points, outer, photo);
    if (box.right <= box.left || box.bottom <= box.top) return;
    const nearest = squaredDistances(points, outer, box, photo);

    for (let y = box.top, at = 0; y < box.bottom; y++) {
        for (let x = box.left; x < box.right; x++, at++) {
            if (nearest[at] >= outer * outer) continue;
            const pixel = y * photo.width + x;
            const falloff = Math.min(1, (outer - Math.sqrt(nearest[at])) / ramp);
            const level = mask[pixel];
            mask[pixel] =
                mode === 'erase'
                    ? Math.floor(level - level * falloff * strength)
                    : Math.round(
                          level + Math.max(0, 255 * strength * matchAt(x, y) - level) * falloff,
                      );
        }
    }
}

export function replay(photo, strokes) {
    const mask = new Uint8Array(photo.width * photo.height);
    strokes.forEach((stroke) => applyStroke(photo, mask, stroke));
    return mask;
}

export function splash({ data, width, height }, mask) {
    const out = new Uint8Array(data.length);
    for (let pixel = 0, i = 0; pixel < mask.length; pixel++, i += 3) {
        const grey = 0.299 * data[i] + 0.587 * data[i + 1] + 0.114 * data[i + 2];
        for (let c = i; c < i + 3; c++)
            out[c] = Math.round(grey + ((data[c] - grey) * mask[pixel]) / 255);
    }
    return { data: out, width, height };
}
