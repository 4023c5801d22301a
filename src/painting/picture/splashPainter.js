import { ClipOp } from '@shopify/react-native-skia';
import { boundsOf } from '../geometry';
import graphics from '../gpu/mainGraphics';
import { PIXELS } from '../gpu/pixelFormats';
import { disposing } from '../gpu/skiaObjects';
import { ONE_TILE, tileRect } from '../mask';

// Draws a photo in grey, and then in color through a mask of `size`. Skia fills an alpha-only
// image with its paint's shader, so a changed tile costs an upload, and no shader of its own.
export function createSplashPainter(image, size, sampling) {
    const uploaded = new Map();
    const [inColor, inGrey] = disposing((own) => {
        const color = own(graphics.sample(image, sampling));
        return [color, own(graphics.shader('grey', [], [color]))].map(graphics.paintWith);
    });

    function imageOf(tile, index) {
        const known = uploaded.get(index);
        if (known?.tile !== tile) {
            uploaded.set(index, { tile, image: graphics.makeImage(tile, ONE_TILE, PIXELS.alpha) });
            known?.image.dispose();
        }
        return uploaded.get(index).image;
    }

    return {
        // With no mask, it is all in color. It leaves the canvas clipped.
        draw(canvas, mask) {
            canvas.clipRect(boundsOf(size), ClipOp.Intersect, false);
            canvas.drawPaint(mask ? inGrey : inColor);
            mask?.tiles.forEach((tile, index) => {
                if (!tile) return;
                const { x, y } = tileRect(size, index);
                const { filter, mipmap } = sampling;
                canvas.drawImageOptions(imageOf(tile, index), x, y, filter, mipmap, inColor);
            });
        },
        dispose() {
            uploaded.forEach((entry) => entry.image.dispose());
            [inColor, inGrey].forEach((paint) => paint.dispose());
        },
    };
}
