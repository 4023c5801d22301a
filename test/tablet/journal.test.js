// A draft's storage by itself, with no picture following it.
import fs from 'node:fs';
import range from 'lodash/range';
import { flat, mottled } from '../support/pictures';
import { randomStrokes } from '../support/strokes';
import { tablet } from './doubles/tablet';
import { changeValue, flipBit, storedValue } from './support/damage';
import { draftFile, draftFiles, startApp } from './support/headlessApp';

const SIZE = { width: 16, height: 8 };
const [tap] = randomStrokes('journal', 1, SIZE);
const strokeAt = (seq) => ({ ...tap, mode: 'smart', match: null, seq });
const TARGET = { targetLab: [50, 60, 40], match: { rule: 'distance', tolerance: 22 } };
const THUMBNAIL = new Uint8Array([1, 2, 3, 4]);

let app;
let id;
let jpeg;
let png;
let journal;

// Kills the app first.
async function openJournal(draftId = id) {
    app = startApp();
    const { record } = await require('../../src/drafts/recovery').readOrRecover(draftId);
    return require('../../src/drafts/journal/draftJournal').openDraftJournal(record);
}

const everythingStored = () => [
    draftFiles(id),
    [...tablet.values].filter(([key]) => key.includes(id)),
];
const isStale = async () => (await app.list())[0].isThumbnailStale;

beforeEach(async () => {
    jpeg = await mottled(SIZE.width, SIZE.height, 'journal');
    png = new Uint8Array(await flat(SIZE.width, SIZE.height).png().toBuffer());
    id = await startApp().importPhoto(jpeg);
    journal = await openJournal();
    range(1, 46).map(strokeAt).forEach(journal.append);
    await journal.caches.keepMask('snapshot', 40, png);
    await journal.caches.keepMask('mask', 45, png);
});

afterEach(() => jest.restoreAllMocks());

describe('caches', () => {
    test('a mask is refused whichever of its bits is flipped, and wherever it is cut', async () => {
        const { isIntactPng } = require('../../src/drafts/fileChecks');
        const spoiled = range(png.length).flatMap((at) => [
            png.subarray(0, at),
            ...range(8).map((bit) => png.map((byte, i) => (i === at ? byte ^ (1 << bit) : byte))),
        ]);
        expect(await isIntactPng(png, SIZE)).toBe(true);
        for (const bytes of spoiled) expect(await isIntactPng(bytes, SIZE)).toBe(false);
    });

    test('a bad mask is forgotten, so that the one before it is used', async () => {
        flipBit(draftFile(id, 'mask'));
        expect(await journal.caches.readMask(45)).toBeNull();
        expect(await journal.caches.readMask(journal.caches.nearestMask(45))).toEqual(png);
    });

    test('a picture of a state that a branch then replaces is never taken for the new one', async () => {
        const { caches } = journal;
        const writes = [caches.keepMask('mask', 30, png), caches.keepThumbnail(30, THUMBNAIL)];
        journal.moveCursor(29);
        journal.append(strokeAt(30));
        expect(caches.nearestMask(45)).toBe(0);
        await Promise.all(writes);
        expect([await caches.readMask(30), await caches.readThumbnail(30)]).toEqual([null, null]);
    });

    test('nothing is written after closing', async () => {
        await journal.close();
        const before = everythingStored();
        await journal.caches.keepMask('mask', 44, png);
        await journal.caches.keepThumbnail(45, THUMBNAIL);
        expect(everythingStored()).toEqual(before);
    });

    test('a thumbnail is stale unless it exists and shows the cursor’s state', async () => {
        const staleAfter = async (change) => (await change(), await journal.flush(), isStale());
        const keep = () => journal.caches.keepThumbnail(45, THUMBNAIL);
        expect(await isStale()).toBe(true);
        expect(await staleAfter(keep)).toBe(false);
        expect(await journal.caches.readThumbnail(45)).toEqual(THUMBNAIL);
        expect(await staleAfter(() => journal.moveCursor(44))).toBe(true);
        expect(await staleAfter(() => journal.moveCursor(45))).toBe(false);
        journal.moveCursor(44);
        expect(await staleAfter(() => journal.append(strokeAt(45)))).toBe(true);
        await keep();
        expect(await staleAfter(() => fs.rmSync(draftFile(id, 'thumbnail')))).toBe(true);
    });
});

test('a late target shows at once, and never counts as a new stroke', async () => {
    const restore = tablet.backUp();
    for (const writesDone of [1, 2, 3]) {
        restore();
        journal = await openJournal();
        journal.moveCursor(42);
        let writes = 0;
        await new Promise((resolve) => {
            tablet.fateOfWrite = () =>
                writes++ < writesDone ? 'done' : (resolve(), 'killedBefore');
            journal.setTarget(43, TARGET);
            journal.flush().then(resolve);
        });
        journal = await openJournal();
        expect(journal.opened).toMatchObject({ cursor: 42, strokeCount: 45 });
        expect((await journal.strokeAt(43)).match).toEqual(writesDone > 1 ? TARGET.match : null);
    }
    tablet.fillDisk();
    journal.setTarget(44, TARGET);
    expect(await journal.strokeAt(44)).toMatchObject({ ...strokeAt(44), ...TARGET });
    journal.append(strokeAt(43));
    journal.append(strokeAt(44));
    expect((await journal.strokeAt(44)).match).toBeNull();
});

describe('a read that merely fails', () => {
    const failReadsOf = (pattern) => (tablet.failsToRead = (name) => pattern.test(name));

    test.each([/^draft:/, /^strokes:.*:2$/])('at opening (%s) changes nothing', async (pattern) => {
        const before = everythingStored();
        failReadsOf(pattern);
        expect((await app.list())[0].condition).not.toBe('damaged');
        await expect(openJournal()).rejects.toThrow('did not respond');
        expect(everythingStored()).toEqual(before);
    });

    test('is no loss, and is tried again', async () => {
        journal = await openJournal();
        failReadsOf(/^strokes|^mask/);
        await expect(journal.strokeAt(3)).rejects.toThrow('did not respond');
        expect(await journal.caches.readMask(45)).toBeNull();
        failReadsOf(/^$/);
        expect(await journal.strokeAt(3)).toMatchObject(strokeAt(3));
        expect(journal.status.get().loss).toBeNull();
        await journal.close();
        expect(await (await openJournal()).caches.readMask(45)).toEqual(png);
    });

    test('never makes a rescued mask pass for missing', async () => {
        tablet.values.clear();
        journal = await openJournal();
        failReadsOf(/^mask/);
        await expect(journal.caches.readMask(45)).rejects.toThrow('did not respond');
        expect(() => journal.caches.discardMask(45)).toThrow('damaged');
        failReadsOf(/^$/);
        expect(await journal.caches.readMask(45)).toEqual(png);
    });
});

test('a loss is reported at each opening until it is acknowledged', async () => {
    tablet.values.delete(`strokes:${id}:2`);
    await (await openJournal()).close();
    journal = await openJournal();
    expect(journal.status.get().loss.message).toMatch('undo history was lost');
    journal.acknowledgeLoss();
    await journal.close();
    expect((await openJournal()).status.get().loss).toBeNull();
});

test('a draft whose record is rebuilt on a full disk loses nothing more', async () => {
    tablet.values.delete(`draft:${id}`);
    const identity = fs.readFileSync(draftFile(id, 'label'), 'utf8');
    fs.writeFileSync(draftFile(id, 'label'), identity.replace('"version":2', '"version":1'));
    const before = everythingStored();
    tablet.fillDisk();
    journal = await openJournal();
    expect(await journal.caches.readMask(journal.opened.cursor)).toEqual(png);
    await app.list();
    await journal.close();
    expect(everythingStored()).toEqual(before);
});

describe('a page of a newer format', () => {
    test('at the cursor has the draft refused and left as it is', async () => {
        changeValue(`strokes:${id}:2`, (page) => (page.version = 3));
        const before = everythingStored();
        await expect(openJournal()).rejects.toThrow('needs a newer Lonehue');
        expect(everythingStored()).toEqual(before);
    });

    test('further back is neither read nor replaced', async () => {
        changeValue(`strokes:${id}`, (page) => (page.version = 3));
        const page = tablet.values.get(`strokes:${id}`);
        journal = await openJournal();
        await expect(journal.strokeAt(3)).rejects.toThrow('needs a newer Lonehue');
        journal.moveCursor(0);
        journal.append(strokeAt(1));
        expect(await journal.flush()).toBe(false);
        expect(journal.status.get().failure.advice).toMatch('needs a newer Lonehue');
        expect(tablet.values.get(`strokes:${id}`)).toBe(page);
    });
});

test('a programming error is not retried, nor blamed on the disk', async () => {
    const timers = jest.spyOn(globalThis, 'setTimeout');
    journal.append({ ...strokeAt(46), points: undefined });
    expect(await journal.flush()).toBe(false);
    expect(journal.status.get().failure.advice).not.toMatch('storage');
    expect(timers).not.toHaveBeenCalled();
});

test('with the clock set back, the last edited draft is still listed first', async () => {
    const listedIds = async () => (await app.list()).map((draft) => draft.id);
    await listedIds();
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 86_400_000);
    const second = await app.importPhoto(jpeg);
    expect(await listedIds()).toEqual([second, id]);

    journal = await openJournal();
    journal.moveCursor(44);
    await journal.close();
    expect(await listedIds()).toEqual([id, second]);
    expect(Date.parse(storedValue(`draft:${id}`).updatedAt)).toBe(Date.now());
});

describe('whoever has locked a draft', () => {
    test('is told of a wait that begins before or after its turn', async () => {
        const { lockDraft } = require('../../src/drafts/draftLock');
        const told = [];
        const lock = (name) => lockDraft(id, () => told.push(name));
        const unlockFirst = await lock('first');
        expect(told).toEqual([]);
        const waiting = [lock('second'), lock('third')];
        await unlockFirst();
        for (const unlock of waiting) await (await unlock)();
        expect(told).toEqual(['first', 'second']);
    });

    test('neither holds up nor is disturbed by a listing, even of damaged drafts', async () => {
        const onWanted = jest.fn();
        await require('../../src/drafts/draftLock').lockDraft('another', onWanted);
        tablet.values.delete(`draft:${id}`);
        fs.mkdirSync(tablet.documents('drafts', 'leftover'));
        expect(await app.list()).toMatchObject([{ id, isThumbnailStale: true }]);
        expect(onWanted).not.toHaveBeenCalled();
    });
});

test('a large file is written and checked a little at a time', async () => {
    const files = require('../../src/device/files').default;
    const { isIntactPng } = require('../../src/drafts/fileChecks');
    const bytes = Buffer.alloc(1_500_000, 'Lonehue');
    let clock = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (clock += 4));
    for (const work of [() => files.write('large', bytes), () => isIntactPng(png, SIZE)]) {
        const order = [];
        setTimeout(() => order.push('frame'));
        await work().then(() => order.push('done'));
        expect(order).toEqual(['frame', 'done']);
    }
    expect(fs.readFileSync(tablet.documents('large')).equals(bytes)).toBe(true);
});

test('new drafts and the tutorial start with All shades as it was last set', async () => {
    await require('../../src/device/settings').changeSettings({ allShades: true });
    const { openPracticeJournal } = require('../../src/drafts/journal/practiceJournal');
    const practice = await openPracticeJournal(jpeg);
    const journals = [
        practice,
        await openJournal(await app.importPhoto(jpeg)),
        await openJournal(),
    ];
    expect(journals.map(({ opened }) => opened.brush.allShades)).toEqual([true, true, false]);
});
