'worklet';

// Remembers the position in the history at which each tile appeared. Tiles are never changed, so
// this tells what some strokes altered without comparing a pixel.
export function createTileOrigins() {
    const origins = new WeakMap();
    return {
        note(tiles, position) {
            tiles.forEach((tile) => tile && !origins.has(tile) && origins.set(tile, position));
        },
        // The indexes of a mask's tiles that are newer than a position. Blank ones date from 0.
        indexesAfter: (mask, position) =>
            mask.tiles.flatMap((tile, index) => ((origins.get(tile) ?? 0) > position ? index : [])),
    };
}
