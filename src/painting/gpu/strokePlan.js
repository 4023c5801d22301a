'worklet';
import { brushProfile } from '../brush';
import { TILE, tileRect } from '../mask';

// Segments are judged against cells smaller than a tile, which a brush can cover solidly.
const CELL = TILE / 4;
const CELL_RADIUS = CELL * Math.SQRT1_2;

// Works out which of a stroke's segments can be the nearest to some pixel of each tile, so that
// a long scribble costs what it covers, and not how often it goes over it.
// A frame is { x, y, width, height, scale }: a rectangle of the photo once it is scaled.
export function createStrokePlan({ brush, pixelsPerPoint, points }, frame) {
    const profile = brushProfile(brush, pixelsPerPoint);
    const outer = profile.outer * frame.scale;
    const fade = profile.fade * frame.scale;
    const columns = Math.ceil(frame.width / CELL);
    const rows = Math.ceil(frame.height / CELL);
    // Every pixel of a cell is `within` of one of its `segments`.
    const cells = new Array(columns * rows).fill(null);
    const tiles = new Map();

    // Segment i ends at point i. The first is a dot.
    function segmentAt(i) {
        const from = points[Math.max(0, i - 1)];
        const x = from.x * frame.scale - frame.x;
        const y = from.y * frame.scale - frame.y;
        const dx = points[i].x * frame.scale - frame.x - x;
        return { x, y, dx, dy: points[i].y * frame.scale - frame.y - y };
    }

    function openCell(column, row) {
        const cell = { within: outer, segments: [], distances: [] };
        const index = (row >> 2) * Math.ceil(columns / 4) + (column >> 2);
        tiles.set(index, (tiles.get(index) ?? []).concat(cell));
        cells[row * columns + column] = cell;
        return cell;
    }

    const firstCell = (at, step) =>
        Math.max(0, Math.floor((at + Math.min(step, 0) - outer) / CELL));
    const endCell = (at, step) => Math.ceil((at + Math.max(step, 0) + outer) / CELL);

    return {
        outer,
        fade,
        // Gives the number of cells looked at, as a measure of the time taken.
        addSegment(i) {
            const { x, y, dx, dy } = segmentAt(i);
            const lengthSquared = dx * dx + dy * dy || 1;
            const solid = outer - fade;
            const left = firstCell(x, dx);
            const right = Math.min(columns, endCell(x, dx));
            const bottom = Math.min(rows, endCell(y, dy));
            let effort = 1;
            for (let row = firstCell(y, dy); row < bottom; row++) {
                for (let column = left; column < right; column++, effort++) {
                    const known = cells[row * columns + column];
                    if (known && known.within < solid) continue;
                    const toX = (column + 0.5) * CELL - x;
                    const toY = (row + 0.5) * CELL - y;
                    const along = (toX * dx + toY * dy) / lengthSquared;
                    const t = along < 0 ? 0 : along > 1 ? 1 : along;
                    const distance = Math.hypot(toX - t * dx, toY - t * dy);
                    if (distance - CELL_RADIUS >= (known ? known.within : outer)) continue;
                    const cell = known ?? openCell(column, row);
                    if (distance + CELL_RADIUS < cell.within) cell.within = distance + CELL_RADIUS;
                    cell.segments.push(i);
                    cell.distances.push(distance);
                }
            }
            return effort;
        },
        tilesReached: () => Array.from(tiles.keys()),
        // In the tile's own coordinates.
        segmentsFor(index) {
            const needed = new Set();
            tiles.get(index).forEach(({ within, segments, distances }) => {
                // The segment that covered a cell solidly makes all others needless.
                const first = within < outer - fade ? segments.length - 1 : 0;
                for (let n = first; n < segments.length; n++) {
                    if (distances[n] - CELL_RADIUS < within) needed.add(segments[n]);
                }
            });
            const corner = tileRect(frame, index);
            return Array.from(needed, (i) => {
                const { x, y, dx, dy } = segmentAt(i);
                return { x: x - corner.x, y: y - corner.y, dx, dy };
            });
        },
    };
}
