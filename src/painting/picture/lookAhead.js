import range from 'lodash/range';
import reject from 'lodash/reject';
import { SNAPSHOT_EVERY } from './storedMasks';

const NEIGHBOURS = [-1, 1, -2, -3];
// A little over one, which leaves the first few steps free for loading a snapshot.
const STROKES_PER_UNDO = 1.5;
// Making more than this would push the first ones out of the cache.
const MASKS_BEHIND = SNAPSHOT_EVERY + 5;

// The states to prepare before the user asks for them, so that Undo and Redo only swap a
// reference. Each is offered only until it has been made once: a full cache may drop it again.
export function createLookAhead(history, replay) {
    let lastCursor = history.get().cursor;
    let isUndoing = false;
    // While the user undoes: the first state on their way that has no mask.
    let missing = null;
    let masks = [];
    let previews = [];

    const statesAt = (positions) => positions.map(history.stateAt).filter(history.includes);

    // The strokes from its snapshot up are replayed only as those above it are undone.
    function partWayTo({ position }) {
        const room = MASKS_BEHIND - (lastCursor - position);
        return history.stateAt(Math.min(position, position - (position % SNAPSHOT_EVERY) + room));
    }

    return {
        plan() {
            const { cursor } = history.get();
            if (cursor !== lastCursor) isUndoing = cursor < lastCursor;
            lastCursor = cursor;
            const behind = statesAt(isUndoing ? range(cursor - 1, cursor - MASKS_BEHIND, -1) : []);
            [missing] = reject(behind, replay.holds);
            previews = statesAt(NEIGHBOURS.map((offset) => cursor + offset));
            masks = missing ? [...previews, partWayTo(missing)] : previews;
        },
        nextMask() {
            masks = reject(masks, replay.holds);
            return masks[0];
        },
        // Whether a held Undo, going on now, would run into a mask that is far from made.
        isOutpaced() {
            if (!missing || masks.every(replay.holds)) return false;
            const stepsLeft = lastCursor + Math.min(...NEIGHBOURS) - missing.position;
            return stepsLeft > 0 && replay.distanceTo(missing) > stepsLeft * STROKES_PER_UNDO;
        },
        nextPreview(isShown) {
            previews = reject(previews, isShown);
            return previews.find(replay.holds);
        },
    };
}
