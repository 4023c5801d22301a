export const SNAPSHOT_EVERY = 20;

// Brings the darkroom to any position in the history: from the nearest mask that it holds or
// that is stored, it applies the strokes that follow, keeping each step.
export function createReplay(darkroom, journal) {
    let held = [];
    let applying = null;
    let snapshotDue = null;
    let branch = 0;

    const nearestHeld = (position) => Math.max(-1, ...held.filter((at) => at <= position));

    async function store(kind, position) {
        const startedOn = branch;
        try {
            if (await journal.hasMask(kind, position)) return;
            const file = await darkroom.encodeMask(position);
            if (branch === startedOn) await journal.keepMask(kind, position, file);
        } catch {
            // It is only a cache, and must not stand in the way of painting or Save.
        }
    }

    async function storeSnapshot() {
        const position = snapshotDue;
        snapshotDue = null;
        if (held.includes(position)) await store('snapshot', position);
    }

    function arriveAt(position, nowHeld) {
        held = nowHeld;
        if (position > 0 && position % SNAPSHOT_EVERY === 0) snapshotDue = position;
    }

    async function load(position, cursor) {
        const file = await journal.readMask(position);
        if (file || position === 0)
            arriveAt(position, await darkroom.loadMask(position, file, cursor));
        if (!held.includes(position)) journal.discardMask(position);
    }

    async function applySome(seq, cursor) {
        if (applying?.seq !== seq) {
            const stroke = await journal.strokeAt(seq);
            if (stroke.mode === 'lost' && (await journal.readMask(seq))) return load(seq, cursor);
            const stepCount = await darkroom.beginStroke(stroke);
            applying = { seq, stepCount, step: 0 };
        }
        if (applying.step < applying.stepCount) {
            await darkroom.runStep('stroke', applying.step);
            applying.step += 1;
        }
        if (applying.step === applying.stepCount) {
            applying = null;
            arriveAt(seq, await darkroom.finishStroke(seq, cursor));
        }
    }

    return {
        storeSnapshot,
        storeMask: (position) => store('mask', position),
        holds: (position) => held.includes(position),
        isWithinReach: (position) => position - nearestHeld(position) <= SNAPSHOT_EVERY,

        // `checkpoint` runs between the short steps, and throws to stop the work.
        async reach(position, cursor, checkpoint) {
            while (!held.includes(position)) {
                const from = nearestHeld(position);
                const stored = journal.nearestMask(position);
                // One stroke is quicker than a file, and shares its neighbour's tiles.
                if (snapshotDue !== null) await storeSnapshot();
                else if (from < 0 || stored > from + 1) await load(stored, cursor);
                else await applySome(from + 1, cursor);
                checkpoint();
            }
        },

        // Call when the strokes past `position` are replaced. Run the function that it returns
        // once the work in hand has stopped.
        branchAt(position) {
            branch += 1;
            return () => {
                held = held.filter((at) => at <= position);
                applying = null;
                return darkroom.forgetAfter(position);
            };
        },
    };
}
