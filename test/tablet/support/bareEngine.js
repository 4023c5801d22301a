// The full-size engine alone: no drafts, no session and no thread.
import { Skia } from '@shopify/react-native-skia';
import { createJobs } from '../../../src/painting/fullSize/jobs';
import { packPoints } from '../../../src/painting/geometry';
import { createRaster } from '../../../src/painting/gpu/raster';
import { blankMask } from '../../../src/painting/mask';
import levelsOf from './levelsOf';

export default async function openEngine(file) {
    const jobs = createJobs(Skia, createRaster(Skia));
    let state = { position: 0, key: 0 };
    jobs.keepMask(state, blankMask(jobs.openPhoto('photo', new Uint8Array(file))), 0);

    function runTask(kind, ...args) {
        jobs.begin(kind, args);
        while (jobs.advance(kind) < 1);
    }

    return {
        // Gives the mask after the stroke.
        apply(stroke) {
            runTask('stroke', { ...stroke, points: packPoints(stroke.points) }, state);
            state = { position: state.position + 1, key: state.key + 1 };
            jobs.keepStroke(state, state.position);
            return levelsOf(jobs.readMask(state));
        },
        // Gives the saved JPEG.
        save(size) {
            runTask('output', state, size);
            return Buffer.from(jobs.finish('output'));
        },
        chooseTarget: jobs.chooseTarget,
        close: jobs.closePhoto,
    };
}
