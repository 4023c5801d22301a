import { boundsOf } from '../geometry';
import { PIXELS } from '../gpu/pixelFormats';
import { disposing } from '../gpu/skiaObjects';
import { TILE, tileArea, tilesUnder } from '../mask';

// Draws a photo in grey, with color where a mask of the same size allows it.
// A tile's paint is kept until the tile changes, so a frame uploads only what is new.
export function createSplashPainter(graphics, image, sampling) {
    const paints = new Map();

    function paintFor(index, tile, area) {
        const known = paints.get(index);
        if (known?.tile === tile) return known.paint;
        known?.paint.dispose();
        const paint = disposing((own) => {
            const square = { width: TILE, height: TILE };
            const children = [
                own(graphics.sample(image, sampling)),
                own(graphics.sampleBytes(tile, square, PIXELS.alpha, sampling)),
            ];
            return graphics.paintWith(own(graphics.shader('splash', [area.x, area.y], children)));
        });
        paints.set(index, { tile, paint });
        return paint;
    }

    return {
        draw(canvas, mask) {
            tilesUnder(mask, boundsOf(mask)).forEach((index) => {
                const area = tileArea(mask, index);
                const paint = paintFor(index, mask.tiles[index], area);
                canvas.drawRect(area, paint);
            });
        },
        dispose: () => paints.forEach(({ paint }) => paint.dispose()),
    };
}
