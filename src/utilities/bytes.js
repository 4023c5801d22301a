// The readers take what is there, so a file that ends early gives a wrong value but no exception.
export const numberAt = (bytes, at, length) =>
    bytes.subarray(at, at + length).reduce((number, byte) => number * 256 + byte, 0);

export const textAt = (bytes, at, length = 4) =>
    String.fromCharCode(...bytes.subarray(at, at + length));

export const hasText = (bytes, text, at = 0) => textAt(bytes, at, text.length) === text;

export const numberBytes = (number, length) =>
    Array.from({ length }, (_, i) => (number >> (8 * (length - 1 - i))) & 0xff);

export const textBytes = (text) => Array.from(text, (letter) => letter.charCodeAt(0));

export function joinBytes(parts) {
    const joined = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
    let at = 0;
    parts.forEach((part) => {
        joined.set(part, at);
        at += part.length;
    });
    return joined;
}

export const ZERO_RUN_BYTES = 64;

// Where the last long run of zeros starts, or -1. Most bytes are never looked at.
export function lastZeroRun(bytes) {
    for (let at = bytes.length - ZERO_RUN_BYTES; at >= 0; at -= ZERO_RUN_BYTES) {
        if (bytes[at] !== 0 || bytes.subarray(at, at + ZERO_RUN_BYTES).some(Boolean)) continue;
        while (bytes[at - 1] === 0) at -= 1;
        return at;
    }
    return -1;
}
