// The full-size engine alone: no drafts, no session and no thread.
import { Skia } from '@shopify/react-native-skia';
import { createRaster } from '../../../src/device/raster';
import { createDarkroom } from '../../../src/painting/darkroom/darkroom';
import { maskLevels } from '../../support/pictures';

export default async function openEngine(file) {
    const jobs = createDarkroom(Skia, createRaster(Skia));
    let position = 0;
    jobs.openPhoto('photo', new Uint8Array(file));
    jobs.loadMask(0, null, 0);

    return {
        // Gives the mask after the stroke.
        apply(stroke) {
            position += 1;
            const stepCount = jobs.beginStroke({ ...stroke, seq: position });
            for (let step = 0; step < stepCount; step++) jobs.runStep('stroke', step);
            jobs.finishStroke(position, position);
            return maskLevels(jobs.encodeMask(position));
        },
    };
}
