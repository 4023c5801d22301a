import chunk from 'lodash/chunk';
import { joinSnapshot } from '../encoding/snapshotFile';
import { forSkia } from '../gpu/mainGraphics';
import { ONE_TILE, TILE } from '../mask';
import { onFileThread } from '../threads/threads';

export const SNAPSHOT_EVERY = 20;
// The others hold only the tiles that have changed, so loading one reads at most ten files.
const WHOLE_SNAPSHOT_EVERY = 200;
// Copying a whole mask between threads would hold up a touch on both, so it goes 2 MB at a time.
const TILES_PER_CROSSING = 32;

// Writes a draft's mask and snapshots from the masks that the photo thread holds.
export function createStoredMasks({ photo, photoThread, replay, history, caches }) {
    const snapshotsTried = new Set();

    async function encodeMask(state) {
        const { width, height } = photo;
        const bytes = new Uint8Array(width * height);
        const rows = Math.ceil((TILES_PER_CROSSING * TILE * TILE) / width);
        for (let y = 0; y < height; y += rows) {
            const area = { x: 0, y, width, height: Math.min(rows, height - y) };
            bytes.set(await photoThread.run('readMask', state, area), y * width);
        }
        return onFileThread('encodePng', forSkia(bytes), { width, height });
    }

    async function encodeTile({ index, tile }) {
        return { index, png: tile ? await onFileThread('encodePng', tile, ONE_TILE) : [] };
    }

    async function encodeSnapshot(state) {
        const previous = state.position - SNAPSHOT_EVERY;
        const since = previous % WHOLE_SNAPSHOT_EVERY === 0 ? -1 : previous;
        const indexes = await photoThread.run('changedIndexes', state, since);
        const batches = [];
        const entries = [];
        // All are read first, as the mask may be evicted while they are encoded.
        for (const some of chunk(indexes, TILES_PER_CROSSING))
            batches.push(await photoThread.run('readTiles', state, some));
        for (const tiles of batches) entries.push(...(await Promise.all(tiles.map(encodeTile))));
        return joinSnapshot(entries);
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
