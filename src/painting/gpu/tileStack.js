'worklet';
import { TILE } from '../mask';
import { SURFACE_SIDE } from './graphics';
import { disposing } from './skiaObjects';

export const PACKED_TILE = { width: TILE / 4, height: TILE };
export const TILES_PER_READ = SURFACE_SIDE / TILE;

// Draws a strip of packed mask rows for each job, one under another, and reads many back at once.
// A job is { tile, top, count, width, makeShader(own) }. It gives its tile with those rows new.
export function renderTileRows(graphics, jobs) {
    const results = [];
    for (let first = 0; first < jobs.length; first += TILES_PER_READ) {
        const batch = jobs.slice(first, first + TILES_PER_READ);
        let height = 0;
        disposing((own) => {
            const starts = batch.map(({ top, count, width, makeShader }) => {
                // One column more than is needed, for a filter to read at the mask's edge.
                const columns = Math.min(PACKED_TILE.width, Math.ceil(width / 4) + 1);
                const rows = { x: 0, y: top, width: columns, height: count };
                graphics.fill(own(makeShader(own)), rows, height);
                height += count;
                return height - count;
            });
            const bytes = graphics.read({ width: PACKED_TILE.width, height });
            batch.forEach(({ tile, top, count }, i) => {
                const copy = tile?.slice() ?? new Uint8Array(TILE * TILE);
                copy.set(bytes.subarray(starts[i] * TILE, (starts[i] + count) * TILE), top * TILE);
                results.push(copy);
            });
        });
    }
    return results;
}
