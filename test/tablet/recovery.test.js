import fs from 'node:fs';
import { digest, flat, maskLevels, mottled } from '../support/pictures';
import { randomStrokes } from '../support/strokes';
import { tablet } from './doubles/tablet';
import {
    draftFile,
    draftFiles,
    paintedDraft,
    reopen,
    startApp,
    until,
} from './support/headlessApp';

const SIZE = { width: 64, height: 40 };
const strokes = randomStrokes('recovery', 45, SIZE, { largestBrush: 24 });
const wash = {
    ...strokes[0],
    mode: 'color',
    brush: { ...strokes[0].brush, sizePx: 40, opacity: 100 },
};
let jpeg;
let id;
let painted;

beforeEach(async () => {
    jpeg = await mottled(SIZE.width, SIZE.height, 'recovery');
    const draft = await paintedDraft(jpeg, strokes);
    id = draft.id;
    painted = digest(draft.mask);
});

const tear = (file) => fs.truncateSync(file, fs.statSync(file).size >> 1);
const conditions = async (app) => (await app.list()).map(({ condition }) => condition);

describe.each(['mask', 'snapshot'])('a %s', (kind) => {
    test.each([
        ['missing', fs.rmSync],
        ['torn', tear],
        [
            'of another size',
            async (file) => fs.writeFileSync(file, await flat(8, 8).png().toBuffer()),
        ],
        [
            'from another branch',
            async (file) => {
                fs.rmSync(file);
                fs.writeFileSync(
                    file.replace(/.{12}\.png$/, 'abandoned.png'),
                    await flat(64, 40).png().toBuffer(),
                );
            },
        ],
    ])('that is %s is rebuilt from the strokes', async (_, spoil) => {
        const file = draftFile(id, kind);
        const position = Number(/-\d+-(\d+)-[^/]*$/.exec(file.slice(file.lastIndexOf(kind)))[1]);
        const expected = digest(await maskLevels(fs.readFileSync(file)));
        await spoil(file);

        const editor = await reopen(id);
        editor.step(position - strokes.length);
        expect(digest(await editor.mask())).toBe(expected);
        await editor.leave();
        const rebuilt = draftFiles(id).filter((name) =>
            new RegExp(`^${kind}-\\d+-${position}-`).test(name),
        );
        expect(rebuilt).toHaveLength(1);
        expect(digest(await maskLevels(fs.readFileSync(draftFile(id, rebuilt[0]))))).toBe(expected);
    });
});

test('a torn thumbnail is replaced, and opening leaves the edit time alone', async () => {
    const [{ record }] = await startApp().list();
    const { size } = fs.statSync(draftFile(id, 'thumbnail'));
    tear(draftFile(id, 'thumbnail'));
    await (await reopen(id)).leave();
    const [{ record: reopened }] = await startApp().list();
    expect(fs.statSync(tablet.documents(reopened.thumbnailPath)).size).toBe(size);
    expect(reopened.updatedAt).toBe(record.updatedAt);
});

test.each([
    ['record', () => tablet.values.set(`draft:${id}`, '{"version":1,')],
    ['original', () => tear(draftFile(id, 'original'))],
])('a draft with a damaged %s says so, can be deleted, and hides no other', async (_, damage) => {
    const other = await paintedDraft(jpeg, []);
    damage();
    const app = startApp();
    expect((await app.list()).map((draft) => draft.id)).toEqual([other.id, id]);
    await expect(app.open(id)).rejects.toThrow('This draft is damaged');
    await app.remove(id);
    expect(await conditions(app)).toEqual(['sound']);
    expect([...tablet.values.keys()].join()).not.toContain(id);
    expect(fs.readdirSync(tablet.documents('drafts'))).toEqual([other.id]);
});

test('an Undo into a damaged page is reported and taken back', async () => {
    tablet.values.set(`strokes:${id}`, 'not JSON');
    const editor = await reopen(id);
    editor.step(-30);
    expect(digest(await editor.mask())).toBe(painted);
    expect(editor.faults.map(({ message }) => message)).toEqual(['This draft is damaged']);
    expect(editor.position().cursor).toBe(45);
});

test('a Redo into a damaged page is taken back too', async () => {
    const first = await reopen(id);
    first.step(-25);
    await first.leave();
    tablet.values.set(`strokes:${id}:1`, 'not JSON');
    const editor = await reopen(id);
    editor.step(1);
    await editor.settled();
    expect([editor.position().cursor, editor.faults.length]).toEqual([20, 1]);
});

test.each([null, '{"version":1,"ids":[]}', 'not JSON'])(
    'an index of %s is rebuilt',
    async (index) => {
        tablet.values.set('drafts', index);
        expect(await conditions(startApp())).toEqual(['sound']);
        expect(JSON.parse(tablet.values.get('drafts')).ids).toEqual([id]);
    },
);

test('after the store is wiped, a draft starts from its last mask and says so once', async () => {
    tablet.values.clear();
    const [{ record }] = await startApp().list();
    expect(record).toMatchObject({ id, title: 'photo', ...SIZE, strokeCount: 0 });

    let editor = await reopen(id);
    expect(editor.record.historyLost).toBe(true);
    expect(digest(await editor.mask())).toBe(painted);
    editor.paint(wash);
    const washed = digest(await editor.mask());
    await editor.leave();

    editor = await reopen(id);
    expect(editor.record.historyLost).toBe(false);
    editor.step(-1);
    expect(digest(await editor.mask())).toBe(painted);
    editor.step(1);
    await editor.leave();

    tablet.values.clear();
    expect(digest(await (await reopen(id)).mask())).toBe(washed);
    expect(washed).not.toBe(painted);
});

test.each([
    ['record', () => tablet.values.set(`draft:${id}`, '{"version":2}')],
    [
        'label, with the store wiped',
        () => {
            tablet.values.clear();
            fs.writeFileSync(draftFile(id, 'label'), '{"version":2}');
        },
    ],
])('a draft is left untouched if a newer format is named by its %s', async (_, renumber) => {
    renumber();
    const stored = () => [draftFiles(id), [...tablet.values].filter(([key]) => key.includes(id))];
    const before = stored();
    const app = startApp();
    expect(await conditions(app)).toEqual(['newer']);
    await expect(app.open(id)).rejects.toThrow('needs a newer Lonehue');
    expect(stored()).toEqual(before);
});

test('on a full disk the work is kept, and is stored by itself once there is room', async () => {
    const editor = await reopen(id);
    tablet.fillDisk();
    editor.step(-30);
    [wash, ...strokes.slice(0, 9)].forEach(editor.paint);
    const unsaved = digest(await editor.mask());
    expect(await editor.journal.flush()).toBe(false);

    tablet.makeRoom();
    await until(editor.journal.status, ({ failure }) => !failure);
    const reopened = await reopen(id);
    expect(reopened.position()).toEqual({ cursor: 25, strokeCount: 25 });
    expect(digest(await reopened.mask())).toBe(unsaved);
});

test('a draft left unsaved on a full disk, and reopened once there is room, survives a restart', async () => {
    const app = startApp();
    const editor = await app.open(id);
    await editor.settled();
    tablet.fillDisk();
    editor.paint(wash);
    await editor.leave();

    tablet.makeRoom();
    const reopened = await app.open(id);
    const shown = digest(await reopened.mask());
    await reopened.leave();
    expect(digest(await (await reopen(id)).mask())).toBe(shown);
});

test('listing drafts reads no strokes and no files', async () => {
    const app = startApp();
    tablet.reads = [];
    await app.list();
    expect(tablet.reads).toEqual([`draft:${id}`, 'drafts']);
});
