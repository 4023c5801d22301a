// The full-size engine alone: no drafts, no session and no thread.
import { Skia } from '@shopify/react-native-skia';
import { createPhotoJobs } from '../../../src/painting/fullSize/photoJobs';
import { boundsOf, packPoints } from '../../../src/painting/geometry';
import { createGraphics } from '../../../src/painting/gpu/graphics';
import { blankMask } from '../../../src/painting/mask';
import { OUTPUT_QUALITY } from '../../../src/painting/outputSize';

export default async function openEngine(file) {
    const jobs = createPhotoJobs(Skia);
    let state = { position: 0, key: 0 };
    const photo = jobs.openPhoto('photo', new Uint8Array(file));
    jobs.keepMask(state, blankMask(photo), 0);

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
            return jobs.readMask(state, boundsOf(photo));
        },
        // Gives the saved JPEG.
        save(size) {
            runTask('output', state, size);
            return Buffer.from(
                createGraphics(Skia).encodeJpeg(jobs.finish('output'), size, OUTPUT_QUALITY),
            );
        },
        chooseTarget: jobs.chooseTarget,
        close: jobs.closePhoto,
    };
}
