// The fixture was stored by the release that introduced its format. Never make it anew.
import fs from 'node:fs';
import { decode } from '../support/pictures';
import { replay } from '../support/plainEngine';
import { worstMaskError } from '../support/strokes';
import { tablet } from './doubles/tablet';
import { startApp } from './support/headlessApp';

const FIXTURE = 'test/fixtures/draft-v1';
const readJson = (name) => JSON.parse(fs.readFileSync(`${FIXTURE}/${name}`, 'utf8'));

test('a draft of format version 1 opens whole, with its undo and redo', async () => {
    fs.cpSync(`${FIXTURE}/documents`, tablet.documents(), { recursive: true });
    tablet.values = new Map(Object.entries(readJson('values.json')));
    const painted = readJson('painted.json');

    const app = startApp();
    const [{ id, record }] = await app.list();
    const photo = await decode(tablet.documents(record.originalPath));
    const editor = await app.open(id);
    expect(record.title).toBe('Version one');
    expect(editor.session.store.get()).toMatchObject({
        cursor: 21,
        strokeCount: 23,
        brush: painted.at(-1).brush,
    });

    for (const position of [21, 20, 7, 0, 23]) {
        editor.step(position - editor.position().cursor);
        const strokes = painted.slice(0, position);
        expect(
            worstMaskError(photo, strokes, await editor.mask(), replay(photo, strokes)),
        ).toBeLessThanOrEqual(2);
    }
    expect(editor.faults).toEqual([]);
});
