import difference from 'lodash/difference';
import map from 'lodash/map';
import minBy from 'lodash/minBy';
import { packPoints } from '../geometry';
import { blankMask } from '../mask';
import { onFileThread } from '../threads/threads';
import { SNAPSHOT_EVERY } from './storedMasks';

// Makes the full-size mask of any state on the photo thread: from the nearest mask that is held
// there or stored, it applies the strokes that follow, and keeps each result.
export function createReplay({ photo, photoThread, history, caches }) {
    const size = { width: photo.width, height: photo.height };
    const allIndexes = blankMask(size).tiles.map((_, index) => index);
    // The positions of snapshots that need an earlier one which is missing or spoiled.
    const incomplete = new Set();
    let held = [];
    let applying = null;

    const holds = (state) => held.some(({ key }) => key === state.key);
    const heldStates = () => held.filter(history.includes);
    const nearestHeld = (position) =>
        Math.max(
            -1,
            ...heldStates().map((state) => (state.position <= position ? state.position : -1)),
        );

    async function keep(job, ...args) {
        held = await photoThread.run(job, ...args, history.get().cursor);
    }

    // Null if the state's file is missing or spoiled.
    async function readTiles(state, indexes) {
        const file = await caches.readMask(state.position);
        const changes = file && (await onFileThread('decodeTiles', file, size, indexes));
        if (file && !changes && history.includes(state)) caches.discardMask(state.position);
        return changes;
    }

    // The held mask to build a stored one on, and the tiles that may differ from it. One from since
    // the last snapshot `isEarlier`, and needs just the one file. A later one is what Undo has.
    async function chooseBase(position) {
        const from = nearestHeld(position);
        if (from >= Math.max(0, position - SNAPSHOT_EVERY)) {
            return { base: history.stateAt(from), indexes: allIndexes, isEarlier: true };
        }
        const later = heldStates().filter((state) => state.position > position);
        const base = minBy(later, 'position') ?? null;
        const indexes = base ? await photoThread.run('changedIndexes', base, position) : allIndexes;
        return { base, indexes, isEarlier: false };
    }

    // Goes back through the snapshots until it has every tile that it needs. If a file is missing
    // or spoiled, the state is left unheld, but for the start, which is then blank.
    async function load(state) {
        const { base, indexes, isEarlier } = await chooseBase(state.position);
        const loaded = [];
        let wanted = indexes;
        for (let position = state.position; wanted.length > 0; position -= SNAPSHOT_EVERY) {
            const changes = await readTiles(history.stateAt(position), wanted);
            if (!changes && state.position === 0) return keep('keepLoaded', state, null, []);
            if (!changes && position < state.position) incomplete.add(state.position);
            if (!changes || !history.includes(state)) return;
            loaded.push({ position, changes });
            wanted = isEarlier ? [] : difference(wanted, map(changes, 'index'));
        }
        incomplete.delete(state.position);
        await keep('keepLoaded', state, base, loaded);
    }

    // What a lost stroke painted is known only if a mask was stored straight after it.
    async function passLostStroke(state, before) {
        if (history.includes(state)) await load(state);
        if (!holds(state)) await keep('repeatMask', state, before);
    }

    async function applySome(position) {
        const [before, state] = [position - 1, position].map(history.stateAt);
        if (applying?.key !== state.key) {
            const { points = [], ...rest } = await history.strokeAt(position);
            applying = { key: state.key, stroke: { ...rest, points: packPoints(points) }, done: 0 };
        }
        const { stroke } = applying;
        if (stroke.mode === 'lost') return passLostStroke(state, before);
        applying.done = await photoThread.advance('stroke', state.key, [stroke, before]);
        if (applying.done < 1) return;
        await keep('keepStroke', state);
        applying = null;
    }

    // Takes one short step toward a state that is not held.
    function stepToward({ position }) {
        const from = nearestHeld(position);
        const stored = caches.nearestMask(position);
        const previous = stored - SNAPSHOT_EVERY;
        if (incomplete.has(stored) && from < previous) return stepToward({ position: previous });
        // One stroke is quicker than a file.
        const prefersFile = from < 0 || stored > from + 1;
        return prefersFile ? load(history.stateAt(stored)) : applySome(from + 1);
    }

    return {
        holds,
        heldStates,
        // How many strokes remain to be applied, counting a part of the one in hand.
        distanceTo({ position }) {
            const from = Math.max(nearestHeld(position), caches.nearestMask(position));
            return Math.max(0, position - from - (applying?.done ?? 0));
        },
        stepToward,
    };
}
