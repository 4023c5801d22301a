import { onFileThread } from '../threads/threads';

export const SNAPSHOT_EVERY = 20;
// The others hold only the tiles that have changed, so loading one reads at most ten files.
const WHOLE_SNAPSHOT_EVERY = 200;

// Writes a draft's mask and snapshots from the masks that the photo thread holds.
export function createStoredMasks({ photoThread, replay, history, caches }) {
    const snapshotsTried = new Set();

    async function encodeMask(state) {
        return onFileThread('encodeMask', await photoThread.run('readMask', state));
    }

    async function encodeSnapshot(state) {
        const previous = state.position - SNAPSHOT_EVERY;
        const since = previous % WHOLE_SNAPSHOT_EVERY === 0 ? -1 : previous;
        return onFileThread('encodeSnapshot', await photoThread.run('changedTiles', state, since));
    }

    async function store(kind, state, encode) {
        if (await caches.hasMask(kind, state.position)) return;
        const file = await encode(state);
        if (history.includes(state)) await caches.keepMask(kind, state.position, file);
    }

    const isDue = ({ position, key }) =>
        position > 0 && position % SNAPSHOT_EVERY === 0 && !snapshotsTried.has(key);

    return {
        snapshotsDue: () => replay.heldStates().filter(isDue),
        storeSnapshot(state) {
            snapshotsTried.add(state.key);
            return store('snapshot', state, encodeSnapshot);
        },
        storeMask: (state) => store('mask', state, encodeMask),
    };
}
