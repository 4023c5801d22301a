'worklet';
import { boundsOf, unpackPoints } from '../geometry';
import { createGraphics } from '../gpu/graphics';
import { dataOf } from '../gpu/skiaObjects';
import { compileStrokeShaders, strokeTask } from '../gpu/strokeTask';
import { blankMask, maskBytes, withTiles } from '../mask';
import { createMaskCache } from '../maskCache';
import { createSurvey } from '../smart/survey';
import { chooseTarget } from '../smart/target';
import { toSrgbJpeg } from './convert';
import { decodeAlike, decodesWhole } from './decodeWhole';
import { greyThumbnail } from './greyThumbnail';
import { outputTask } from './output';
import { blockAt, decodePhoto, disposePhoto } from './photo';
import { compileReducingShaders, reduceMaskTask, reducePhotoTask } from './reduce';
import { createTasks, emptyTask } from './tasks';
import { createTileOrigins } from './tileOrigins';

// At 20 MP, room for the two dozen masks that keep a held Undo going.
const MASK_BYTES = 72_000_000;
const TILES_PER_STEP = 8;

// All that the photo thread can be asked to do. It holds the open photo and its recent masks at
// full size, and nothing that cannot be made again. A state is { position, key }: see history.js.
export function createPhotoJobs(Skia) {
    const graphics = createGraphics(Skia);
    const origins = createTileOrigins();
    let open = null;

    function closePhoto() {
        if (open) disposePhoto(open.photo);
        open = null;
        graphics.freeTextures();
    }

    const targetAt = (point, brush) => chooseTarget(open.photo, open.survey.finish, point, brush);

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
            sharesUnchanged: true,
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
            const mask = open.masks.get(state);
            // Either may have been evicted by a job that was already on its way.
            return mask && earlier ? reduceMaskTask(graphics, mask, earlier, frame) : emptyTask();
        },
        output: (state, size) => outputTask(graphics, open.photo, open.masks.get(state), size),
    };

    return {
        convert: (file, orientation) => toSrgbJpeg(Skia, file, orientation),
        decodesWhole: (file) => decodesWhole(Skia, file),
        decodeAlike: (file, other) => decodeAlike(Skia, file, other),

        // Gives its size, or null. An import leaves its photo open for the Editor that follows.
        openPhoto(id, file) {
            const data = dataOf(Skia, file);
            if (open?.id === id) data.dispose();
            else {
                closePhoto();
                const photo = decodePhoto(graphics, data);
                if (!photo) return null;
                const masks = createMaskCache(MASK_BYTES);
                open = { id, photo, masks, survey: createSurvey(photo), tasks: createTasks() };
            }
            return { width: open.photo.width, height: open.photo.height };
        },
        closePhoto,
        greyThumbnail: (size) => greyThumbnail(Skia, open.photo, size),
        compileReducingShaders: () => compileReducingShaders(graphics),
        compileStrokeShaders: () => compileStrokeShaders(graphics, 1),
        surveySome: () => open.survey.advance(),
        chooseTarget: targetAt,

        keepMask,
        readMask: (state, area) => maskBytes(open.masks.get(state), area),
        readTiles: (state, indexes) =>
            indexes.map((index) => ({ index, tile: open.masks.get(state).tiles[index] })),
        changedIndexes: (state, since) => origins.indexesAfter(open.masks.get(state), since),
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
