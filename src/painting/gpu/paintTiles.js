'worklet';
import { PIXELS, SAMPLING } from './pixelFormats';
import { SEGMENTS_PER_PASS } from './shaders';
import { rowsReached } from './strokePlan';
import { PACKED_TILE, renderTileRows } from './tileStack';

function strokeUniforms({ stroke, outer, fade }, segments, rect, photoRect) {
    const ends = segments.flatMap(({ from, to }) => [
        from.x - rect.x,
        from.y - rect.y,
        to.x - from.x,
        to.y - from.y,
    ]);
    return [
        rect.x - photoRect.x,
        rect.y - photoRect.y,
        outer,
        fade,
        stroke.brush.opacity,
        stroke.mode === 'erase' ? 1 : 0,
        stroke.mode === 'smart' ? 1 : 0,
        stroke.brush.tolerance,
    ].concat(
        stroke.targetLab ?? [0, 0, 0],
        segments.length,
        ends,
        new Array(SEGMENTS_PER_PASS * 4 - ends.length).fill(0),
    );
}

// Applies a planned stroke to some of its tiles and returns them as [{ index, tile }].
// It works from the mask `before` the stroke and keeps what the stroke has done `soFar`, so a
// stroke can be applied in pieces without building up on itself.
// `photoUnder(rect)` gives the { image, rect } of photo pixels that holds a tile.
export function paintTiles(graphics, plan, { before, soFar, photoUnder }) {
    const painted = plan.tiles.map((planned) => ({ ...planned, tile: soFar.tiles[planned.index] }));

    function jobFor({ index, rect, tile }, segments) {
        const makeShader = (own) => {
            const packed = (bytes) =>
                own(graphics.sampleBytes(bytes, PACKED_TILE, PIXELS.rgba, SAMPLING.nearest));
            const photo = photoUnder(rect);
            const base = packed(before.tiles[index]);
            return graphics.shader('stroke', strokeUniforms(plan, segments, rect, photo.rect), [
                own(graphics.sample(photo.image, SAMPLING.nearest)),
                base,
                tile === before.tiles[index] ? base : packed(tile),
            ]);
        };
        return { ...rowsReached(segments, rect, plan.outer), width: rect.width, tile, makeShader };
    }

    function runPass(entries, first) {
        const jobs = entries.map((entry) =>
            jobFor(entry, entry.segments.slice(first, first + SEGMENTS_PER_PASS)),
        );
        renderTileRows(graphics, jobs).forEach((tile, i) => {
            entries[i].tile = tile;
        });
        return entries.filter(({ segments }) => segments.length > first + SEGMENTS_PER_PASS);
    }

    let unfinished = painted.filter(({ tile }) => tile || plan.stroke.mode !== 'erase');
    for (let first = 0; unfinished.length > 0; first += SEGMENTS_PER_PASS) {
        unfinished = runPass(unfinished, first);
    }
    return painted.map(({ index, tile }) => ({ index, tile }));
}
