'worklet';
import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';
import { boundsOf } from '../geometry';
import { disposing, PIXELS, required } from '../gpu/graphics';
import { blankMask, copyOverlap, maskBytes, TILE, tileArea, tileRect } from '../mask';

export function encodeMask(graphics, mask) {
    const bytes = maskBytes(mask, boundsOf(mask));
    return graphics.encode(bytes, mask, PIXELS.grey, ImageFormat.PNG, 100);
}

// Null if the file is not a mask of this size.
export function decodeMask(raster, file, { width, height }) {
    return disposing((own) => {
        const image = own(raster.decode(file));
        if (!image || image.width() !== width || image.height() !== height) return null;
        const mask = blankMask({ width, height });
        const tiles = mask.tiles.map((_, index) => {
            const rect = tileArea(mask, index);
            const bytes = required(raster.readGrey(image, rect));
            if (bytes.length === TILE * TILE) return bytes;
            const tile = new Uint8Array(TILE * TILE);
            copyOverlap(bytes, rect, tile, tileRect(mask, index), 1);
            return tile;
        });
        return { width, height, tiles };
    });
}
