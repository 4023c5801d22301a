'worklet';
import { createGraphics } from '../gpu/graphics';
import { blankMask } from '../mask';
import { createMaskShelf } from '../maskShelf';
import { toSrgbJpeg } from './convert';
import { decodeMask, encodeMask } from './maskFile';
import { outputTask } from './output';
import { decodePhoto } from './photo';
import { previewMaskChanges, previewPhoto } from './preview';
import { strokeTask, targetColor } from './strokeTask';

const HISTORY_BYTES = 56_000_000;

// Everything at full size lives here, on the background thread: the open photo and its masks.
// Long work is a task that the caller runs a step at a time, so that it can give way to the
// finger and report progress. A step can be run again without harm.
export function createDarkroom(Skia, raster) {
    const graphics = createGraphics(Skia, raster);
    let photo = null;
    let photoId = null;
    let shelf = null;
    let tasks = {};

    function closePhoto() {
        photo?.blocks.forEach(({ image }) => image.dispose());
        photo = null;
        shelf = null;
        tasks = {};
    }

    function begin(name, task) {
        tasks[name] = task;
        return task.steps.length;
    }

    function finish(name) {
        const task = tasks[name];
        tasks[name] = null;
        return task.finish();
    }

    // Answers with the positions still held, since shelving one mask can evict others.
    function shelve(position, mask, cursor) {
        if (mask) shelf.put(position, mask, cursor);
        return shelf.positions();
    }

    return {
        convert: (file, isBareAdobeRgb) => toSrgbJpeg(graphics, raster, file, isBareAdobeRgb),

        // Gives its size, or null. An import leaves its photo open for the Editor that follows.
        openPhoto(id, file) {
            if (!photo || photoId !== id) {
                closePhoto();
                photo = decodePhoto(graphics, raster, file);
                photoId = id;
                shelf = createMaskShelf(HISTORY_BYTES);
            }
            return photo && { width: photo.width, height: photo.height };
        },
        closePhoto,
        targetColor: (point) => targetColor(photo, point),

        loadMask(position, file, cursor) {
            const blank = blankMask(photo);
            return shelve(
                position,
                file ? decodeMask(raster, file, shelf.get(cursor) ?? blank) : blank,
                cursor,
            );
        },
        encodeMask: (position) => encodeMask(graphics, shelf.get(position)),
        forgetAfter: (position) => shelf.forgetAfter(position),

        beginStroke: (stroke) =>
            begin('stroke', strokeTask(graphics, photo, shelf.get(stroke.seq - 1), stroke)),
        finishStroke: (position, cursor) => shelve(position, finish('stroke'), cursor),
        beginOutput: (position, size) =>
            begin('output', outputTask(graphics, photo, shelf.get(position), size)),
        finishOutput: () => finish('output'),
        runStep: (name, step) => tasks[name].steps[step](),

        previewPhoto: (frame) => previewPhoto(graphics, photo, frame),
        // Changes since the mask at position `since`, or since a blank one if that is null.
        previewMask(frame, position, since) {
            const earlier = since === null ? blankMask(photo) : shelf.get(since);
            return previewMaskChanges(graphics, shelf.get(position), earlier, frame);
        },
    };
}
