import fs from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import * as fc from 'fast-check';
import { decode, digest, maskLevels, mottled } from '../support/pictures';
import { applyStroke, replay } from '../support/plainEngine';
import { randomStrokes, worstMaskError } from '../support/strokes';
import { tablet } from './doubles/tablet';
import { draftFile, draftFiles, paintedDraft, reopen } from './support/headlessApp';

// Four tiles, so that strokes cross their edges.
const SIZE = { width: 280, height: 264 };
let jpeg;
let photo;

beforeAll(async () => {
    jpeg = await mottled(SIZE.width, SIZE.height, 'history');
    photo = await decode(jpeg);
});

test('the shaders match the plain rules within 1 level per stroke', async () => {
    const editor = await reopen((await paintedDraft(jpeg, [])).id);
    for (const stroke of randomStrokes('rules', 45, SIZE, { mostPoints: 80 })) {
        const expected = await editor.mask();
        applyStroke(photo, expected, stroke);
        editor.paint(stroke);
        expect(worstMaskError(photo, [stroke], await editor.mask(), expected)).toBeLessThanOrEqual(
            1,
        );
    }
});

test('any run of paint, undo, redo and restart gives the mask of a straight replay', async () => {
    const action = fc.record({
        kind: fc.constantFrom('paint', 'paint', 'undo', 'redo', 'leave', 'kill'),
        count: fc.integer({ min: 1, max: 17 }),
        seed: fc.nat(),
        waits: fc.boolean(),
    });
    const property = fc.asyncProperty(
        fc.array(action, { minLength: 12, maxLength: 16 }),
        async (actions) => {
            tablet.wipe();
            const { id } = await paintedDraft(jpeg, []);
            let editor = await reopen(id);
            let strokes = [];
            let cursor = 0;
            const seen = [];

            for (const { kind, count, seed, waits } of [
                ...actions,
                { kind: 'kill', waits: true },
            ]) {
                if (kind === 'paint') {
                    const added = randomStrokes(seed, count, SIZE, { largestBrush: 60 });
                    // An Erase that changes nothing would not start a branch.
                    if (added[0].mode === 'erase') added[0].mode = 'color';
                    added.forEach(editor.paint);
                    strokes = [...strokes.slice(0, cursor), ...added];
                    cursor = strokes.length;
                } else if (kind === 'undo' || kind === 'redo') {
                    const offset = kind === 'undo' ? -count : count;
                    editor.step(offset);
                    cursor = Math.min(strokes.length, Math.max(0, cursor + offset));
                } else {
                    await (kind === 'leave' ? editor.leave() : editor.journal.flush());
                    editor = await reopen(id);
                }
                expect(editor.position()).toEqual({ cursor, strokeCount: strokes.length });
                if (waits)
                    seen.push({ applied: strokes.slice(0, cursor), mask: await editor.mask() });
            }

            for (const { applied, mask } of seen) {
                expect(
                    worstMaskError(photo, applied, mask, replay(photo, applied)),
                ).toBeLessThanOrEqual(2);
            }
            for (const { applied, mask } of seen.slice(-3)) {
                expect(digest(mask)).toBe(digest((await paintedDraft(jpeg, applied)).mask));
            }
        },
    );
    await fc.assert(property, { seed: 20, numRuns: 6, endOnFailure: true });
});

describe('with 22 strokes painted', () => {
    const strokes = randomStrokes('trunk', 22, SIZE, { largestBrush: 80 });
    const others = randomStrokes('branch', 5, SIZE).map((stroke) => ({ ...stroke, mode: 'color' }));
    let draft;
    let editor;

    beforeEach(async () => {
        draft = await paintedDraft(jpeg, strokes);
        editor = await reopen(draft.id);
    });

    test('a branch across a snapshot replaces that snapshot', async () => {
        const snapshots = () => draftFiles(draft.id).filter((name) => name.startsWith('snapshot'));
        const [abandoned] = snapshots();
        editor.step(-4);
        others.forEach(editor.paint);
        await editor.leave();
        expect(snapshots()).toHaveLength(1);
        expect(snapshots()).not.toContain(abandoned);

        editor = await reopen(draft.id);
        editor.step(-2);
        const mask = await editor.mask();
        const straight = await paintedDraft(jpeg, [...strokes.slice(0, 18), ...others.slice(0, 3)]);
        expect(digest(mask)).toBe(digest(straight.mask));
    });

    test('a stroke undone and replaced at any moment of being applied leaves no trace', async () => {
        editor.paint(others[1]);
        const expected = digest(await editor.mask());
        for (let turns = 0; turns < 12; turns++) {
            editor.step(-1);
            editor.paint(others[0]);
            for (let i = 0; i < turns; i++) await nextTurn();
            editor.step(-3);
            editor.step(2);
            editor.paint(others[1]);
            expect(digest(await editor.mask())).toBe(expected);
        }
        expect(editor.faults).toEqual([]);
    });

    test('Save straight after a lift holds the stroke', async () => {
        const render = async () => digest(await editor.session.startExport().jpeg);
        const without = await render();
        editor.paint(others[0]);
        const atOnce = await render();
        await editor.settled();
        expect(atOnce).toBe(await render());
        expect(atOnce).not.toBe(without);
    });

    test('a Save that is cancelled stops, and leaves the next one right', async () => {
        const cancelled = editor.session.startExport();
        await nextTurn();
        cancelled.cancel();
        editor.paint(others[0]);
        const saved = await editor.session.startExport().jpeg;
        expect(await cancelled.jpeg).toBeNull();
        expect(digest(saved)).toBe(digest(await editor.session.startExport().jpeg));
    });

    test('Back straight after a lift stores the stroke and its mask', async () => {
        editor.paint(others[0]);
        await editor.leave();
        const stored = await maskLevels(fs.readFileSync(draftFile(draft.id, 'mask')));
        expect(digest(stored)).toBe(
            digest((await paintedDraft(jpeg, [...strokes, others[0]])).mask),
        );
    });
});
