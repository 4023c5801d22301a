import { Mutex } from 'async-mutex';

// Writes the draft's caches: its thumbnail, its mask and any snapshot that is due.
// They can all be rebuilt from the strokes, so one that fails is left for the next time.
export function createCacheKeeper({ journal, replay, display }) {
    const cameraTurn = new Mutex();
    let camera = null;
    let isThumbnailStale = true;

    async function captureThumbnail(cursor) {
        if (!camera || !isThumbnailStale || !display.canShowWhole(cursor)) return;
        isThumbnailStale = false;
        const jpeg = await camera.capture(display.drawWhole).catch(() => null);
        if (!jpeg || !(await journal.keepThumbnail(cursor, jpeg))) isThumbnailStale = true;
    }

    async function storeMasks(cursor, checkpoint) {
        if (!replay.holds(cursor)) return;
        await replay.storeMask(cursor);
        checkpoint();
        await replay.storeSnapshot();
    }

    return {
        // In turn, so that leaving also waits for a capture that has already begun.
        storeThumbnail: (cursor) => cameraTurn.runExclusive(() => captureThumbnail(cursor)),
        storeMasks,
        // Its `capture(draw)` photographs what `draw(canvas, size)` draws, and gives a JPEG.
        setCamera(handle) {
            camera = handle;
        },
        noteEdit() {
            isThumbnailStale = true;
        },
    };
}
