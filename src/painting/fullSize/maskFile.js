'worklet';
// A mask file is one PNG. A snapshot file holds some of a mask's tiles, each as a PNG, after a
// table of 32-bit numbers: their count, then each one's index and length. A blank tile has length 0.
import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';
import { boundsOf } from '../geometry';
import { PIXELS } from '../gpu/pixelFormats';
import { disposing, required } from '../gpu/skiaObjects';
import { copyOverlap, maskBytes, TILE, tileArea, tileRect } from '../mask';

const PNG_START = 0x89504e47;
const ONE_TILE = { width: TILE, height: TILE };

function tableRowAt(row) {
    return 4 + 8 * row;
}

function encodeGrey(graphics, bytes, size) {
    return graphics.encode(bytes, size, PIXELS.grey, ImageFormat.PNG, 100);
}

export function encodeMask(graphics, mask) {
    return encodeGrey(graphics, maskBytes(mask, boundsOf(mask)), mask);
}

// `changes` is [{ index, tile }].
export function encodeSnapshot(graphics, changes) {
    const pngs = changes.map(({ tile }) => (tile ? encodeGrey(graphics, tile, ONE_TILE) : []));
    let at = tableRowAt(pngs.length);
    const file = new Uint8Array(pngs.reduce((length, png) => length + png.length, at));
    const table = new DataView(file.buffer);
    table.setUint32(0, pngs.length);
    pngs.forEach((png, row) => {
        table.setUint32(tableRowAt(row), changes[row].index);
        table.setUint32(tableRowAt(row) + 4, png.length);
        file.set(png, at);
        at += png.length;
    });
    return file;
}

function readTile(raster, image, size, index) {
    const rect = tileArea(size, index);
    const bytes = required(raster.readGrey(image, rect));
    if (bytes.length === TILE * TILE) return bytes;
    const tile = new Uint8Array(TILE * TILE);
    copyOverlap(bytes, rect, tile, tileRect(size, index), 1);
    return tile;
}

function decodePng(raster, png, size, indexes) {
    return disposing((own) => {
        const image = own(raster.decode(png));
        if (!image || image.width() !== size.width || image.height() !== size.height) return null;
        return indexes.map((index) => ({ index, tile: readTile(raster, image, size, index) }));
    });
}

// Those of the tiles at `indexes` that a file of either kind holds, as [{ index, tile }].
// Null if it does not decode.
export function decodeTiles(raster, file, size, indexes) {
    const table = new DataView(file.buffer, file.byteOffset, file.length);
    if (table.getUint32(0) === PNG_START) return decodePng(raster, file, size, indexes);

    const count = table.getUint32(0);
    const found = [];
    for (let row = 0, at = tableRowAt(count); row < count; row++) {
        const index = table.getUint32(tableRowAt(row));
        const length = table.getUint32(tableRowAt(row) + 4);
        at += length;
        if (!indexes.includes(index)) continue;
        const decoded = length ? decodePng(raster, file.slice(at - length, at), ONE_TILE, [0]) : [];
        if (!decoded) return null;
        found.push({ index, tile: decoded[0]?.tile ?? null });
    }
    return found;
}
