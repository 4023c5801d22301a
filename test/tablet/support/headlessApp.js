// The app below its screens: drafts, the session and its threads, on the tablet's modules.
import fs from 'node:fs';
import { boundsOf } from '../../../src/painting/geometry';
import { until } from '../../../src/utilities/store';
import { decode } from '../../support/pictures';
import { tablet } from '../doubles/tablet';

export const draftFiles = (id) => fs.readdirSync(tablet.documents('drafts', id)).sort();
export const draftFile = (id, start) =>
    tablet.documents(
        'drafts',
        id,
        draftFiles(id).find((name) => name.startsWith(start)),
    );

export { until };

const sessions = [];

// A killed app's timers go with it.
function killApp() {
    tablet.kill();
    sessions.splice(0).forEach((session) => session.close());
}

afterAll(killApp);

function editorFor(draft, { onPhotoThread }) {
    const { session } = draft;
    sessions.push(session);
    const { touches } = session.input;
    const faults = [];
    const { encodeDrawing } = require('./drawings');
    let nextFrame = null;
    let shown = null;
    // A layout point is an image pixel, and the screen has half the photo's resolution.
    session.attach({
        size: { width: session.photo.width, height: session.photo.height, ratio: 0.5 },
        requestDraw: (next) => (nextFrame = next),
        showGuides() {},
    });
    session.picture.subscribe(() => {
        if (session.picture.get().fault) faults.push(session.picture.get().fault);
    });

    async function settled() {
        await until(session.picture, ({ isBusy, fault }) => !isBusy || fault);
        if (session.picture.get().fault) throw session.picture.get().fault;
    }

    // Leaves the finger down, and gives the function that lifts it.
    function trace({ mode, brush, points }) {
        const [first, ...rest] = points.map(({ x, y }) => [{ id: 0, x, y }]);
        session.setMode(mode);
        session.setBrush({ autoTolerance: false, allShades: false, ...brush });
        touches.down(first, 0);
        rest.forEach((touch, i) => touches.move(touch, (i + 1) * 8));
        return () => touches.up(rest.at(-1) ?? first, points.length * 8);
    }

    return {
        ...draft,
        faults,
        settled,
        trace,
        paint: (stroke) => trace(stroke)(),
        step(offset) {
            for (let i = 0; i < Math.abs(offset); i++) (offset < 0 ? session.undo : session.redo)();
        },
        position: session.history.get,
        // Draws a frame, as PictureView does, and gives what the screen then shows.
        async screen() {
            const frame = nextFrame();
            if (frame) shown = encodeDrawing(frame.drawing, session.photo);
            return decode(Buffer.from(shown));
        },
        async mask() {
            await settled();
            return onPhotoThread('readMask', session.history.current(), boundsOf(session.photo));
        },
        leave: draft.close,
    };
}

// Kills the running app, if any, and starts a new one.
export function startApp() {
    killApp();
    tablet.restart();
    jest.resetModules();
    const { AppState } = require('react-native');
    require('../../../src/device/ViewCamera').captureDrawing = require('./drawings').captureDrawing;
    const { createDraft } = require('../../../src/drafts/import/createDraft');
    const { openDraft } = require('../../../src/drafts/openDraft');
    const threads = require('../../../src/painting/threads/threads');

    return {
        list: require('../../../src/drafts/listDrafts').listDrafts,
        remove: require('../../../src/drafts/deleteDraft').deleteDraft,
        importPhoto: (bytes, name = 'photo.jpg') =>
            createDraft('library', { uri: tablet.copyToCache('ImagePicker', bytes), name }),
        setAppState(state) {
            AppState.currentState = state;
            AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
        },
        open: async (id) => editorFor(await openDraft(id), threads),
    };
}

// A closed draft with these strokes in it. Gives its id and its mask.
export async function paintedDraft(jpeg, strokes) {
    const app = startApp();
    const id = await app.importPhoto(jpeg);
    const editor = await app.open(id);
    await editor.settled();
    strokes.forEach(editor.paint);
    const mask = await editor.mask();
    await editor.leave();
    return { id, mask };
}

// Restarts, and opens a draft as far as its picture.
export async function reopen(id) {
    const editor = await startApp().open(id);
    await editor.settled();
    return editor;
}
