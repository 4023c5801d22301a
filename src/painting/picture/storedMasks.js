import { onFileThread } from '../threads/threads';

export const SNAPSHOT_EVERY = 20;

// Writes a draft's mask and snapshots from the masks that the photo thread holds.
export function createStoredMasks({ photoThread, replay, history, caches }) {
    const snapshotsTried = new Set();

    async function store(kind, state) {
        if (await caches.hasMask(kind, state.position)) return;
        const file = await onFileThread('encodeMask', await photoThread.run('readMask', state));
        if (history.includes(state)) await caches.keepMask(kind, state.position, file);
    }

    const isDue = ({ position, key }) =>
        position > 0 && position % SNAPSHOT_EVERY === 0 && !snapshotsTried.has(key);

    return {
        snapshotsDue: () => replay.heldStates().filter(isDue),
        storeSnapshot(state) {
            snapshotsTried.add(state.key);
            return store('snapshot', state);
        },
        storeMask: (state) => store('mask', state),
    };
}
