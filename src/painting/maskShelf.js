'worklet';
import { TILE } from './mask';

const MOST_MASKS = 120;

// Masks by position in the history. Over budget, those farthest from the cursor go first.
export function createMaskShelf(budgetBytes) {
    const masks = new Map();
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
        if (masks.has(position)) countTiles(masks.get(position), -1);
        masks.delete(position);
    }

    const positions = () => Array.from(masks.keys());
    const isOverfull = () => tileUses.size * TILE * TILE > budgetBytes || masks.size > MOST_MASKS;

    return {
        positions,
        get: (position) => masks.get(position),
        put(position, mask, cursor) {
            remove(position);
            masks.set(position, mask);
            countTiles(mask, 1);
            // A mask ahead of the cursor is one stroke to remake; one behind can be nineteen.
            const remoteness = (other) => (other > cursor ? 8 * (other - cursor) : cursor - other);
            const spare = positions()
                .filter((other) => other !== position && Math.abs(other - cursor) > 1)
                .sort((a, b) => remoteness(a) - remoteness(b));
            while (spare.length > 0 && isOverfull()) remove(spare.pop());
        },
        forgetAfter(position) {
            positions()
                .filter((other) => other > position)
                .forEach(remove);
        },
    };
}
