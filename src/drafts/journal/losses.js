import { Mutex } from 'async-mutex';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import without from 'lodash/without';
import { lostCursor, lostHistory, lostPainting } from '../problems';
import { isRescued } from './cacheFiles';

// The values of a record's `untoldLoss`, worst first.
const PROBLEMS = { painting: lostPainting, history: lostHistory, cursor: lostCursor };

function toRanges(seqs) {
    const ranges = [];
    for (const seq of seqs) {
        if (ranges.at(-1)?.to === seq - 1) ranges.at(-1).to = seq;
        else ranges.push({ from: seq, to: seq });
    }
    return ranges;
}

// What these strokes painted lives on in the masks from there up to the next snapshot.
function masksHolding({ from, to }, masks) {
    const later = masks.filter(({ kind, position }) => kind === 'snapshot' && position >= to);
    const last = Math.min(...later.map(({ position }) => position));
    return masks.filter(({ position }) => position >= from && position <= last);
}

// Notes which strokes can no longer be read, rescues the masks that hold what they painted, and
// calls `onLoss` with the Problem that says so. It never changes the strokes or the cursor.
export function trackLosses(autosave, cacheFiles, onLoss) {
    const turn = new Mutex();

    const isNoted = (seq) =>
        autosave.record().lostStrokes.some(({ from, to }) => seq >= from && seq <= to);

    function tell() {
        const { untoldLoss, lostStrokes } = autosave.record();
        const count = sumBy(lostStrokes, ({ from, to }) => to - from + 1);
        if (untoldLoss in PROBLEMS) onLoss(PROBLEMS[untoldLoss](count));
    }

    // A mask at a lost stroke cannot be checked against it, and is given the benefit of the doubt.
    async function masksOnBranch() {
        const masks = [];
        for (const file of cacheFiles.masks()) {
            const strokeId = await autosave.readStrokeId(file.position);
            if (strokeId === null || strokeId === file.strokeId) masks.push(file);
        }
        return masks.filter((file) => cacheFiles.masks().includes(file));
    }

    // The fields that record the loss of what these ranges painted.
    function rescue(ranges, masks, record) {
        const paths = ranges.flatMap((range) => masksHolding(range, masks)).map(({ path }) => path);
        const isHeld = ({ to }) => masks.some(({ position }) => position >= to);
        const losses = [record.untoldLoss, ranges.every(isHeld) ? 'history' : 'painting'];
        return {
            rescuedMaskPaths: union(record.rescuedMaskPaths, paths),
            untoldLoss: Object.keys(PROBLEMS).find((loss) => losses.includes(loss)),
        };
    }

    // Reads every stroke, so that the user hears of all the damage at once.
    async function survey() {
        const isUnchanged = autosave.watch();
        const seqs = [];
        for (let seq = 1; isUnchanged(seq); seq++) {
            if (!isNoted(seq) && !(await autosave.readStroke(seq))) seqs.push(seq);
        }
        const masks = await masksOnBranch();
        const ranges = toRanges(seqs.filter(isUnchanged));
        if (ranges.length === 0) return false;
        const record = autosave.record();
        autosave.updateIfPossible({
            ...rescue(ranges, masks, record),
            lostStrokes: [...record.lostStrokes, ...ranges],
            thumbnailPosition: null,
        });
        return true;
    }

    // Gives a reader of strokes that notes any which it finds lost.
    const noting = (read) => async (seq) => {
        const isUnchanged = autosave.watch();
        const isNews = () => isUnchanged(seq) && !isNoted(seq);
        const value = await read(seq);
        if (value === null)
            await turn.runExclusive(async () => isNews() && (await survey()) && tell());
        return value;
    };
    const readStrokeId = noting(autosave.readStrokeId);

    return {
        readStroke: noting(autosave.readStroke),
        readStrokeId,
        // Looks at a few places only, unless the draft is already known to be damaged.
        async checkOnOpening() {
            const { untoldLoss, cursor, strokeCount, maskPath } = autosave.record();
            if (untoldLoss) return survey().then(tell);
            const mask = cacheFiles.masks().find(({ path }) => path === maskPath);
            await Promise.all([cursor, strokeCount, mask?.position ?? 0].map(readStrokeId));
        },
        // For a mask that is missing or fails its checksums.
        async dropMask(file) {
            cacheFiles.forget((other) => other === file);
            if (!isRescued(file, autosave.record())) return;
            const masks = await masksOnBranch();
            const record = autosave.record();
            if (!isRescued(file, record)) return;
            const rescued = rescue([{ from: file.position, to: file.position }], masks, record);
            autosave.updateIfPossible({
                ...rescued,
                rescuedMaskPaths: without(rescued.rescuedMaskPaths, file.path),
                startMaskPath: record.startMaskPath === file.path ? null : record.startMaskPath,
                thumbnailPosition: null,
            });
            tell();
        },
    };
}
