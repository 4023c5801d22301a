'worklet';
import { srgbToLab } from '../color';
import { boundsOf } from '../geometry';
import { meanColor, TARGET_PATCH_RADIUS } from '../gpu/meanColor';
import { paintTiles } from '../gpu/paintTiles';
import { planStroke } from '../gpu/strokePlan';
import { TILES_PER_READ } from '../gpu/tileStack';
import { withTiles } from '../mask';
import { blockAt } from './photo';

export function targetColor(photo, point) {
    return meanColor(blockAt(photo, point), point, TARGET_PATCH_RADIUS);
}

// A tap can end before its target has been read. The landing point then gives the same one.
function withTarget(photo, stroke) {
    if (stroke.mode !== 'smart' || stroke.targetLab) return stroke;
    return { ...stroke, targetLab: srgbToLab(targetColor(photo, stroke.points[0])) };
}

// Applying a stroke at full size as a task: a step for each few tiles, then the new mask.
export function strokeTask(graphics, photo, before, stroke) {
    if (stroke.mode === 'lost') return { steps: [], finish: () => before };
    const plan = planStroke(withTarget(photo, stroke), 0, { ...boundsOf(photo), scale: 1 });
    const sources = { before, soFar: before, photoUnder: (rect) => blockAt(photo, rect) };
    const changes = new Array(Math.ceil(plan.tiles.length / TILES_PER_READ)).fill(null);
    return {
        steps: changes.map((_, step) => () => {
            const tiles = plan.tiles.slice(step * TILES_PER_READ, (step + 1) * TILES_PER_READ);
            changes[step] = paintTiles(graphics, { ...plan, tiles }, sources);
        }),
        finish: () => withTiles(before, changes.flat()),
    };
}
