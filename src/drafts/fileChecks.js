// Skia draws a damaged file without complaint, so stored pictures are checked before they are used.
import { buf as crc32 } from 'crc-32';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import isMatch from 'lodash/isMatch';
import { inTurns, slicesOf } from '../device/inTurns';
import { numberAt } from '../utilities/bytes';
import { isPng, readChunks, sizeIn } from '../utilities/pngChunks';

const CHECKSUM_BYTES = 6;
const SLICE_BYTES = 32_768;
const JPEG_MARKER = 0xff;
const JPEG_SCAN = 0xda;
const JPEG_END = 0xd9;

// The start of the file's SHA-1, which the platform works out far faster than JavaScript could.
export async function checksumOf(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA1, bytes), 0, CHECKSUM_BYTES);
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function crcsOf(pieces) {
    const crcs = pieces.map(() => 0);
    const slices = pieces.flatMap((bytes, i) => slicesOf(bytes, SLICE_BYTES).map((it) => [it, i]));
    await inTurns(slices, ([slice, i]) => (crcs[i] = crc32(slice, crcs[i])));
    return crcs;
}

// Whether it is a PNG of this size, and every chunk has the length and CRC that it states.
export async function isIntactPng(png, size) {
    const chunks = isPng(png) ? readChunks(png) : [];
    if (chunks.at(-1)?.type !== 'IEND' || !isMatch(size, sizeIn(chunks[0].body))) return false;
    const crcs = await crcsOf(chunks.map(({ whole }) => whole.subarray(4, -4)));
    return chunks.every(
        ({ whole }, i) =>
            numberAt(whole, 0, 4) === whole.length - 12 &&
            numberAt(whole, whole.length - 4, 4) === crcs[i] >>> 0,
    );
}

// The segments before the first scan are skipped: their thumbnails have end markers of their own.
function hasJpegEnd(bytes) {
    let start = 2;
    while (bytes[start] === JPEG_MARKER && bytes[start + 1] !== JPEG_SCAN) {
        const isFill = bytes[start + 1] === JPEG_MARKER;
        start += isFill ? 1 : 2 + bytes[start + 2] * 256 + bytes[start + 3];
    }
    let at = bytes.lastIndexOf(JPEG_END);
    while (at > start && bytes[at - 1] !== JPEG_MARKER) at = bytes.lastIndexOf(JPEG_END, at - 1);
    return at > start;
}

// Format 1 did not record the original's length.
export function isWholeOriginal(bytes, { originalLength }) {
    return originalLength === null ? hasJpegEnd(bytes) : bytes.length === originalLength;
}
