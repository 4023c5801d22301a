// Each fixture was stored by the release that introduced its format. Never make one anew.
import fs from 'node:fs';
import { decode, maskLevels } from '../support/pictures';
import { replay } from '../support/plainEngine';
import { worstMaskError } from '../support/strokes';
import { tablet } from './doubles/tablet';
import { changeValue, storedValue, tear } from './support/damage';
import { draftFile, reopen, startApp } from './support/headlessApp';

function install(version) {
    const folder = `test/fixtures/draft-v${version}`;
    const readJson = (name) => JSON.parse(fs.readFileSync(`${folder}/${name}`, 'utf8'));
    fs.cpSync(`${folder}/documents`, tablet.documents(), { recursive: true });
    tablet.values = new Map(Object.entries(readJson('values.json')));
    return { id: fs.readdirSync(tablet.documents('drafts'))[0], painted: readJson('painted.json') };
}

test.each([
    { version: 1, title: 'Version one', cursor: 21, strokeCount: 23, earlier: [20, 7, 0] },
    { version: 2, title: 'Version two', cursor: 41, strokeCount: 43, earlier: [40, 39, 20, 19, 0] },
])('a draft of format $version opens whole, with its undo and redo', async (expected) => {
    const { version, title, cursor, strokeCount, earlier } = expected;
    const { id, painted } = install(version);

    const app = startApp();
    const [{ record }] = await app.list();
    const photo = await decode(tablet.documents(record.originalPath));
    const editor = await app.open(id);
    expect(record.title).toBe(title);
    expect({ ...editor.position(), ...editor.session.tools.get() }).toMatchObject({
        cursor,
        strokeCount,
        brush: painted.at(-1).brush,
    });

    for (const position of [cursor, ...earlier, strokeCount]) {
        editor.step(position - editor.position().cursor);
        const strokes = painted.slice(0, position);
        expect(
            worstMaskError(photo, strokes, await editor.mask(), replay(photo, strokes)),
        ).toBeLessThanOrEqual(2);
    }
    expect(editor.faults).toEqual([]);
});

describe('a draft of format 1', () => {
    let id;
    let painted;

    beforeEach(() => {
        ({ id, painted } = install(1));
    });

    test('it stays format 1, with Auto off, until it is given newer data', async () => {
        const versions = () =>
            [
                ...[`draft:${id}`, `strokes:${id}`, `strokes:${id}:1`].map(storedValue),
                JSON.parse(fs.readFileSync(draftFile(id, 'label'))),
            ].map(({ version }) => version);
        let editor = await reopen(id);
        expect(editor.journal.opened.brush).toMatchObject({
            autoTolerance: false,
            allShades: false,
        });
        editor.step(1);
        await editor.leave();
        expect(versions()).toEqual([1, 1, 1, 1]);

        editor = await reopen(id);
        editor.paint(painted[0]);
        await editor.settled();
        await editor.leave();
        expect(versions()).toEqual([2, 1, 2, 2]);
    });

    test('its thumbnail, which may show any state, is made anew once', async () => {
        expect(await startApp().list()).toMatchObject([{ isThumbnailStale: true }]);
        await (await reopen(id)).leave();
        expect(await startApp().list()).toMatchObject([{ isThumbnailStale: false }]);
    });

    test('its original may have data after its end, but may not be cut short', async () => {
        const original = fs.readFileSync(draftFile(id, 'original'));
        fs.appendFileSync(draftFile(id, 'original'), Buffer.from([0xff, 0xda, 0xd9, 0]));
        expect((await reopen(id)).position().cursor).toBe(21);
        fs.writeFileSync(draftFile(id, 'original'), original.subarray(0, -40));
        await expect(reopen(id)).rejects.toThrow('This draft is damaged');
    });

    test('once recovered by that release, it starts from its start mask, or says that it is lost', async () => {
        const start = new Uint8Array(await maskLevels(fs.readFileSync(draftFile(id, 'mask'))));
        [...tablet.values.keys()]
            .filter((key) => key.startsWith('strokes'))
            .forEach((key) => tablet.values.delete(key));
        changeValue(`draft:${id}`, (record) =>
            Object.assign(record, {
                startMaskPath: record.maskPath,
                maskPath: null,
                historyLost: true,
                revision: 0,
                strokeCount: 0,
                cursor: 0,
            }),
        );
        const restore = tablet.backUp();
        let editor = await reopen(id);
        expect(await editor.mask()).toEqual(start);
        expect(editor.journal.status.get().loss.message).toMatch('undo history was lost');
        await editor.leave();
        tablet.values.clear();
        expect(await (await reopen(id)).mask()).toEqual(start);

        restore();
        tear(draftFile(id, 'mask'));
        editor = await reopen(id);
        expect(editor.journal.status.get().loss.message).toMatch('painting was lost');
    });
});
