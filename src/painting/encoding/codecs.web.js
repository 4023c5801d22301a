// Skia could do this, but each thread that loads it pays for a heap of 134 MB.
import { decode } from 'fast-png';
import attempt from 'lodash/attempt';
import drawJpeg from '../../device/browser/drawJpeg';
import { numberBytes } from '../../utilities/bytes';
import { joinChunks, makeChunk } from '../../utilities/pngChunks';
import { boundsOf } from '../geometry';
import { copyOverlap } from '../mask';

// 8 bits, grey, the usual compression and filters, not interlaced.
const PIXEL_FORMAT = [8, 0, 0, 0, 0];
const FROM_LEFT_FILTER = 1;

// Stores each pixel as its difference from the last, which halves a mask's file. fast-png's
// encoder has no filters.
function filterRows(bytes, { width, height }) {
    const rows = new Uint8Array((width + 1) * height);
    for (let from = 0, to = 0; from < bytes.length;) {
        rows[to++] = FROM_LEFT_FILTER;
        rows[to++] = bytes[from++];
        for (let x = 1; x < width; x++, from++) rows[to++] = bytes[from] - bytes[from - 1];
    }
    return rows;
}

function encodeJpeg({ buffer, byteOffset, length }, size, quality) {
    const pixels = new ImageData(new Uint8ClampedArray(buffer, byteOffset, length), size.width);
    return drawJpeg(size, quality, (context) => context.putImageData(pixels, 0, 0));
}

async function encodePng(bytes, size) {
    const { body } = new Response(filterRows(bytes, size));
    const data = await new Response(
        body.pipeThrough(new CompressionStream('deflate')),
    ).arrayBuffer();
    return joinChunks([
        makeChunk('IHDR', numberBytes(size.width, 4), numberBytes(size.height, 4), PIXEL_FORMAT),
        makeChunk('IDAT', new Uint8Array(data)),
        makeChunk('IEND'),
    ]);
}

function decodeAreas(png, size, areas) {
    const { width, height, data } = attempt(decode, png);
    if (width !== size.width || height !== size.height || data.length !== width * height)
        return null;
    return areas.map((area) => {
        const bytes = new Uint8Array(area.width * area.height);
        copyOverlap(data, boundsOf(size), bytes, area, 1);
        return bytes;
    });
}

export const createCodecs = () => ({ encodeJpeg, encodePng, decodeAreas });
