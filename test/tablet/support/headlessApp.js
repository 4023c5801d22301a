// The app below its screens: drafts, the session and the darkroom, on the tablet's modules.
import fs from 'node:fs';
import { maskLevels } from '../../support/pictures';
import { tablet } from '../doubles/tablet';

export const draftFiles = (id) => fs.readdirSync(tablet.documents('drafts', id)).sort();
export const draftFile = (id, start) =>
    tablet.documents(
        'drafts',
        id,
        draftFiles(id).find((name) => name.startsWith(start)),
    );

export function until(store, isReached) {
    return new Promise((resolve) => {
        const check = () => isReached(store.get()) && resolve(stop());
        const stop = store.subscribe(check);
        check();
    });
}

function editorFor(draft, darkroom, faults, hasFailed) {
    const { session } = draft;
    const { touches } = session.canvas;
    // A layout point is an image pixel, and the screen has half the photo's resolution.
    session.canvas.attach({
        size: { ...session.photo, ratio: 0.5 },
        requestDraw() {},
        showGuides() {},
    });
    session.setCamera({ capture: async () => new Uint8Array(100) });
    const settled = () => Promise.race([hasFailed, until(session.store, ({ isBusy }) => !isBusy)]);

    return {
        ...draft,
        faults,
        settled,
        paint({ mode, brush, points }) {
            const [first, ...rest] = points.map(({ x, y }) => [{ id: 0, x, y }]);
            session.setMode(mode);
            session.setBrush(brush);
            touches.down(first, 0);
            rest.forEach((touch, i) => touches.move(touch, (i + 1) * 8));
            touches.up(rest.at(-1) ?? first, points.length * 8);
        },
        step(offset) {
            for (let i = 0; i < Math.abs(offset); i++) (offset < 0 ? session.undo : session.redo)();
        },
        position() {
            const { cursor, strokeCount } = session.store.get();
            return { cursor, strokeCount };
        },
        async mask() {
            await settled();
            return maskLevels(await darkroom.encodeMask(session.store.get().cursor));
        },
        async leave() {
            await session.storeThumbnail();
            await draft.close();
        },
    };
}

// Kills the running app, if any, and starts a new one.
export function startApp() {
    tablet.restart();
    jest.resetModules();
    const { createDraft } = require('../../../src/drafts/import/createDraft');
    const { openDraft } = require('../../../src/drafts/openDraft');
    const { darkroom } = require('../../../src/device/pixelEngine').default;

    return {
        darkroom,
        list: require('../../../src/drafts/listDrafts').listDrafts,
        remove: require('../../../src/drafts/deleteDraft').deleteDraft,
        importPhoto: (bytes, name = 'photo.jpg') =>
            createDraft('library', { uri: tablet.copyToCache('ImagePicker', bytes), name }),
        async open(id) {
            const faults = [];
            let fail;
            const hasFailed = new Promise((_, reject) => (fail = reject));
            const draft = await openDraft(id, (fault, canGoOn) =>
                canGoOn ? faults.push(fault) : fail(fault),
            );
            return editorFor(draft, darkroom, faults, hasFailed);
        },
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
