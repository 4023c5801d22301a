import { transfer } from 'comlink';
import libheif from 'libheif-js/wasm-bundle';
import { serveCalls } from './lastingWorker';

const AS_RGBA = [libheif.heif_colorspace_RGB.value, libheif.heif_chroma_interleaved_RGBA.value];
const DEFAULT_OPTIONS = 0;

// Tiles are offered only by libheif's C functions, which answer by writing to its memory.
const ANSWER_WORDS = 32;
const [error, answer] = [0, 1].map(() => libheif._malloc(ANSWER_WORDS * 4));
const wordsAt = (address) => libheif.HEAPU32.slice(address / 4, address / 4 + ANSWER_WORDS);

function ask(name, ...args) {
    libheif[`_${name}`](error, ...args);
    if (wordsAt(error)[0] !== 0) throw new Error(`${name} failed`);
    return wordsAt(answer);
}

// Nothing here is freed, since the worker ends after one call.
function openMainPicture(file) {
    const copy = libheif._malloc(file.length);
    libheif.HEAPU8.set(file, copy);
    const context = libheif._heif_context_alloc();
    ask('heif_context_read_from_memory_without_copy', context, copy, file.length, DEFAULT_OPTIONS);
    return ask('heif_context_get_primary_image_handle', context, answer)[0];
}

// Each part has its place in the upright picture, and decodes to a libheif image.
function wholeOf(handle, size) {
    const decode = () => ask('heif_decode_image', handle, answer, ...AS_RGBA, DEFAULT_OPTIONS);
    return { x: 0, y: 0, ...size, decode };
}

function tilesOf(handle, size) {
    const [, columns, rows, width, height, , , top, left] = ask(
        'heif_image_handle_get_image_tiling',
        handle,
        true,
        answer,
    );
    // The tiles overhang two edges. libheif is right about which, but not about how far.
    const startX = left > 0 ? size.width - columns * width : 0;
    const startY = top > 0 ? size.height - rows * height : 0;
    return Array.from({ length: columns * rows }, (_, i) => {
        const [column, row] = [i % columns, Math.floor(i / columns)];
        const args = [handle, answer, ...AS_RGBA, DEFAULT_OPTIONS, column, row];
        const decode = () => ask('heif_image_handle_decode_image_tile', ...args);
        return { x: startX + column * width, y: startY + row * height, width, height, decode };
    });
}

async function toPiece({ x, y, width, height, decode }, colorSpace) {
    const [image] = decode();
    const start = libheif._heif_image_get_plane_readonly(
        image,
        libheif.heif_channel_interleaved.value,
        answer,
    );
    const [rowBytes] = wordsAt(answer);
    const pixels = new ImageData(rowBytes / 4, height, { colorSpace });
    pixels.data.set(libheif.HEAPU8.subarray(start, start + rowBytes * height));
    libheif._heif_image_release(image);
    return { x, y, bitmap: await createImageBitmap(pixels, 0, 0, width, height) };
}

// Decodes this worker's share of the picture. Its numbers are left as they are stored.
async function decodeShare(file, { share, shareCount, colorSpace }) {
    const handle = openMainPicture(file);
    const size = {
        width: libheif._heif_image_handle_get_width(handle),
        height: libheif._heif_image_handle_get_height(handle),
    };
    const parts = shareCount > 1 ? tilesOf(handle, size) : [wholeOf(handle, size)];
    const pieces = await Promise.all(
        parts.filter((_, i) => i % shareCount === share).map((part) => toPiece(part, colorSpace)),
    );
    return transfer(
        { size, pieces },
        pieces.map(({ bitmap }) => bitmap),
    );
}

serveCalls(async () => decodeShare);
