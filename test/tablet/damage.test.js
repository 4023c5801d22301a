import fs from 'node:fs';
import * as fc from 'fast-check';
import { digest, mottled } from '../support/pictures';
import { randomStrokes } from '../support/strokes';
import { tablet } from './doubles/tablet';
import { cutValue, flipBit, tear } from './support/damage';
import { draftFile, draftFiles, paintedDraft, reopen, startApp } from './support/headlessApp';

const SIZE = { width: 48, height: 16 };
const [extra, ...strokes] = randomStrokes('damage', 46, SIZE, { largestBrush: 12 });
// Long enough for its points to be stored apart from its page.
strokes[42] = {
    ...strokes[42],
    mode: 'color',
    points: Array.from({ length: 600 }, (_, i) => ({ x: i / 16, y: 8 })),
};

let id;
let restore;
let pieces;
const truth = [];

beforeAll(async () => {
    tablet.wipe();
    ({ id } = await paintedDraft(await mottled(SIZE.width, SIZE.height, 'damage'), []));
    const editor = await reopen(id);
    truth.push(digest(await editor.mask()));
    for (const stroke of strokes) {
        editor.paint(stroke);
        truth.push(digest(await editor.mask()));
    }
    await editor.leave();
    restore = tablet.backUp();
    pieces = [
        ...[...tablet.values.keys()].filter((key) => key.includes(id)).sort(),
        ...draftFiles(id).filter((name) => /^(mask|snapshot|thumbnail)/.test(name)),
    ];
});

const isPage = (key) => /^strokes:[^:]+(:\d+)?$/.test(key);
const isValue = (piece) => piece.includes(':');

function spoil(piece, way) {
    if (isValue(piece)) return way % 2 ? cutValue(piece) : tablet.values.delete(piece);
    return [fs.rmSync, tear, (file) => flipBit(file, way)][way % 3](draftFile(id, piece));
}

async function survives(damage, visits) {
    restore();
    const spoiled = damage.map(([index]) => pieces[index]);
    const readable = [...tablet.values].filter(([key]) => isPage(key) && !spoiled.includes(key));
    damage.forEach(([index, way]) => spoil(pieces[index], way));
    await startApp().list();

    const editor = await reopen(id);
    const opened = { ...editor.position(), mask: digest(await editor.mask()) };
    const wrong = [];
    for (const position of [...visits, strokes.length, opened.cursor]) {
        editor.step(position - editor.position().cursor);
        if (digest(await editor.mask()) !== truth[position]) wrong.push(position);
    }
    const { loss } = editor.journal.status.get();
    if (!spoiled.some((piece) => piece.startsWith('strokes'))) expect(wrong).toEqual([]);
    if (!spoiled.some(isValue)) expect(loss).toBeNull();
    if (wrong.length > 0) expect(loss).not.toBeNull();
    expect(digest(await editor.mask())).toBe(opened.mask);
    expect([...tablet.values]).toEqual(expect.arrayContaining(readable));

    editor.step(visits[0] - opened.cursor);
    editor.paint({ ...extra, mode: 'color' });
    const edited = { ...editor.position(), mask: digest(await editor.mask()) };
    expect([await editor.journal.flush(), editor.faults]).toEqual([true, []]);
    const reopened = await reopen(id);
    expect({ ...reopened.position(), mask: digest(await reopened.mask()) }).toEqual(edited);
}

test('whichever pieces are damaged, a draft keeps the rest, owns up, and can be painted on', async () => {
    const piece = fc.tuple(fc.nat(pieces.length - 1), fc.nat());
    const damage = fc.uniqueArray(piece, { minLength: 1, maxLength: 4, selector: ([at]) => at });
    const visits = fc.array(fc.nat(strokes.length), { minLength: 2, maxLength: 2 });
    await fc.assert(fc.asyncProperty(fc.noBias(damage), fc.noBias(visits), survives), {
        seed: 10,
        numRuns: 20,
        endOnFailure: true,
    });
});
