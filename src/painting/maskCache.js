'worklet';
import { TILE } from './mask';

const MOST_MASKS = 120;

// Masks by their state in the history, one for each position. Over budget, those farthest from
// the cursor go first.
export function createMaskCache(budgetBytes) {
    const entries = new Map();
    const tileUses = new Map();

    function countTiles(mask, change) {
        mask.tiles.forEach((tile) => {
            if (!tile) return;
            const uses = (tileUses.get(tile) ?? 0) + change;
            if (uses > 0) tileUses.set(tile, uses);
            else tileUses.delete(tile);
        });
    }

    function remove(position) {
        if (entries.has(position)) countTiles(entries.get(position).mask, -1);
        entries.delete(position);
    }

    const isOverfull = () => tileUses.size * TILE * TILE > budgetBytes || entries.size > MOST_MASKS;

    return {
        states: () => Array.from(entries.values(), ({ state }) => state),
        get({ position, key }) {
            const entry = entries.get(position);
            return entry?.state.key === key ? entry.mask : undefined;
        },
        put(state, mask, cursor) {
            remove(state.position);
            entries.set(state.position, { state, mask });
            countTiles(mask, 1);
            // A mask ahead of the cursor is one stroke to remake; one behind can be nineteen.
            const remoteness = (other) => (other > cursor ? 19 * (other - cursor) : cursor - other);
            const spare = Array.from(entries.keys())
                .filter((other) => other !== state.position && Math.abs(other - cursor) > 1)
                .sort((a, b) => remoteness(a) - remoteness(b));
            while (spare.length > 0 && isOverfull()) remove(spare.pop());
        },
    };
}
