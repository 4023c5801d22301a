import { decode, digest, mottled } from '../support/pictures';
import { replay } from '../support/plainEngine';
import { randomStrokes, worstMaskError } from '../support/strokes';
import { tablet } from './doubles/tablet';
import { paintedDraft, reopen } from './support/headlessApp';

const SIZE = { width: 40, height: 8 };
let photo;
let id;
let editor;

beforeEach(async () => {
    const jpeg = await mottled(SIZE.width, SIZE.height, 'long');
    photo = await decode(jpeg);
    ({ id } = await paintedDraft(jpeg, []));
    editor = await reopen(id);
});

async function expectMaskOf(strokes) {
    expect(
        worstMaskError(photo, strokes, await editor.mask(), replay(photo, strokes)),
    ).toBeLessThanOrEqual(2);
}

async function bytesToRecord(strokes, firstSeq) {
    const before = tablet.bytesWritten;
    strokes.forEach((stroke, i) => editor.journal.append({ ...stroke, seq: firstSeq + i }));
    await editor.journal.flush();
    return tablet.bytesWritten - before;
}

test('10,000 strokes reopen whole and undo to grey and back, at a steady cost to record', async () => {
    const strokes = randomStrokes('many', 10_000, SIZE, { largestBrush: 12 }).map((stroke) =>
        stroke.mode === 'smart' ? { ...stroke, mode: 'color' } : stroke,
    );
    const first = await bytesToRecord(strokes.slice(0, 200), 1);
    await bytesToRecord(strokes.slice(200, 9800), 201);
    expect(await bytesToRecord(strokes.slice(9800), 9801)).toBeLessThan(first * 1.1);

    editor = await reopen(id);
    expect(editor.position()).toEqual({ cursor: 10_000, strokeCount: 10_000 });
    const whole = digest(await editor.mask());
    while (editor.position().cursor > 0) {
        await expectMaskOf(strokes.slice(0, editor.position().cursor));
        editor.step(-1237);
    }
    expect(Math.max(...(await editor.mask()))).toBe(0);
    editor.step(10_000);
    expect(digest(await editor.mask())).toBe(whole);
});

test('a ten-minute stroke reopens whole, in values that Android can read back', async () => {
    const count = 10 * 60 * 120;
    // It creeps across, so every stored part of it paints pixels of its own.
    const points = Array.from({ length: count }, (_, i) => ({
        x: 1 + Math.round((3800 * i) / count) / 100,
        y: 3.25 + (i % 2),
    }));
    const brush = { sizePx: 5, softness: 0, hardness: 20, opacity: 90, tolerance: 30 };
    const stroke = { mode: 'color', brush, pixelsPerPoint: 1, points };
    editor.paint(stroke);
    await editor.journal.flush();
    const lengths = [...tablet.values.values()].map(({ length }) => length);
    expect(Math.max(...lengths)).toBeLessThan(500_000);

    editor = await reopen(id);
    expect((await editor.journal.strokeAt(1)).points).toHaveLength(count);
    editor.step(-1);
    expect(Math.max(...(await editor.mask()))).toBe(0);
    editor.step(1);
    await expectMaskOf([stroke]);
});
