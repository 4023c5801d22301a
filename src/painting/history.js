import { createStore } from '../utilities/store';

// The strokes and the cursor: the truth about a draft. They change only through `add`, `step`
// and `setTarget`, which only the user's input calls, and the journal is told at once.
//
// A state, { position, key }, names the result of the strokes up to a position. A stroke that
// replaces undone ones gets a new key, so nothing made for them can be taken for it.
export function createHistory(journal) {
    const { cursor, strokeCount } = journal.opened;
    const store = createStore({ cursor, strokeCount });
    const addedKeys = new Map();
    let addedCount = 0;

    const stateAt = (position) => ({ position, key: addedKeys.get(position) ?? `${position}` });
    const includes = ({ position, key }) =>
        position >= 0 && position <= store.get().strokeCount && stateAt(position).key === key;

    return {
        // All that the picture and the screens are given.
        reader: {
            get: store.get,
            subscribe: store.subscribe,
            stateAt,
            includes,
            current: () => stateAt(store.get().cursor),
            strokeAt: journal.strokeAt,
        },
        // Gives the state after the stroke.
        add(stroke) {
            const seq = store.get().cursor + 1;
            journal.append({ ...stroke, seq });
            addedKeys.set(seq, `added ${++addedCount}`);
            store.set({ cursor: seq, strokeCount: seq });
            return stateAt(seq);
        },
        step(offset) {
            const state = stateAt(store.get().cursor + offset);
            if (!includes(state)) return;
            journal.moveCursor(state.position);
            store.set({ cursor: state.position });
        },
        // Completes a Smart stroke whose finger lifted before its target was known.
        setTarget(state, { targetLab, match }) {
            if (includes(state)) journal.setTarget(state.position, { targetLab, match });
        },
    };
}
