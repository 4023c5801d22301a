'worklet';
import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';
import { boundsOf } from '../geometry';
import { PIXELS } from '../gpu/pixelFormats';
import { disposing, required } from '../gpu/skiaObjects';
import { blankMask, copyOverlap, maskBytes, TILE, tileArea, tileRect } from '../mask';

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

// Null if the file is not a mask of that size.
export function decodeMask(raster, file, size) {
    return disposing((own) => {
        const image = own(raster.decode(file));
        if (!image || image.width() !== size.width || image.height() !== size.height) return null;
        const mask = blankMask(size);
        return {
            ...mask,
            tiles: mask.tiles.map((_, index) => readTile(raster, image, size, index)),
        };
    });
}
