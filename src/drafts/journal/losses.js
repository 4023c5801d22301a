import { Mutex } from 'async-mutex';
import range from 'lodash/range';
import some from 'lodash/some';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import without from 'lodash/without';
import { SNAPSHOT_EVERY } from '../../painting/picture/storedMasks';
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

// The first position by which the masks hold all that these strokes painted, or else Infinity.
// That takes a whole mask, or every snapshot from their start to their end.
function heldBy({ from, to }, masks) {
    const nextSnapshot = (seq) => Math.ceil(seq / SNAPSHOT_EVERY) * SNAPSHOT_EVERY;
    const spanning = range(nextSnapshot(from), nextSnapshot(to) + 1, SNAPSHOT_EVERY);
    if (spanning.every((position) => some(masks, { position }))) return spanning.at(-1);
    const whole = masks.filter(({ checksum, position }) => !checksum && position >= to);
    return Math.min(...whole.map(({ position }) => position));
}

function masksHolding(strokes, masks) {
    const last = heldBy(strokes, masks);
    return masks.filter(({ position }) => position >= strokes.from && position <= last);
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
        const paths = ranges.flatMap((lost) => masksHolding(lost, masks)).map(({ path }) => path);
        const isHeld = (lost) => heldBy(lost, masks) < Infinity;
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
