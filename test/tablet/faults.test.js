import fs from 'node:fs';
import { digest, mottled } from '../support/pictures';
import { randomStrokes } from '../support/strokes';
import { tablet } from './doubles/tablet';
import { draftFiles, paintedDraft, reopen, startApp } from './support/headlessApp';

const SIZE = { width: 48, height: 16 };
const strokes = randomStrokes('faults', 22, SIZE, { largestBrush: 12 });
// Long enough for its points to be stored apart from its page.
const longStroke = {
    ...strokes[0],
    mode: 'color',
    points: Array.from({ length: 600 }, (_, i) => ({ x: i / 16, y: 8 })),
};
const tap = { ...longStroke, points: [{ x: 20, y: 8 }] };

const editing = (edit) => async (app, id, arm) => {
    const editor = await app.open(id);
    await editor.settled();
    await editor.journal.flush();
    arm();
    edit(editor);
    await editor.leave();
};

const OPERATIONS = {
    'an import': {
        painted: 0,
        run: (app, id, arm, jpeg) => (arm(), app.importPhoto(jpeg).then(app.list)),
    },
    'a stroke': { painted: 19, run: editing((editor) => editor.paint(longStroke)) },
    'an undo': { painted: 21, run: editing((editor) => editor.step(-1)) },
    'a branch across a snapshot': {
        painted: 22,
        undone: 3,
        run: editing((editor) => editor.paint(longStroke)),
    },
    'a branch that shrinks a page': {
        painted: 22,
        undone: 22,
        run: editing((editor) => editor.paint(tap)),
    },
    'a delete': { painted: 22, run: (app, id, arm) => (arm(), app.remove(id).then(app.list)) },
};

// All that a user can see of the drafts after a restart, and the shape of what is stored.
async function stateAfterRestart() {
    tablet.makeRoom();
    const app = startApp();
    const drafts = [];
    for (const { id } of await app.list()) {
        const editor = await app.open(id);
        const { cursor, strokeCount } = editor.position();
        const mask = digest(await editor.mask());
        editor.step(strokeCount - cursor);
        const redone = digest(await editor.mask());
        editor.step(cursor - strokeCount);
        await editor.leave();
        const files = draftFiles(id).map((name) => name.split('-')[0]);
        drafts.push({ cursor, strokeCount, mask, redone, files, faults: editor.faults });
    }
    return {
        drafts,
        keys: [...tablet.values.keys()].filter((key) => key.includes(':')).length,
        folders: fs.readdirSync(tablet.documents('drafts')).length,
    };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, { painted, undone = 0, run }) => {
    let restore;
    let perform;
    let before;
    let after;
    let writeCount;

    beforeAll(async () => {
        tablet.wipe();
        const jpeg = await mottled(SIZE.width, SIZE.height, 'faults');
        const { id } = await paintedDraft(jpeg, strokes.slice(0, painted));
        const editor = await reopen(id);
        editor.step(-undone);
        await editor.leave();
        restore = tablet.backUp();

        // Resolves to the number of writes begun, once the operation ends or the app is killed.
        perform = (fate, doomedWrite) =>
            new Promise((resolve) => {
                let writes = 0;
                const end = () => resolve(writes);
                const arm = () => {
                    tablet.fateOfWrite = () => {
                        if (writes++ !== doomedWrite) return 'done';
                        if (fate !== 'failed') end();
                        return fate;
                    };
                };
                restore();
                run(startApp(), id, arm, jpeg).then(end, end);
            });

        before = await stateAfterRestart();
        writeCount = await perform();
        after = await stateAfterRestart();
    });

    test.each(['killedBefore', 'killedDuring', 'failed'])(
        'with each write %s in turn, ends as before or after it',
        async (fate) => {
            expect(after).not.toEqual(before);
            for (let write = 0; write < writeCount; write++) {
                await perform(fate, write);
                expect([before, after]).toContainEqual(await stateAfterRestart());
            }
        },
    );
});
