import { thumbnailSize } from '../outputSize';
import captureThumbnail from './captureThumbnail';
import { createLookAhead } from './lookAhead';
import { openOnPhotoThread } from './photoThread';
import { createPreviewUpdates } from './previewUpdates';
import { createReplay } from './replay';
import { createStoredMasks } from './storedMasks';

// Past this, full-size work goes on under the finger, or a kill would leave a long replay.
const MOST_STROKES_BEHIND = 4;

// The work that goes on during each activity of the user's.
const WORK = {
    zooming: {},
    painting: { catchesUpIfNeeded: true },
    exporting: { catchesUp: true },
    pausing: { catchesUp: true, looksAhead: true },
    resting: { catchesUp: true, looksAhead: true, storesCaches: true },
    leaving: { catchesUp: true, storesCaches: true },
};

// Brings the full-size masks, the previews and the stored caches up to the history. Each step is
// chosen from how things stand at that moment, so nothing ever needs cancelling. After a fault it
// is stopped, and another takes its place.
export function createUpdater({ photo, history, caches, display }, { delayMs, onStep, onFault }) {
    const photoThread = openOnPhotoThread(photo, delayMs);
    const replay = createReplay({ photo, photoThread, history, caches });
    const previews = createPreviewUpdates({ photoThread, replay, history, display });
    const storedMasks = createStoredMasks({ photo, photoThread, replay, history, caches });
    const lookAhead = createLookAhead(history, replay);
    const running = new Set();
    let untried = new Set();

    function nextMaskStep(state, work) {
        // Or the masks could be evicted before they are stored.
        if (storedMasks.snapshotsDue().length > 1) return null;
        if (!replay.holds(state)) return work.catchesUp && replay.stepToward(state);
        const next = work.looksAhead && lookAhead.nextMask();
        return next && replay.stepToward(next);
    }

    function nextPreviewStep(state, work) {
        if (!display.showsExactly(state)) return work.catchesUp && previews.stepToShow(state);
        const next = work.looksAhead && lookAhead.nextPreview(display.showsExactly);
        return previews.stepToWarmUp() || (next && previews.stepToShow(next));
    }

    function nextMaskFile(state, work) {
        const [snapshot] = storedMasks.snapshotsDue();
        if (snapshot) return storedMasks.storeSnapshot(snapshot);
        const isDue = work.storesCaches && replay.holds(state) && untried.delete('mask');
        return isDue && storedMasks.storeMask(state);
    }

    async function storeThumbnail(state) {
        if (await caches.hasThumbnail(state.position)) return;
        const overview = display.overview();
        const mask = overview.maskAt(state);
        const draw = (canvas, size) => overview.drawReduced(canvas, mask, size);
        const jpeg = mask && (await captureThumbnail(draw, thumbnailSize(photo)));
        if (jpeg && history.includes(state)) await caches.keepThumbnail(state.position, jpeg);
    }

    function nextThumbnail(state, work) {
        const isDue = work.storesCaches && display.overview()?.maskAt(state);
        return isDue && untried.delete('thumbnail') && storeThumbnail(state);
    }

    // One step of each kind runs at a time. `nextStep` starts it, if there is any to take.
    function start(nextStep, state, work, onError) {
        const step = !running.has(nextStep) && nextStep(state, work);
        if (!step) return;
        running.add(nextStep);
        step.catch(onError).then(() => {
            running.delete(nextStep);
            onStep();
        });
    }

    function workDuring(activity, state) {
        const { catchesUp, catchesUpIfNeeded, looksAhead, storesCaches } = WORK[activity];
        const isNeeded = () =>
            !display.shows(state) || replay.distanceTo(state) > MOST_STROKES_BEHIND;
        return {
            catchesUp: catchesUp || (catchesUpIfNeeded && isNeeded()),
            looksAhead: looksAhead && replay.holds(state) && display.showsExactly(state),
            storesCaches,
        };
    }

    // Looking ahead and storing are tried once for each thing that the user does.
    function renew() {
        lookAhead.plan();
        untried = new Set(['mask', 'thumbnail']);
    }

    renew();
    photoThread.opened.catch(onFault);

    return {
        photoThread,
        holds: replay.holds,
        distanceTo: replay.distanceTo,
        isOutpaced: lookAhead.isOutpaced,
        isIdle: () => running.size === 0,
        renew,
        startSteps(activity) {
            const state = history.current();
            const work = workDuring(activity, state);
            [nextMaskStep, nextPreviewStep].forEach((next) => start(next, state, work, onFault));
            // A cache that cannot be written must not stand in the way of painting.
            [nextThumbnail, nextMaskFile].forEach((next) => start(next, state, work, () => {}));
        },
        stop() {
            previews.stop();
            photoThread.close();
        },
    };
}
