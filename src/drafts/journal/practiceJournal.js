import { DEFAULT_BRUSH } from '../../painting/brush';

// The tutorial's journal: strokes live in memory and nothing is stored.
export function openPracticeJournal() {
    const strokes = [];
    return {
        opened: { cursor: 0, strokeCount: 0, brush: DEFAULT_BRUSH },
        append: (stroke) => strokes.splice(stroke.seq - 1, Infinity, stroke),
        strokeAt: async (seq) => strokes[seq - 1],
        moveCursor() {},
        setBrush() {},
        nearestMask: () => 0,
        readMask: async () => null,
        // Said of every mask, so that none is encoded.
        hasMask: async () => true,
        keepThumbnail: async () => true,
        async close() {},
    };
}
