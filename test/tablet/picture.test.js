import fs from 'node:fs';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { chroma, decode, drawn, jpeg as toJpeg, RED } from '../support/pictures';
import { tablet } from './doubles/tablet';
import {
    draftFile,
    draftFiles,
    paintedDraft,
    reopen,
    startApp,
    until,
} from './support/headlessApp';

const SIZE = { width: 200, height: 100 };
const brush = { sizePx: 16, softness: 0, hardness: 100, opacity: 100, tolerance: 30 };
const stroke = (mode, ...points) => ({ mode, brush, points });
// Ten to a row. The first five of each are on red, and the others on blue.
const spot = (i) => ({ x: 10 + (i % 10) * 20, y: 10 + Math.floor(i / 10) * 20 });
const dots = (count) => Array.from({ length: count }, (_, i) => stroke('color', spot(i)));
const upTo = (count) => [...Array(count).keys()];

// Which spots are in color, in a picture of any size.
function colored(picture) {
    const scale = picture.width / SIZE.width;
    const isColored = ({ x, y }) => chroma(picture.at({ x: x * scale, y: y * scale })) > 70;
    return upTo(50).filter((i) => isColored(spot(i)));
}

async function eventually(read, expected) {
    for (let turn = 0; turn < 3000 && `${await read()}` !== `${expected}`; turn++) await nextTurn();
    expect(await read()).toEqual(expected);
}

const onScreen = async (editor) => colored(await editor.screen());
const onThumbnail = async (id) =>
    colored(
        await decode(
            fs.readFileSync(
                tablet.documents(
                    (await startApp().list()).find((draft) => draft.id === id).record.thumbnailPath,
                ),
            ),
        ),
    );
let jpeg;

beforeAll(async () => {
    jpeg = await toJpeg(drawn(SIZE.width, SIZE.height, (x) => (x < 100 ? RED : [40, 90, 210])));
});

async function openWith(strokes) {
    const { id } = await paintedDraft(jpeg, strokes);
    return { id, editor: await reopen(id) };
}

test('under the finger, Smart shows only the touched color, and that stays after the lift', async () => {
    const { editor } = await openWith([]);
    const lift = editor.trace(stroke('smart', spot(2), spot(9)));
    await eventually(() => onScreen(editor), [2, 3, 4]);
    lift();
    expect(await onScreen(editor)).toEqual([2, 3, 4]);
    await editor.settled();
    expect(await onScreen(editor)).toEqual([2, 3, 4]);
});

test('opening takes one try, and leaves no shader to compile under the finger', async () => {
    const { id } = await paintedDraft(jpeg, dots(1));
    const warn = jest.spyOn(console, 'warn');
    const editor = await reopen(id);
    await editor.session.storeCaches();
    const compile = jest.spyOn(require('@shopify/react-native-skia').Skia.RuntimeEffect, 'Make');
    for (const allShades of [false, true]) {
        const lift = editor.trace({ ...stroke('smart', spot(2)), brush: { ...brush, allShades } });
        await eventually(() => onScreen(editor), [0, 2]);
        lift();
        editor.step(-1);
    }
    expect([compile.mock.calls.length, warn.mock.calls]).toEqual([0, []]);
});

test('a lift while zoomed in repaints nothing', async () => {
    const { editor } = await openWith([]);
    editor.session.input.zoomAt(spot(25), 4);
    await editor.settled();
    const lift = editor.trace(stroke('color', spot(0), spot(49)));
    const underFinger = await onScreen(editor);
    tablet.skiaCounts.readBacks = 0;
    lift();
    expect(tablet.skiaCounts.readBacks).toBe(0);
    expect(await onScreen(editor)).toEqual(underFinger);
    expect(underFinger).toContain(49);
});

test('a Smart drag that starts off the photo takes its color where it enters', async () => {
    const { editor } = await openWith([]);
    editor.paint(stroke('smart', { x: 215, y: 10 }, spot(0)));
    await editor.settled();
    expect(await onScreen(editor)).toEqual([5, 6, 7, 8, 9]);
    editor.paint(stroke('smart', { x: 203, y: 10 }, { x: 203, y: 90 }));
    expect(editor.position().strokeCount).toBe(1);
});

test('Erase costs the Redo only if it erases something', async () => {
    const { editor } = await openWith(dots(3));
    editor.step(-1);
    await editor.settled();
    editor.paint(stroke('erase', spot(2), spot(35)));
    expect(editor.position()).toEqual({ cursor: 2, strokeCount: 3 });
    editor.paint(stroke('erase', spot(1)));
    expect(editor.position()).toEqual({ cursor: 3, strokeCount: 3 });
});

test('strokes undone quickly leave the screen under the next stroke, and the thumbnail', async () => {
    const { id, editor } = await openWith(dots(45));
    expect(await onScreen(editor)).toEqual(upTo(45));
    editor.step(-26);
    const lift = editor.trace(stroke('color', spot(49)));
    await eventually(() => onScreen(editor), [...upTo(19), 49]);
    lift();

    editor.step(-15);
    editor.paint(stroke('color', spot(47)));
    await editor.leave();
    expect(await onThumbnail(id)).toEqual([...upTo(5), 47]);
});

test('Original shows every color, and is in no thumbnail', async () => {
    const { id, editor } = await openWith(dots(2));
    editor.session.showOriginal(true);
    expect(await onScreen(editor)).toEqual(upTo(50));
    editor.step(-1);
    await editor.session.storeCaches();
    editor.session.showOriginal(false);
    expect(await onScreen(editor)).toEqual([0]);
    expect(await onThumbnail(id)).toEqual([0]);
});

test('while the photo loads, the painting shows and touches are kept', async () => {
    const { id } = await paintedDraft(jpeg, dots(3));
    const app = startApp();
    // No full-size work is done until the app is active.
    app.setAppState('inactive');
    const editor = await app.open(id);
    await until(editor.session.picture, ({ hasPicture }) => hasPicture);
    expect(await onScreen(editor)).toEqual([0, 1, 2]);
    editor.paint(stroke('smart', spot(13), spot(19)));
    app.setAppState('active');
    await editor.settled();
    expect(await onScreen(editor)).toEqual([0, 1, 2, 13, 14]);
});

test('a tap too quick for its target is stored with it, also after a kill', async () => {
    const { id, editor } = await openWith([]);
    const storedTargets = () =>
        JSON.parse(tablet.values.get(`strokes:${id}`)).strokes.map(({ match }) => Boolean(match));
    editor.paint(stroke('smart', spot(0)));
    await editor.settled();
    const tap = {
        ...(await editor.journal.strokeAt(1)),
        id: 'second',
        seq: 2,
        targetLab: null,
        match: null,
    };
    editor.journal.append(tap);
    await editor.journal.flush();
    expect(storedTargets()).toEqual([true, false]);
    await (await reopen(id)).leave();
    expect(storedTargets()).toEqual([true, true]);
});

test('a draft left with slow work undone gives way to the next, and loses nothing', async () => {
    const other = await paintedDraft(jpeg, dots(1));
    const { id } = await paintedDraft(jpeg, []);
    const app = startApp();
    const editor = await app.open(id);
    await editor.settled();
    const tremor = upTo(6000).map((i) => ({ x: 30 + (i % 2), y: 10 + (i % 3) }));
    editor.paint(stroke('color', ...tremor));
    editor.leave();

    const next = await app.open(other.id);
    await next.settled();
    expect(draftFiles(id).filter((name) => /^mask-\d+-1-/.test(name))).toEqual([]);
    await next.leave();
    expect(await onScreen(await reopen(id))).toEqual([1]);
});

test('snapshots keep up with strokes that follow each other without a pause', async () => {
    const { id, editor } = await openWith([]);
    for (const dot of dots(45)) {
        const lift = editor.trace(dot);
        for (let turn = 0; turn < 12; turn++) await nextTurn();
        lift();
    }
    expect(draftFile(id, 'snapshot')).toMatch(/snapshot-\d+-20-/);
});
