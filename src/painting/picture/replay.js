import { blankMask } from '../mask';
import { onFileThread } from '../threads/threads';

// Makes the full-size mask of any state on the photo thread: from the nearest mask that is held
// there or stored, it applies the strokes that follow, and keeps each result.
export function createReplay({ photo, photoThread, history, caches }) {
    const size = { width: photo.width, height: photo.height };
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

    // Leaves the state unheld if its file is missing or spoiled. The start is then blank.
    async function load(state) {
        const file = await caches.readMask(state.position);
        const stored = file && (await onFileThread('decodeMask', file, size));
        if (file && !stored && history.includes(state)) caches.discardMask(state.position);
        const mask = stored ?? (state.position === 0 ? blankMask(size) : null);
        if (mask) await keep('keepMask', state, mask);
    }

    // What a lost stroke painted is known only if a mask was stored straight after it.
    async function passLostStroke(state, before) {
        if (history.includes(state)) await load(state);
        if (!holds(state)) await keep('repeatMask', state, before);
    }

    async function applySome(position) {
        const [before, state] = [position - 1, position].map(history.stateAt);
        if (applying?.key !== state.key) {
            applying = { key: state.key, stroke: await history.strokeAt(position), done: 0 };
        }
        const { stroke } = applying;
        if (stroke.mode === 'lost') return passLostStroke(state, before);
        applying.done = await photoThread.advance('stroke', state.key, [stroke, before]);
        if (applying.done < 1) return;
        await keep('keepStroke', state);
        applying = null;
    }

    return {
        holds,
        heldStates,
        // How many strokes remain to be applied, counting a part of the one in hand.
        distanceTo({ position }) {
            const from = Math.max(nearestHeld(position), caches.nearestMask(position));
            return Math.max(0, position - from - (applying?.done ?? 0));
        },
        // Takes one short step toward a state that is not held.
        stepToward({ position }) {
            const from = nearestHeld(position);
            const stored = caches.nearestMask(position);
            // One stroke is quicker than a file, and shares its neighbour's tiles.
            const prefersFile = from < 0 || stored > from + 1;
            return prefersFile ? load(history.stateAt(stored)) : applySome(from + 1);
        },
    };
}
