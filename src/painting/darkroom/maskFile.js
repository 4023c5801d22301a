'worklet';
import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';
import { boundsOf } from '../geometry';
import { PIXELS } from '../gpu/pixelFormats';
import { disposing, required } from '../gpu/skiaObjects';
import { copyOverlap, maskBytes, TILE, tileArea, tileRect } from '../mask';

export function encodeMask(graphics, mask) {
    const bytes = maskBytes(mask, boundsOf(mask));
    return graphics.encode(bytes, mask, PIXELS.grey, ImageFormat.PNG, 100);
}

function readTile(raster, image, size, index) {
    const rect = tileArea(size, index);
    const bytes = required(raster.readGrey(image, rect));
    if (bytes.length === TILE * TILE) return bytes;
    const tile = new Uint8Array(TILE * TILE);
    copyOverlap(bytes, rect, tile, tileRect(size, index), 1);
    return tile;
}

function isSameTile(tile, other) {
    const a = new Int32Array(tile.buffer);
    const b = new Int32Array(other.buffer);
    let i = 0;
    while (i < a.length && a[i] === b[i]) i++;
    return i === a.length;
}

// Tiles that equal those of the mask `near` are shared with it, which saves memory and redrawing.
// Null if the file is not a mask of that size.
export function decodeMask(raster, file, near) {
    return disposing((own) => {
        const image = own(raster.decode(file));
        if (!image || image.width() !== near.width || image.height() !== near.height) return null;
        const tiles = near.tiles.map((known, index) => {
            const tile = readTile(raster, image, near, index);
            return known && isSameTile(tile, known) ? known : tile;
        });
        return { ...near, tiles };
    });
}
