import attempt from 'lodash/attempt';
import debounce from 'lodash/debounce';
import { createStore, until } from '../../utilities/store';
import { createDisplay } from './display';
import { createUpdater } from './updater';

// Longer than the pause before a held Undo repeats.
const REST_MS = 600;
// A browser takes a moment to restart its GPU process.
const RETRY_DELAYS_MS = [0, 300, 1500];

// The picture follows the history, which it can only read. All that it holds is made again after
// a fault, and the user hears of one only if that keeps failing.
export function createPicture({ photo, history, viewport, caches }) {
    const status = createStore({ isBusy: true, isOutpaced: false, hasPicture: false, fault: null });
    // Apart from the status, since it changes with every step.
    const progress = createStore({ strokesBehind: 0, hasMask: false, isIdle: false, fault: null });
    const display = createDisplay(photo, viewport);
    const shown = { stroke: null, showsOriginal: false };
    let requestDraw = null;
    let activity = 'resting';
    let failures = 0;
    let fault = null;
    let screenFault = null;
    let isClosed = false;
    let updater = startUpdater(0);

    const restSoon = debounce(() => setActivity('resting'), REST_MS);

    function startUpdater(delayMs) {
        const events = { delayMs, onStep: update, onFault: (error) => rebuild(started, error) };
        const started = createUpdater({ photo, history, caches, display }, events);
        return started;
    }

    function stop(reason) {
        updater?.stop();
        updater = null;
        fault = reason;
    }

    function restart(delayMs) {
        fault = null;
        updater = startUpdater(delayMs);
    }

    function rebuild(failed, error) {
        if (!updater || failed !== updater) return;
        // Or a programming error would pass for a slow opening.
        console.warn('The picture is being rebuilt.', error);
        stop(error);
        const delayMs = RETRY_DELAYS_MS[failures++];
        if (delayMs !== undefined) restart(delayMs);
        update();
    }

    function nextFrame() {
        try {
            return display.nextFrame({ ...shown, state: history.current() });
        } catch (error) {
            display.clear();
            rebuild(updater, error);
            return null;
        }
    }

    function update() {
        const state = history.current();
        const hasScreen = viewport.screen() !== null;
        if (hasScreen) {
            display.dropUnwanted();
            updater?.startSteps(activity);
            requestDraw?.(nextFrame);
        }
        const hasMask = Boolean(updater?.holds(state));
        const isBusy = !hasScreen || !display.showsExactly(state) || (!hasMask && !fault);
        const isWaiting = hasScreen && updater && activity !== 'zooming' && !display.shows(state);
        const strokesBehind = isWaiting ? updater.distanceTo(state) : 0;
        status.set({
            isBusy,
            isOutpaced: Boolean(updater?.isOutpaced()),
            hasPicture: display.hasPicture(),
            fault: screenFault ?? (isBusy && !isClosed ? fault : null),
        });
        progress.set({ strokesBehind, hasMask, isIdle: Boolean(updater?.isIdle()), fault });
    }

    // Whatever the user does next, a picture that had given up tries again.
    function setActivity(next) {
        if (isClosed) return;
        if (next !== 'resting') {
            failures = 0;
            screenFault = null;
            if (!updater) restart(0);
            updater.renew();
        }
        activity = next;
        if (next === 'pausing') restSoon();
        else restSoon.cancel();
        update();
    }

    // Runs `work(photoThread)` once `isReady`, and again if the picture is rebuilt under it.
    async function withPhotoThread(isReady, work) {
        await until(progress, (now) => now.fault || isReady(now));
        if (!updater) throw fault;
        const used = updater;
        return work(used.photoThread).catch((error) => {
            rebuild(used, error);
            return withPhotoThread(isReady, work);
        });
    }

    function show(changes) {
        Object.assign(shown, changes);
        requestDraw?.(nextFrame);
    }

    async function standInWithThumbnail() {
        const jpeg = await caches.readThumbnail(history.get().cursor);
        if (!jpeg || isClosed) return;
        display.standIn(jpeg);
        update();
    }

    const unsubscribe = history.subscribe(() => setActivity('pausing'));
    standInWithThumbnail().catch(() => {});

    return {
        status,
        progress,
        // One of the activities in updater.js.
        setActivity,
        // `request(nextFrame)` is called whenever the screen should be drawn again.
        drawWith(request) {
            requestDraw = request;
        },
        // The view tries again by itself, and reports again if that fails.
        reportScreenFault(error) {
            screenFault = error;
            update();
        },
        showOriginal: (showsOriginal) => show({ showsOriginal }),
        // The stroke under the finger, or null. Call it again when the stroke has grown.
        showStroke: (stroke) => show({ stroke }),
        // If either of these two fails, the stroke shows when its exact mask arrives.
        ignores: (stroke) => attempt(display.ignores, stroke, history.current()) === true,
        keepStroke(stroke, state) {
            attempt(display.keepStroke, stroke, history.stateAt(state.position - 1), state);
        },

        withPhoto: (work) => withPhotoThread(() => true, work),
        withCurrentMask: (work) => withPhotoThread(({ hasMask }) => hasMask, work),
        // Resolves once the caches show the current state, or cannot be made to.
        storeCaches() {
            setActivity('leaving');
            return until(progress, (now) => now.isIdle || now.fault);
        },
        close() {
            isClosed = true;
            unsubscribe();
            restSoon.cancel();
            stop(new Error('The photo is closed.'));
            display.clear();
            update();
        },
    };
}
