import { createStore } from '../../utilities/store';
import { startingBrush } from '../startingBrush';

// It claims to have everything, so that nothing is encoded for it.
const NO_CACHES = {
    nearestMask: () => 0,
    readMask: async () => null,
    discardMask() {},
    hasMask: async () => true,
    keepMask: async () => true,
    hasThumbnail: async () => true,
    readThumbnail: async () => null,
    keepThumbnail: async () => true,
};

// The tutorial's journal: strokes live in memory and nothing is stored.
export async function openPracticeJournal(jpeg) {
    const strokes = [];
    return {
        opened: { cursor: 0, strokeCount: 0, brush: await startingBrush() },
        status: createStore({ failure: null, loss: null }),
        caches: NO_CACHES,
        readPhoto: async () => jpeg,
        append: (stroke) => strokes.splice(stroke.seq - 1, Infinity, stroke),
        setTarget(seq, target) {
            strokes[seq - 1] = { ...strokes[seq - 1], ...target };
        },
        strokeAt: async (seq) => strokes[seq - 1],
        moveCursor() {},
        setBrush() {},
        acknowledgeLoss() {},
        flush: async () => true,
        async close() {},
    };
}
