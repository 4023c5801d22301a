'worklet';
import { blankMask, TILE, tileArea, tilesDiffer } from '../mask';
import { matchFor } from '../smart/match';
import { renderTiles, sampleTiles } from './packedTiles';
import { SEGMENTS_PER_PASS } from './shaders';
import { disposing } from './skiaObjects';
import { createStrokePlan } from './strokePlan';

const MODES = ['smart', 'color', 'erase'];
// A few milliseconds of planning, without a JIT.
const CELLS_PER_STEP = 15_000;

// The part of a tile that some segments can change. Never empty.
function areaReached(segments, outer, size) {
    const along = (axis, step, side) => {
        const ends = segments.flatMap((segment) => [segment[axis], segment[axis] + segment[step]]);
        const start = Math.min(size[side] - 1, Math.max(0, Math.floor(Math.min(...ends) - outer)));
        const end = Math.min(size[side], Math.ceil(Math.max(...ends) + outer));
        return { [axis]: start, [side]: Math.max(1, end - start) };
    };
    return { ...along('x', 'dx', 'width'), ...along('y', 'dy', 'height') };
}

// Applying a stroke to a frame's mask, from `firstPoint` on, as a task (see fullSize/tasks.js).
// It works from the mask `before` the stroke and keeps what the stroke has done `soFar`, so a
// stroke can be applied in pieces without building up on itself.
// `photoUnder(rect)` gives the { shader, rect } of the photo's pixels that holds a tile.
// `sharesUnchanged` spends a comparison on each tile, to keep the old one if nothing in it changed.
export function strokeTask(graphics, stroke, sources) {
    const { frame, firstPoint, before, soFar, photoUnder, tilesPerStep, sharesUnchanged } = sources;
    if (!MODES.includes(stroke.mode)) throw new Error(`Unknown stroke mode: ${stroke.mode}`);
    const plan = createStrokePlan(stroke, frame);
    const erases = stroke.mode === 'erase';
    const brushUniforms = [plan.outer, plan.fade, stroke.brush.opacity, erases ? 1 : 0];
    const match = matchFor(stroke, frame.scale);
    const sharedUniforms = match.uniforms.concat(brushUniforms);
    const tiles = soFar.tiles.slice();
    let nextPoint = firstPoint;
    let reached = null;
    let begun = 0;
    let unfinished = [];

    function planSome() {
        for (let effort = 0; effort < CELLS_PER_STEP && nextPoint < stroke.points.length;) {
            effort += plan.addSegment(nextPoint++);
        }
        if (nextPoint < stroke.points.length) return;
        reached = plan.tilesReached().filter((index) => tiles[index] || !erases);
    }

    function jobFor(index, segments, row, masks) {
        const rect = tileArea(frame, index);
        const photo = photoUnder(rect);
        const uniforms = sharedUniforms.concat(
            [rect.x - photo.rect.x, rect.y - photo.rect.y, row * TILE, segments.length],
            segments.flatMap(({ x, y, dx, dy }) => [x, y, dx, dy]),
            new Array((SEGMENTS_PER_PASS - segments.length) * 4).fill(0),
        );
        return {
            tile: tiles[index],
            area: areaReached(segments, plan.outer, rect),
            makeShader: () => graphics.shader(match.shader, uniforms, [photo.shader, ...masks]),
        };
    }

    function paintOnePass() {
        const old = unfinished.map(({ index }) => before.tiles[index]);
        const latest = unfinished.map(({ index }) => tiles[index]);
        disposing((own) => {
            const base = own(sampleTiles(graphics, old));
            const isUntouched = latest.every((tile, row) => tile === old[row]);
            const masks = [base, isUntouched ? base : own(sampleTiles(graphics, latest))];
            const jobs = unfinished.map(({ index, segments }, row) =>
                jobFor(index, segments.splice(0, SEGMENTS_PER_PASS), row, masks),
            );
            renderTiles(graphics, jobs).forEach((tile, row) => {
                const isNew = !sharesUnchanged || tilesDiffer(tile, latest[row]);
                if (isNew) tiles[unfinished[row].index] = tile;
            });
        });
        unfinished = unfinished.filter(({ segments }) => segments.length > 0);
    }

    return {
        advance() {
            if (!reached) planSome();
            if (!reached) return 0;
            for (; begun < reached.length && unfinished.length < tilesPerStep; begun++) {
                const index = reached[begun];
                unfinished.push({ index, segments: plan.segmentsFor(index) });
            }
            if (unfinished.length === 0) return 1;
            paintOnePass();
            return (begun - unfinished.length) / reached.length;
        },
        finish: () => ({ width: soFar.width, height: soFar.height, tiles }),
    };
}

// One for each rule's shader.
const TRIAL_STROKES = [
    null,
    { rule: 'shades', tolerance: 5, hueBelow: 5, hueAbove: 5, chromaFloor: 0, colorfulness: 0 },
].map((match) => ({
    match,
    mode: 'color',
    brush: { sizePx: 5, softness: 0, hardness: 100, opacity: 100, tolerance: 5 },
    pixelsPerPoint: 1,
    points: [{ x: 0, y: 0 }],
}));

// A GPU compiles a shader and uploads a photo at their first use, which must not be a touch.
// So one pixel is painted at `scale`, of `photoShader` if there is one, and thrown away.
export function compileStrokeShaders(graphics, scale, photoShader) {
    const frame = { x: 0, y: 0, width: 1, height: 1, scale };
    const blank = blankMask(frame);
    disposing((own) => {
        const shader = photoShader ?? own(sampleTiles(graphics, blank.tiles));
        const photoUnder = () => ({ shader, rect: frame });
        const sources = { frame, firstPoint: 0, before: blank, soFar: blank, tilesPerStep: 1 };
        TRIAL_STROKES.forEach((stroke) =>
            strokeTask(graphics, stroke, { ...sources, photoUnder }).advance(),
        );
    });
}
