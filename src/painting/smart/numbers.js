'worklet';

// Lodash cannot run on a tablet's background thread.
export function clamp(value, low, high) {
    return value < low ? low : value > high ? high : value;
}

export function mix(from, to, share) {
    return from + (to - from) * share;
}

export function smoothstep(from, to, value) {
    const share = clamp((value - from) / (to - from), 0, 1);
    return share * share * (3 - 2 * share);
}
