import fs from 'node:fs';
import range from 'lodash/range';
import sharp from 'sharp';
import { digest, flat } from '../support/pictures';
import { tablet } from './doubles/tablet';
import { flipBit } from './support/damage';
import { draftFile, draftFiles, paintedDraft, reopen } from './support/headlessApp';

// Six tiles in a row. The first five get ten taps each, and from then on only the first two do.
const SIZE = { width: 6 * 256, height: 4 };
const tileOf = (i) => (i < 50 ? Math.floor(i / 10) : Math.floor(i / 30) % 2);
const strokes = range(245).map((i) => ({
    mode: 'color',
    brush: { sizePx: 5, softness: 0, hardness: 50, opacity: 20 + (i % 80), tolerance: 30 },
    points: [{ x: tileOf(i) * 256 + 5 + i, y: 2 }],
}));

let id;
let restore;
const truth = [];

beforeAll(async () => {
    tablet.wipe();
    ({ id } = await paintedDraft(await flat(SIZE.width, SIZE.height).jpeg().toBuffer(), []));
    const editor = await reopen(id);
    truth.push(await editor.mask());
    for (const stroke of strokes) {
        editor.paint(stroke);
        truth.push(await editor.mask());
    }
    await editor.leave();
    restore = tablet.backUp();
});

beforeEach(() => restore());

const positionOf = (name) => name.startsWith('snapshot') && Number(name.split('-')[2]);
const snapshotAt = (position) =>
    draftFile(
        id,
        draftFiles(id).find((name) => positionOf(name) === position),
    );
const tileCountAt = (position) => fs.readFileSync(snapshotAt(position)).readUInt32BE(0);

async function expectTrueMasks(editor, positions) {
    for (const position of positions) {
        editor.step(position - editor.position().cursor);
        expect([position, digest(await editor.mask())]).toEqual([
            position,
            digest(truth[position]),
        ]);
    }
}

test('a snapshot holds only the tiles that its strokes changed, but every tenth is whole', () => {
    expect([20, 40, 60, 80, 200, 220, 240].map(tileCountAt)).toEqual([6, 2, 2, 1, 1, 6, 1]);
});

test('any state is put together from them, whether it is reached from above or below', async () => {
    await expectTrueMasks(await reopen(id), [240, 203, 199, 175, 61, 59, 30, 140, 0, 222, 100]);
});

test('loading one reads none from before the last whole one', async () => {
    fs.rmSync(draftFile(id, 'mask'));
    await expectTrueMasks(await reopen(id), [245]);
    expect(tablet.reads.map(positionOf).filter(Boolean)).toEqual([240, 220]);
});

test.each([
    ['missing', fs.rmSync],
    ['wrong by one bit of its table', (file) => flipBit(file, 7 * 8)],
])('one that is %s is rebuilt, and those after it are kept', async (_, spoil) => {
    const later = draftFiles(id).filter((name) => positionOf(name) > 40);
    spoil(snapshotAt(40));
    const editor = await reopen(id);
    await expectTrueMasks(editor, [125]);
    await editor.leave();
    expect(tileCountAt(40)).toBe(2);
    expect(draftFiles(id)).toEqual(expect.arrayContaining(later));
});

test('they can follow a snapshot of format 1, which is a PNG', async () => {
    const file = snapshotAt(60);
    [20, 40, 60].map(snapshotAt).forEach((each) => fs.rmSync(each));
    const png = sharp(Buffer.from(truth[60]), { raw: { ...SIZE, channels: 1 } }).toColourspace(
        'b-w',
    );
    await png.toFile(file.replace(/\w+\.tiles$/, 'png'));
    await expectTrueMasks(await reopen(id), [125]);
    expect(tablet.reads).not.toContain(`strokes:${id}`);
});

test('the tiles of lost strokes outlast the loss of the snapshot before theirs', async () => {
    tablet.values.delete(`strokes:${id}:1`);
    fs.rmSync(snapshotAt(20));
    await expectTrueMasks(await reopen(id), [125, 40, 20]);
});

test('if lost strokes have no snapshot, the whole mask that holds them is kept', async () => {
    tablet.values.delete(`strokes:${id}:1`);
    fs.rmSync(snapshotAt(40));
    const editor = await reopen(id);
    editor.step(-120);
    await editor.leave();
    expect(editor.journal.status.get().loss.message).toMatch('undo history was lost');
    await expectTrueMasks(await reopen(id), [245]);
});
