import { SNAPSHOT_EVERY } from './storedMasks';

const NEIGHBOURS = [-1, 1, -2, -3];
// A little over one, which leaves the first few steps free for loading a snapshot.
const STROKES_PER_UNDO = 1.5;

// The states to prepare before the user asks for them, so that Undo and Redo only swap a
// reference. Each is offered only until it has been made once: a full cache may drop it again.
export function createLookAhead(history) {
    let lastCursor = history.get().cursor;
    let isUndoing = false;
    let masks = [];
    let previews = [];

    const statesAt = (positions) => positions.map(history.stateAt).filter(history.includes);

    return {
        plan() {
            const { cursor } = history.get();
            if (cursor !== lastCursor) isUndoing = cursor < lastCursor;
            lastCursor = cursor;
            previews = statesAt(NEIGHBOURS.map((offset) => cursor + offset));
            // The strokes under the next snapshot down are replayed while those over it are undone.
            const nextSnapshot = Math.floor((cursor - 1) / SNAPSHOT_EVERY) * SNAPSHOT_EVERY;
            masks = previews.concat(statesAt(isUndoing ? [nextSnapshot - 1] : []));
        },
        nextMask(isHeld) {
            masks = masks.filter((state) => !isHeld(state));
            return masks[0];
        },
        // Whether a held Undo, going on now, would run into a mask that is far from made.
        isOutpaced: (distanceTo) =>
            masks.some((state) => {
                const stepsLeft = lastCursor + Math.min(...NEIGHBOURS) - state.position;
                return stepsLeft > 0 && distanceTo(state) > stepsLeft * STROKES_PER_UNDO;
            }),
        nextPreview(isHeld, isShown) {
            previews = previews.filter((state) => !isShown(state));
            return previews.find(isHeld);
        },
    };
}
