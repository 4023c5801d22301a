// Skia draws a damaged file without complaint, so stored pictures are checked before they are used.
import { buf as crc32 } from 'crc-32';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { inTurns, slicesOf } from '../device/inTurns';

const CHECKSUM_BYTES = 6;
const SLICE_BYTES = 32_768;
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
const PNG_END = 0x49454e44;
// A chunk's length, type and checksum.
const PNG_CHUNK_FRAME = 12;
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

// A PNG's chunks as { bytes, crc }, or null if they do not lead to its end.
function chunksOf(png, view) {
    const chunks = [];
    let at = PNG_SIGNATURE.length;
    while (at + PNG_CHUNK_FRAME <= png.length) {
        const end = at + PNG_CHUNK_FRAME + view.getUint32(at);
        if (end > png.length) break;
        chunks.push({ bytes: png.subarray(at + 4, end - 4), crc: view.getInt32(end - 4) });
        if (view.getUint32(at + 4) === PNG_END && chunks.length > 1) return chunks;
        at = end;
    }
    return null;
}

// Whether it is a PNG of this size, and every chunk has the CRC that it states.
export async function isIntactPng(png, { width, height }) {
    const view = new DataView(png.buffer, png.byteOffset, png.length);
    const chunks = PNG_SIGNATURE.every((byte, at) => png[at] === byte) && chunksOf(png, view);
    if (!chunks || view.getUint32(16) !== width || view.getUint32(20) !== height) return false;
    const crcs = await crcsOf(chunks.map(({ bytes }) => bytes));
    return chunks.every(({ crc }, i) => crc === crcs[i]);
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
