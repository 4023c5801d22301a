import { setImmediate as nextTurn } from 'node:timers/promises';
import * as fc from 'fast-check';
import { chroma, digest, flat, jpeg as toJpeg, mottled } from '../support/pictures';
import { randomStrokes } from '../support/strokes';
import { tablet } from './doubles/tablet';
import { paintedDraft, reopen, startApp } from './support/headlessApp';

const SIZE = { width: 96, height: 48 };
const strokes = randomStrokes('drawing', 24, SIZE, { largestBrush: 30 });
const brush = { sizePx: 30, softness: 0, hardness: 100, opacity: 100, tolerance: 30 };
const dot = { mode: 'color', brush, points: [{ x: 48, y: 24 }] };

beforeAll(() => void jest.spyOn(console, 'warn').mockImplementation());

function failReadBacks({ after, count }) {
    let seen = 0;
    tablet.failsToDraw = () => ++seen > after && seen <= after + count;
    return () => seen > after;
}

test('wherever drawing fails for a while, the picture and Save come right without a word', async () => {
    const jpeg = await mottled(SIZE.width, SIZE.height, 'drawing');
    const straight = await paintedDraft(jpeg, strokes);
    const saved = digest(await (await reopen(straight.id)).session.startExport().jpeg);

    const outage = fc.record({ after: fc.nat(20), count: fc.integer({ min: 1, max: 6 }) });
    const property = fc.asyncProperty(outage, async (failing) => {
        tablet.wipe();
        const { id } = await paintedDraft(jpeg, []);
        const editor = await reopen(id);
        const hasFailed = failReadBacks(failing);
        for (const stroke of strokes) {
            editor.paint(stroke);
            for (let turn = 0; turn < 4; turn++) await nextTurn();
        }
        expect(digest(await editor.session.startExport().jpeg)).toBe(saved);
        expect([hasFailed(), editor.faults]).toEqual([true, []]);
        await editor.leave();

        const reopened = await reopen(id);
        expect(reopened.position()).toEqual({ cursor: 24, strokeCount: 24 });
        expect(digest(await reopened.mask())).toBe(digest(straight.mask));
    });
    await fc.assert(property, { seed: 10, numRuns: 10, endOnFailure: true });
});

describe('on a red photo', () => {
    let app;
    let id;
    let editor;

    beforeEach(async () => {
        ({ id } = await paintedDraft(await toJpeg(flat(SIZE.width, SIZE.height)), []));
        app = startApp();
        editor = await app.open(id);
        await editor.session.storeCaches();
    });

    test('a GPU that stays broken is reported, and every stroke is still saved', async () => {
        tablet.failsToDraw = () => true;
        [dot, ...strokes.slice(0, 3)].forEach(editor.paint);
        await expect(editor.settled()).rejects.toThrow('graphics processor is not responding');
        await expect(editor.session.startExport().jpeg).rejects.toThrow('not responding');
        editor.paint(dot);
        expect(editor.position()).toEqual({ cursor: 5, strokeCount: 5 });

        tablet.failsToDraw = () => false;
        editor.session.catchUp();
        const recovered = await editor.mask();
        expect(Math.max(...recovered)).toBe(255);
        await editor.journal.flush();
        expect(digest(await (await reopen(id)).mask())).toBe(digest(recovered));
    });

    test('GPU work that the background interrupts is redone, even if it seemed to succeed', async () => {
        editor.paint(dot);
        tablet.skiaCounts.readBacks = 0;
        const expected = digest(await editor.mask());
        const undisturbed = tablet.skiaCounts.readBacks;

        editor.step(-1);
        editor.paint(dot);
        tablet.skiaCounts.readBacks = 0;
        tablet.failsToDraw = () => {
            if (tablet.skiaCounts.readBacks === 1)
                ['background', 'active'].forEach(app.setAppState);
            return false;
        };
        expect(digest(await editor.mask())).toBe(expected);
        expect(tablet.skiaCounts.readBacks).toBeGreaterThan(undisturbed);
        expect(editor.faults).toEqual([]);
    });

    test('a frame that the GPU drops once is drawn again at once', async () => {
        editor.trace(dot);
        failReadBacks({ after: 0, count: 1 });
        expect(chroma((await editor.screen()).at(dot.points[0]))).toBeGreaterThan(150);
    });

    test('a frame that cannot be made is reported, and not passed off as the present state', async () => {
        const { Skia } = require('@shopify/react-native-skia');
        const recorder = jest.spyOn(Skia, 'PictureRecorder').mockReturnValue(null);
        editor.paint(dot);
        for (let frame = 0; frame < 5; frame++) await editor.screen().catch(() => {});
        await expect(editor.settled()).rejects.toThrow();

        recorder.mockRestore();
        editor.session.catchUp();
        await editor.settled();
        expect(chroma((await editor.screen()).at(dot.points[0]))).toBeGreaterThan(150);
    });

    test('a stroke whose live preview fails shows after the lift', async () => {
        tablet.failsToDraw = () => true;
        const lift = editor.trace(dot);
        expect(chroma((await editor.screen()).at(dot.points[0]))).toBe(0);
        lift();
        tablet.failsToDraw = () => false;
        await editor.settled();
        expect(chroma((await editor.screen()).at(dot.points[0]))).toBeGreaterThan(150);
    });
});
