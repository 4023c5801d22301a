'worklet';
import { boundsOf, unpackPoints } from '../geometry';
import { createGraphics } from '../gpu/graphics';
import { strokeTask, WARM_UP_STROKES } from '../gpu/strokeTask';
import { blankMask, withTiles } from '../mask';
import { createMaskCache } from '../maskCache';
import { surveyPhoto } from '../smart/survey';
import { chooseTarget } from '../smart/target';
import { toSrgbJpeg } from './convert';
import { decodeAlike, decodesWhole } from './decodeWhole';
import { decodeTiles, encodeMask, encodeSnapshot } from './maskFile';
import { outputTask } from './output';
import { blockAt, decodePhoto, disposePhoto } from './photo';
import { reduceMaskTask, reducePhotoTask } from './reduce';
import { createTasks } from './tasks';
import { createTileOrigins } from './tileOrigins';

// At 20 MP, room for the strokes on both sides of a snapshot, which a held Undo needs.
const MASK_BYTES = 96_000_000;
const TILES_PER_STEP = 8;

// All that a background thread can be asked to do. It holds the open photo and its recent masks
// at full size, and nothing that cannot be made again. A state is { position, key }: see
// history.js.
export function createJobs(Skia, raster) {
    const graphics = createGraphics(Skia, raster);
    const origins = createTileOrigins();
    let open = null;

    function closePhoto() {
        if (open) disposePhoto(open.photo);
        open = null;
    }

    function survey() {
        open.survey ??= surveyPhoto(open.photo);
        return open.survey;
    }

    const targetAt = (point, brush) => chooseTarget(open.photo, survey, point, brush);

    function applying(stroke, before) {
        const { photo } = open;
        // A finger can lift before its target is known. The first point then gives the same one.
        const lacksTarget = stroke.mode === 'smart' && !stroke.targetLab;
        const target = lacksTarget ? targetAt(stroke.points[0], stroke.brush) : null;
        const sources = {
            frame: { ...boundsOf(photo), scale: 1 },
            firstPoint: 0,
            before,
            soFar: before,
            photoUnder: (rect) => blockAt(photo, rect),
            tilesPerStep: TILES_PER_STEP,
        };
        return strokeTask(graphics, { ...stroke, ...target }, sources);
    }

    // Answers with the states still held, since keeping one mask can evict others.
    function keepMask(state, mask, cursor) {
        origins.note(mask.tiles, state.position);
        open.masks.put(state, mask, cursor);
        return open.masks.states();
    }

    const TASKS = {
        stroke: (stroke, before) =>
            applying({ ...stroke, points: unpackPoints(stroke.points) }, open.masks.get(before)),
        reducePhoto: (frame, size) => reducePhotoTask(graphics, open.photo, frame, size),
        // The changes since another state, or since a blank mask if that is null.
        reduceMask(frame, state, since) {
            const earlier = since ? open.masks.get(since) : blankMask(open.photo);
            return reduceMaskTask(graphics, open.masks.get(state), earlier, frame);
        },
        output: (state, size) => outputTask(graphics, open.photo, open.masks.get(state), size),
    };

    return {
        convert: (file, orientation) => toSrgbJpeg(Skia, file, orientation),
        decodesWhole: (file) => decodesWhole(Skia, file),
        decodeAlike: (file, other) => decodeAlike(Skia, file, other),
        encodeMask: (mask) => encodeMask(graphics, mask),
        encodeSnapshot: (changes) => encodeSnapshot(graphics, changes),
        decodeTiles: (file, size, indexes) => decodeTiles(raster, file, size, indexes),

        // Gives its size, or null. An import leaves its photo open for the Editor that follows.
        openPhoto(id, file) {
            if (open?.id !== id) {
                closePhoto();
                const photo = decodePhoto(graphics, file);
                if (!photo) return null;
                open = { id, photo, masks: createMaskCache(MASK_BYTES), tasks: createTasks() };
            }
            return { width: open.photo.width, height: open.photo.height };
        },
        closePhoto,
        warmUp() {
            WARM_UP_STROKES.forEach((stroke) => applying(stroke, blankMask(open.photo)).advance());
            survey();
        },
        chooseTarget: targetAt,

        keepMask,
        readMask: (state) => open.masks.get(state),
        changedIndexes: (state, since) => origins.indexesAfter(open.masks.get(state), since),
        changedTiles(state, since) {
            const mask = open.masks.get(state);
            return origins
                .indexesAfter(mask, since)
                .map((index) => ({ index, tile: mask.tiles[index] }));
        },
        // Lays the `changes` read from each position's file over a held mask, or a blank one.
        keepLoaded(state, base, loaded, cursor) {
            let mask = base ? open.masks.get(base) : blankMask(open.photo);
            loaded.forEach(({ position, changes }) => {
                mask = withTiles(mask, changes);
                origins.note(mask.tiles, position);
            });
            return keepMask(state, mask, cursor);
        },
        repeatMask: (state, before, cursor) => keepMask(state, open.masks.get(before), cursor),
        keepStroke: (state, cursor) => keepMask(state, open.tasks.finish('stroke'), cursor),

        begin: (kind, args) => open.tasks.begin(kind, TASKS[kind](...args)),
        advance: (kind) => open.tasks.advance(kind),
        finish: (kind) => open.tasks.finish(kind),
    };
}
