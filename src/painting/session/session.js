import debounce from 'lodash/debounce';
import { createStore } from '../../utilities/store';
import { outputSize } from '../outputSize';
import { createCacheKeeper } from './cacheKeeper';
import { createCanvasInput } from './canvasInput';
import { createDeveloper } from './developer';
import { createDisplay } from './display';
import { createReplay } from './replay';
import { createWorkLine } from './workLine';

// Longer than the pause before a held Undo repeats, which a mask being encoded would hold up.
const CACHE_DELAY_MS = 600;
const THUMBNAIL_WAIT_MS = 1500;

// One photo being edited. The history changes at once and the journal is told; the full-size
// pixels then catch up in the darkroom, which stands aside while the user is touching.
export function createSession({ graphics, darkroom, photo, journal, onFault }) {
    const store = createStore({
        ...journal.opened,
        mode: 'smart',
        isBusy: true,
        hasPicture: false,
    });
    const line = createWorkLine();
    const display = createDisplay(graphics, photo);
    const replay = createReplay(darkroom, { ...journal.caches, strokeAt: journal.strokeAt });
    const developer = createDeveloper({ graphics, darkroom, replay, display });
    const caches = createCacheKeeper({ journal: journal.caches, replay, display });
    const canvas = createCanvasInput(
        { photo, display, darkroom },
        { tools, record, pause, resume },
    );
    let lastShown = null;
    let isClosed = false;

    const cacheSoon = debounce(() => {
        const { cursor } = store.get();
        line.runUntilStopped(async (checkpoint) => {
            await caches.storeThumbnail(cursor);
            checkpoint();
            await caches.storeMasks(cursor, checkpoint);
        });
    }, CACHE_DELAY_MS);

    function tools() {
        const { mode, brush } = store.get();
        return { mode, brush };
    }

    function isBehind() {
        const { cursor } = store.get();
        const isSketch = (plate) => !plate.isExactAt(cursor);
        return (
            !display.hasCanvas() ||
            !replay.holds(cursor) ||
            Boolean(display.missingPlate()) ||
            display.plates().some(isSketch)
        );
    }

    function pause() {
        line.stop();
        cacheSoon.cancel();
        store.set({ isBusy: isBehind() });
    }

    function resume() {
        if (isClosed || !display.hasCanvas()) return;
        pause();
        const state = store.get();
        display.plates().forEach((plate) => plate.show(state.cursor));
        canvas.redraw();
        line.runUntilStopped(async (checkpoint) => {
            await developer.showCursor(state.cursor, checkpoint, canvas.redraw);
            lastShown = state.cursor;
            store.set({ isBusy: false, hasPicture: true });
            if (canvas.isPainting()) return;
            cacheSoon();
            // A fault met ahead of the user is reported if they get there.
            await developer.lookAhead(state, checkpoint).catch(() => {});
        }).catch(fallBack);
    }

    // A step that cannot be shown is taken back, or the draft would not open again.
    function fallBack(fault) {
        onFault(fault, lastShown !== null);
        if (lastShown !== null) moveCursor(Math.min(lastShown, store.get().strokeCount));
    }

    function record(strokeAt) {
        const { cursor, strokeCount } = store.get();
        journal.append(strokeAt(cursor + 1));
        if (cursor < strokeCount) {
            line.stop();
            line.run(replay.branchAt(cursor));
            display.plates().forEach((plate) => plate.forgetAfter(cursor));
        }
        caches.noteEdit();
        store.set({ cursor: cursor + 1, strokeCount: cursor + 1 });
        return cursor + 1;
    }

    function moveCursor(cursor) {
        const state = store.get();
        if (cursor === state.cursor || cursor < 0 || cursor > state.strokeCount) return;
        journal.moveCursor(cursor);
        caches.noteEdit();
        store.set({ cursor });
        resume();
    }

    function step(offset) {
        if (canvas.isPainting()) canvas.touches.interrupt();
        moveCursor(store.get().cursor + offset);
    }

    async function catchUpAndStore(checkpoint) {
        const { cursor } = store.get();
        if (replay.isWithinReach(cursor)) await replay.reach(cursor, cursor, checkpoint);
        await caches.storeMasks(cursor, checkpoint);
    }

    return {
        photo,
        canvas,
        store,
        undo: () => step(-1),
        redo: () => step(1),
        setMode: (mode) => store.set({ mode }),
        setBrush(changes) {
            store.set({ brush: { ...store.get().brush, ...changes } });
            journal.setBrush(store.get().brush);
        },
        setCamera: caches.setCamera,
        // After a deep Undo the picture gets a moment to arrive, but leaving never waits long.
        async storeThumbnail() {
            const { cursor } = store.get();
            if (!display.canShowWhole(cursor)) await line.waitForIdle(THUMBNAIL_WAIT_MS);
            await caches.storeThumbnail(cursor);
        },

        // The finished JPEG. `onProgress` is given fractions from 0 to 1.
        render(onProgress) {
            canvas.touches.interrupt();
            pause();
            const { cursor } = store.get();
            const rendering = line.run(async (checkpoint) => {
                await replay.reach(cursor, cursor, checkpoint);
                const stepCount = await darkroom.beginOutput(cursor, outputSize(photo));
                for (let done = 0; done < stepCount; done++) {
                    await darkroom.runStep('output', done);
                    onProgress((done + 1) / (stepCount + 1));
                }
                return darkroom.finishOutput();
            });
            resume();
            return rendering;
        },

        // The app is leaving the foreground and may be killed without further notice.
        suspend() {
            canvas.touches.interrupt();
            pause();
            line.runUntilStopped(catchUpAndStore).catch(() => {});
        },
        resume,

        async close() {
            canvas.detach();
            isClosed = true;
            pause();
            await line.run(catchUpAndStore).catch(() => {});
            display.dispose();
        },
    };
}
