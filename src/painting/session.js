import { createStore } from '../utilities/store';
import exportPicture from './exportPicture';
import { createHistory } from './history';
import { createInput } from './input/input';
import { thumbnailSize } from './outputSize';
import { createPicture } from './picture/picture';
import { createViewport } from './viewport';

function createTools(journal) {
    const { get, set, subscribe } = createStore({ mode: 'smart', brush: journal.opened.brush });

    function setBrush(changes) {
        set({ brush: { ...get().brush, ...changes } });
        journal.setBrush(get().brush);
    }

    return {
        get,
        subscribe,
        setBrush,
        setMode: (mode) => set({ mode }),
        showAutoTolerance: (tolerance) => get().brush.autoTolerance && setBrush({ tolerance }),
    };
}

// One photo being edited, { id, width, height }. The input writes the history. The picture is
// given only its reader and the journal's caches, so nothing that it does can cost a stroke.
export function createSession(photo, journal) {
    const history = createHistory(journal);
    const tools = createTools(journal);
    const viewport = createViewport(photo);
    const picture = createPicture({
        photo: { ...photo, read: journal.readPhoto },
        history: history.reader,
        caches: journal.caches,
        viewport,
    });
    const input = createInput({ photo, history, tools, viewport, picture });

    function step(offset) {
        if (input.isPainting()) input.touches.interrupt();
        history.step(offset);
    }

    function detach() {
        picture.drawWith(null);
        input.detach();
    }

    return {
        photo,
        input,
        tools,
        history: history.reader,
        picture: picture.status,
        progress: picture.progress,
        undo: () => step(-1),
        redo: () => step(1),
        setMode: tools.setMode,
        setBrush: tools.setBrush,
        showOriginal: picture.showOriginal,
        reportScreenFault: picture.reportScreenFault,
        paint: input.paint,
        resetView: input.resetView,
        startExport() {
            input.touches.interrupt();
            return exportPicture({ photo, history: history.reader, picture });
        },

        // Call it again whenever the size changes. Gives the function that detaches the screen.
        attach({ size, requestDraw, showGuides }) {
            viewport.setScreen(size);
            picture.drawWith(requestDraw);
            input.attach(showGuides);
            return detach;
        },
        // For when the user leaves, or the app may be killed. Resolves once they are stored.
        storeCaches() {
            input.touches.interrupt();
            if (!viewport.screen()) viewport.setScreen({ ...thumbnailSize(photo), ratio: 1 });
            return picture.storeCaches();
        },
        // For when the user is back, or asks to try again after a fault.
        catchUp: () => picture.setActivity('pausing'),
        close() {
            detach();
            picture.close();
        },
    };
}
