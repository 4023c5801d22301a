import minBy from 'lodash/minBy';
import { blankMask, withTiles } from '../mask';
import { createPreview } from './preview';

// Supplies the display with previews and their exact masks, reduced on the photo thread.
// Each call takes one short step.
export function createPreviewUpdates({ photoThread, replay, history, display }) {
    // A preview is not shown until it has a mask.
    let unshown = null;
    let isCold = false;
    let isStopped = false;

    async function advance(kind, ...args) {
        const done = await photoThread.advance(kind, JSON.stringify(args), args);
        return done < 1 ? null : photoThread.run('finish', kind);
    }

    async function reduceMask(preview, state) {
        const known = preview.exactStates().filter(replay.holds);
        const since = minBy(known, ({ position }) => Math.abs(position - state.position)) ?? null;
        const base = since ? preview.maskAt(since) : blankMask(preview.frame);
        const changes = await advance('reduceMask', preview.frame, state, since);
        if (changes && history.includes(state)) {
            preview.putExact(state, withTiles(base, changes), history.get().cursor);
        }
    }

    async function reducePhoto(wanted) {
        const pixels = await advance('reducePhoto', wanted.frame, wanted.imageSize);
        if (!pixels || isStopped) return;
        unshown?.dispose();
        unshown = createPreview(wanted, pixels);
    }

    async function install() {
        display.install(unshown);
        unshown = null;
        isCold = true;
    }

    async function warmUp() {
        if ((await photoThread.run('surveySome')) < 1) return;
        isCold = false;
        // Home has done this, unless the thread or its GPU has been lost since.
        await photoThread.run('compileStrokeShaders');
        display.warmUp();
    }

    return {
        // The step toward showing a state exactly, or null if it must wait for the state's mask.
        stepToShow(state) {
            const wanted = display.missingPreview();
            if (wanted && !unshown?.fits(wanted)) return reducePhoto(wanted);
            if (wanted && unshown.isExactAt(state)) return install();
            const behind = wanted ? unshown : display.previewBehind(state);
            return replay.holds(state) ? reduceMask(behind, state) : null;
        },
        // The step that readies a new preview for the finger, if there is one.
        stepToWarmUp: () => isCold && warmUp(),
        stop() {
            isStopped = true;
            unshown?.dispose();
        },
    };
}
