import { boundsOf } from '../geometry';
import { PIXELS, SAMPLING } from '../gpu/pixelFormats';
import { disposing } from '../gpu/skiaObjects';
import { meanColor, TARGET_PATCH_RADIUS } from '../gpu/meanColor';
import { paintTiles } from '../gpu/paintTiles';
import { planStroke } from '../gpu/strokePlan';
import { blankMask, withTiles } from '../mask';
import { createMaskShelf } from '../maskShelf';
import { createSplashPainter } from './splashPainter';

const HISTORY_BYTES = 12_000_000;

// One frame of the photo at the screen's resolution, with its recent masks. The finger paints
// on plates alone, so it costs the same whatever the photo's size. A mask painted here is a
// sketch, until the exact one arrives from the full-size photo.
export function createPlate(graphics, frame, pixels) {
    const image = graphics.makeImage(pixels, frame, PIXELS.rgba);
    const painter = createSplashPainter(graphics, image, SAMPLING.linear);
    const shelf = createMaskShelf(HISTORY_BYTES);
    const exactMasks = new WeakSet();
    let shown = blankMask(frame);
    let sketch = null;

    const isExactAt = (position) => exactMasks.has(shelf.get(position));

    // `placement` is where the whole photo lies on the canvas.
    function drawWith(splash, canvas, placement) {
        const pointsPerPixel = placement.scale / frame.scale;
        canvas.save();
        canvas.translate(placement.x, placement.y);
        canvas.scale(pointsPerPixel, pointsPerPixel);
        canvas.translate(frame.x, frame.y);
        splash.draw(canvas, sketch?.mask ?? shown);
        canvas.restore();
    }

    return {
        frame,
        forgetAfter: shelf.forgetAfter,
        holds: (position) => Boolean(shelf.get(position)),
        isExactAt,
        exactPositions: () => shelf.positions().filter(isExactAt),
        putExact({ position, since, changes, cursor }) {
            const mask = withTiles(since === null ? blankMask(frame) : shelf.get(since), changes);
            exactMasks.add(mask);
            shelf.put(position, mask, cursor);
        },
        show(position) {
            shown = shelf.get(position) ?? shown;
        },

        colorNear(point) {
            const scaled = { x: point.x * frame.scale, y: point.y * frame.scale };
            const radius = Math.min(Math.floor((TARGET_PATCH_RADIUS + 0.5) * frame.scale), 8);
            return meanColor({ image, rect: frame }, scaled, radius);
        },
        // Paints the points that are new since the last call, or all of them for a new target.
        sketch(stroke) {
            if (!sketch || sketch.targetLab !== stroke.targetLab) {
                sketch = { before: shown, mask: shown, pointCount: 0, targetLab: stroke.targetLab };
            }
            const changes = paintTiles(graphics, planStroke(stroke, sketch.pointCount, frame), {
                before: sketch.before,
                soFar: sketch.mask,
                photoUnder: () => ({ image, rect: boundsOf(frame) }),
            });
            sketch.mask = withTiles(sketch.mask, changes);
            sketch.pointCount = stroke.points.length;
        },
        keepSketch: (position) => shelf.put(position, sketch?.mask ?? shown, position),
        dropSketch() {
            sketch = null;
        },

        draw: (canvas, placement) => drawWith(painter, canvas, placement),
        drawReduced: (canvas, placement) =>
            disposing((own) =>
                drawWith(
                    own(createSplashPainter(graphics, image, SAMPLING.reducing)),
                    canvas,
                    placement,
                ),
            ),
        dispose() {
            painter.dispose();
            image.dispose();
        },
    };
}
