import isEqual from 'lodash/isEqual';
import { boundsOf, inflate, unite } from '../geometry';
import graphics from '../gpu/mainGraphics';
import { TILES_PER_READ } from '../gpu/packedTiles';
import { PIXELS, SAMPLING } from '../gpu/pixelFormats';
import { disposing } from '../gpu/skiaObjects';
import { compileStrokeShaders, strokeTask } from '../gpu/strokeTask';
import { blankMask, tileArea } from '../mask';
import { createMaskCache } from '../maskCache';
import { createSplashPainter } from './splashPainter';

const MASK_BYTES = 16_000_000;

// One frame of the photo at the screen's resolution, with its recent masks. The finger paints on
// previews alone, so it costs the same whatever the photo's size. A mask painted here stands in
// until the exact one arrives from the full-size photo.
export function createPreview({ role, frame, imageSize }, pixels) {
    const image = graphics.makeImage(pixels, imageSize, PIXELS.rgba);
    const photo = { shader: graphics.sample(image, SAMPLING.nearest), rect: boundsOf(frame) };
    const painter = createSplashPainter(image, frame, SAMPLING.linear);
    const masks = createMaskCache(MASK_BYTES);
    const exactMasks = new WeakSet();
    let latest = blankMask(frame);
    let live = null;

    const isExactAt = (state) => exactMasks.has(masks.get(state));

    function paint(stroke, sources) {
        const shared = { photoUnder: () => photo, tilesPerStep: TILES_PER_READ };
        const task = strokeTask(graphics, stroke, { ...shared, ...sources });
        while (task.advance() < 1);
        return task.finish();
    }

    // Paints only the points that are new since the last call, unless the mask under them changed.
    function withStroke(before, stroke) {
        if (live?.before !== before || live.stroke !== stroke) {
            live = { stroke, frame, before, soFar: before, firstPoint: 0 };
        }
        live = { ...live, soFar: paint(stroke, live), firstPoint: stroke.points.length };
        return live.soFar;
    }

    // `placement` is where the whole photo lies on the screen.
    function toScreen({ x, y, width, height }, placement) {
        const scale = placement.scale / frame.scale;
        return {
            x: placement.x + (frame.x + x) * scale,
            y: placement.y + (frame.y + y) * scale,
            width: width * scale,
            height: height * scale,
        };
    }

    function drawInto(rect, canvas, splash, mask) {
        canvas.save();
        canvas.translate(rect.x, rect.y);
        canvas.scale(rect.width / frame.width, rect.height / frame.height);
        splash.draw(canvas, mask);
        canvas.restore();
    }

    return {
        role,
        frame,
        fits: (wanted) => wanted.role === role && isEqual(wanted.frame, frame),
        maskAt: masks.get,
        isExactAt,
        exactStates: () => masks.states().filter(isExactAt),
        putExact(state, mask, cursor) {
            exactMasks.add(mask);
            masks.put(state, mask, cursor);
        },
        put: (state, mask) => masks.put(state, mask, state.position),
        withStroke,
        // The state's mask or, until that is known, the one shown last.
        maskToShow(state) {
            latest = masks.get(state) ?? latest;
            return latest;
        },
        warmUp: () => compileStrokeShaders(graphics, frame.scale, photo.shader),

        // The part of the screen in which two masks differ, or null.
        changedArea(mask, earlier, placement) {
            const areas = mask.tiles.flatMap((tile, index) =>
                tile === earlier.tiles[index] ? [] : [tileArea(frame, index)],
            );
            return areas.length > 0 ? inflate(toScreen(areas.reduce(unite), placement), 1) : null;
        },
        draw: (canvas, mask, placement) =>
            drawInto(toScreen(boundsOf(frame), placement), canvas, painter, mask),
        drawReduced: (canvas, mask, size) =>
            disposing((own) => {
                const reducing = own(createSplashPainter(image, frame, SAMPLING.reducing));
                drawInto(boundsOf(size), canvas, reducing, mask);
            }),
        dispose: () => [painter, photo.shader, image].forEach((each) => each.dispose()),
    };
}
