'worklet';
import { copyOverlap, TILE } from '../mask';
import { SURFACE_SIDE } from './graphics';
import { PIXELS, SAMPLING } from './pixelFormats';
import { disposing } from './skiaObjects';

// A tile's bytes, seen as RGBA pixels: each holds four neighbouring pixels of the mask.
const PACKED = { x: 0, y: 0, width: TILE / 4, height: TILE };
export const TILES_PER_READ = SURFACE_SIDE / PACKED.width;

// A shader of packed tiles, one under another, so that they cost one upload between them.
export function sampleTiles(graphics, tiles) {
    const bytes = tiles.some(Boolean) ? new Uint8Array(tiles.length * TILE * TILE) : null;
    tiles.forEach((tile, i) => tile && bytes.set(tile, i * TILE * TILE));
    const size = { width: PACKED.width, height: tiles.length * TILE };
    return graphics.sampleBytes(bytes, size, PIXELS.rgba, SAMPLING.nearest);
}

// With one column more than is needed, for a filter to read at the mask's edge.
function pack({ x, y, width, height }) {
    const left = Math.floor(x / 4);
    const right = Math.min(PACKED.width, Math.ceil((x + width) / 4) + 1);
    return { x: left, y, width: right - left, height };
}

// Draws up to TILES_PER_READ jobs side by side, and reads them back at once. A job is
// { tile, area, makeShader(own) }, and gives a copy of its tile with that area drawn anew.
export function renderTiles(graphics, jobs) {
    const size = { width: 0, height: 0 };
    const placed = jobs.map((job) => {
        const rect = pack(job.area);
        size.width += rect.width;
        size.height = Math.max(size.height, rect.height);
        return { ...job, rect, column: size.width - rect.width };
    });
    const bytes = graphics.render(size, () =>
        placed.forEach(({ makeShader, rect, column }) =>
            disposing((own) => graphics.fill(own(makeShader(own)), rect, column)),
        ),
    );
    return placed.map(({ tile, rect, column }) => {
        const copy = tile?.slice() ?? new Uint8Array(TILE * TILE);
        copyOverlap(bytes, { ...size, x: rect.x - column, y: rect.y }, copy, PACKED, 4, rect);
        return copy;
    });
}
