import { buf as crc32 } from 'crc-32';
import { hasText, joinBytes, numberAt, numberBytes, textAt, textBytes } from './bytes';

const SIGNATURE = '\x89PNG\r\n\x1a\n';

export const isPng = (bytes) => hasText(bytes, SIGNATURE);

// A chunk's `whole` is its length, its type, its body, and the CRC of those last two.
export function readChunks(png) {
    const chunks = [];
    for (let at = SIGNATURE.length; /^[a-z]{4}$/i.test(textAt(png, at + 4));) {
        const end = at + 12 + numberAt(png, at, 4);
        const whole = png.subarray(at, end);
        chunks.push({ type: textAt(whole, 4), body: whole.subarray(8, -4), whole });
        at = end;
    }
    return chunks;
}

export function makeChunk(type, ...bodyParts) {
    const content = joinBytes([textBytes(type), ...bodyParts]);
    const length = numberBytes(content.length - 4, 4);
    return { whole: joinBytes([length, content, numberBytes(crc32(content), 4)]) };
}

export const joinChunks = (chunks) =>
    joinBytes([textBytes(SIGNATURE), ...chunks.map(({ whole }) => whole)]);

// `header` is the body of the IHDR chunk.
export const sizeIn = (header) => ({
    width: numberAt(header, 0, 4),
    height: numberAt(header, 4, 4),
});
