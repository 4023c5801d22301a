import fs from 'node:fs';
import { digest, flat, mottled } from '../support/pictures';
import { randomStrokes } from '../support/strokes';
import { tablet } from './doubles/tablet';
import { changeValue, cutValue, flipBit, tear } from './support/damage';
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
let restore;

beforeEach(() => restore());

beforeAll(async () => {
    tablet.wipe();
    jpeg = await mottled(SIZE.width, SIZE.height, 'recovery');
    const draft = await paintedDraft(jpeg, strokes);
    id = draft.id;
    painted = digest(draft.mask);
    restore = tablet.backUp();
});

const lossOf = (editor) => editor.journal.status.get().loss?.message ?? null;
const conditions = async (app) => (await app.list()).map(({ condition }) => condition);

describe.each(['mask', 'snapshot'])('a %s', (kind) => {
    test.each([
        ['missing', fs.rmSync],
        ['torn', tear],
        ['wrong by one bit', flipBit],
        [
            'of another size',
            async (file) => fs.writeFileSync(file, await flat(8, 8).png().toBuffer()),
        ],
        [
            'from another branch',
            (file) => fs.renameSync(file, file.replace(/-\w{12}\./, '-abandoned.')),
        ],
    ])('that is %s is rebuilt from the strokes', async (_, spoil) => {
        const file = draftFile(id, kind);
        const position = Number(/-\d+-(\d+)-[^/]*$/.exec(file.slice(file.lastIndexOf(kind)))[1]);
        const contents = digest(fs.readFileSync(file));
        await spoil(file);
        const expected = digest((await paintedDraft(jpeg, strokes.slice(0, position))).mask);

        const editor = await reopen(id);
        editor.step(position - strokes.length);
        expect(digest(await editor.mask())).toBe(expected);
        await editor.leave();
        const rebuilt = draftFiles(id).filter((name) =>
            new RegExp(`^${kind}-\\d+-${position}-`).test(name),
        );
        expect(rebuilt).toEqual([expect.not.stringContaining('abandoned')]);
        expect(digest(fs.readFileSync(draftFile(id, rebuilt[0])))).toBe(contents);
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

function loseRecordAndIdentity() {
    tablet.values.delete(`draft:${id}`);
    fs.rmSync(draftFile(id, 'label'));
}

const tearRecordAndIdentity = () => (cutValue(`draft:${id}`), tear(draftFile(id, 'label')));
const BIT_OF_PNG_WIDTH = 19 * 8;

test.each([
    ['missing', 'whole', loseRecordAndIdentity, () => {}],
    ['missing', 'missing', loseRecordAndIdentity, fs.rmSync],
    ['missing', 'mis-sized', loseRecordAndIdentity, (mask) => flipBit(mask, BIT_OF_PNG_WIDTH)],
    ['torn', 'whole', tearRecordAndIdentity, () => {}],
    ['torn', 'empty', tearRecordAndIdentity, fs.truncateSync],
])('record and identity file %s, mask %s: every stroke is kept', async (_, __, lose, spoilMask) => {
    lose();
    spoilMask(draftFile(id, 'mask'));
    expect(await startApp().list()).toMatchObject([
        { record: { ...SIZE, title: 'Recovered draft' } },
    ]);
    const editor = await reopen(id);
    expect(editor.position()).toEqual({ cursor: 45, strokeCount: 45 });
    expect(digest(await editor.mask())).toBe(painted);
});

function spoilAllThatGivesTheSize() {
    tearRecordAndIdentity();
    fs.truncateSync(draftFile(id, 'original'));
}

test.each([
    ['record, identity file and original', spoilAllThatGivesTheSize],
    ['original', () => tear(draftFile(id, 'original'))],
])('a draft with a damaged %s says so, can be deleted, and hides no other', async (_, damage) => {
    const other = await paintedDraft(jpeg, []);
    damage();
    const app = startApp();
    expect((await app.list()).map((draft) => draft.id)).toEqual([other.id, id]);
    await expect(
        app.open(id).then((editor) => editor.settled().finally(editor.leave)),
    ).rejects.toThrow('This draft is damaged');
    await app.remove(id);
    expect(await conditions(app)).toEqual(['sound']);
    expect([...tablet.values.keys()].join()).not.toContain(id);
    expect(fs.readdirSync(tablet.documents('drafts'))).toEqual([other.id]);
});

test.each([
    ['removed', () => tablet.values.delete(`draft:${id}`)],
    ['cut short', () => cutValue(`draft:${id}`)],
])('a record that is %s is rebuilt, with every stroke and the cursor', async (_, damage) => {
    const first = await reopen(id);
    first.step(-3);
    const undone = digest(await first.mask());
    await first.leave();
    damage();
    expect(await conditions(startApp())).toEqual(['sound']);

    const editor = await reopen(id);
    expect(editor.position()).toEqual({ cursor: 42, strokeCount: 45 });
    expect([digest(await editor.mask()), lossOf(editor)]).toEqual([
        undone,
        'This draft was repaired',
    ]);
    editor.step(3);
    expect(digest(await editor.mask())).toBe(painted);
    editor.step(-38);
    expect(await editor.mask()).toEqual((await paintedDraft(jpeg, strokes.slice(0, 7))).mask);
});

test('without its last page a draft keeps its picture for good, and says so once', async () => {
    tablet.values.delete(`strokes:${id}:2`);
    let editor = await reopen(id);
    expect(digest(await editor.mask())).toBe(painted);
    expect(lossOf(editor)).toMatch('undo history was lost');
    expect(editor.journal.status.get().loss.advice).toMatch('5 of its strokes');
    editor.journal.acknowledgeLoss();
    editor.step(-8);
    const undone = await editor.mask();
    await editor.leave();

    editor = await reopen(id);
    editor.step(8);
    expect([digest(await editor.mask()), lossOf(editor)]).toEqual([painted, null]);
    expect(undone).toEqual((await paintedDraft(jpeg, strokes.slice(0, 37))).mask);
});

test('without its last page and its mask, a draft says that painting was lost', async () => {
    tablet.values.delete(`strokes:${id}:2`);
    fs.rmSync(draftFile(id, 'mask'));
    const editor = await reopen(id);
    expect(lossOf(editor)).toMatch('painting was lost');
    expect(await editor.mask()).toEqual((await paintedDraft(jpeg, strokes.slice(0, 40))).mask);
});

test('Undo passes through a missing page, and painting there is saved', async () => {
    tablet.values.delete(`strokes:${id}:1`);
    let editor = await reopen(id);
    editor.step(-15);
    await editor.settled();
    expect(lossOf(editor)).toMatch('undo history was lost');
    editor.paint(wash);
    expect(await editor.journal.flush()).toBe(true);

    editor = await reopen(id);
    expect([editor.position(), editor.faults]).toEqual([{ cursor: 31, strokeCount: 31 }, []]);
    const readable = [...strokes.slice(0, 20), wash];
    expect(await editor.mask()).toEqual((await paintedDraft(jpeg, readable)).mask);
});

test('a stroke of unknown mode paints nothing, and the mask that holds it is kept', async () => {
    const draft = await paintedDraft(jpeg, [wash, strokes[1], strokes[2]]);
    changeValue(`strokes:${draft.id}`, (page) => (page.strokes[0].mode = 'blur'));
    let editor = await reopen(draft.id);
    editor.step(-2);
    expect(Math.max(...(await editor.mask()))).toBe(0);
    expect(lossOf(editor)).toMatch('undo history was lost');
    editor.step(1);
    await editor.settled();
    await editor.leave();

    editor = await reopen(draft.id);
    editor.step(1);
    expect(await editor.mask()).toEqual(draft.mask);
    editor.paint(wash);
    await editor.leave();
    expect(tablet.values.get(`strokes:${draft.id}`)).toContain('"blur"');
});

test.each([null, '{"version":1,"ids":[]}', 'not JSON'])(
    'an index of %s is rebuilt',
    async (index) => {
        tablet.values.set('drafts', index);
        expect(await conditions(startApp())).toEqual(['sound']);
        expect(JSON.parse(tablet.values.get('drafts')).ids).toEqual([id]);
    },
);

test('each time the store is wiped, a draft comes back from its masks', async () => {
    tablet.values.clear();
    const [{ record }] = await startApp().list();
    expect(record).toMatchObject({ id, title: 'photo', ...SIZE });

    const editor = await reopen(id);
    expect(lossOf(editor)).toMatch('undo history was lost');
    expect(digest(await editor.mask())).toBe(painted);
    editor.paint(wash);
    const washed = digest(await editor.mask());
    await editor.leave();

    tablet.values.clear();
    const again = await reopen(id);
    expect(digest(await again.mask())).toBe(washed);
    again.step(-1);
    expect(digest(await again.mask())).toBe(painted);
    expect(washed).not.toBe(painted);
});

test('a recovered draft that then loses its mask says so, and keeps its last snapshot', async () => {
    tablet.values.clear();
    const first = await reopen(id);
    first.journal.acknowledgeLoss();
    await first.leave();
    fs.rmSync(draftFile(id, 'mask'));

    const editor = await reopen(id);
    expect(lossOf(editor)).toMatch('painting was lost');
    expect(await editor.mask()).toEqual((await paintedDraft(jpeg, strokes.slice(0, 40))).mask);
});

test.each([
    ['record', () => tablet.values.set(`draft:${id}`, '{"version":3}')],
    [
        'identity file, with the store wiped',
        () => {
            tablet.values.clear();
            fs.writeFileSync(draftFile(id, 'label'), '{"version":3}');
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
