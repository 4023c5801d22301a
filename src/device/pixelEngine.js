import { Skia } from '@shopify/react-native-skia';
import once from 'lodash/once';
import { createGraphics } from '../painting/gpu/graphics';
import runInBackground from './background';
import { createRaster } from './raster';

export default {
    // This thread's own surface and shaders.
    graphics: once(() => createGraphics(Skia, createRaster(Skia))),
    // The darkroom's methods, run on the background thread. Each returns a promise.
    darkroom: new Proxy(
        {},
        {
            get:
                (_, job) =>
                (...args) =>
                    runInBackground(job, args),
        },
    ),
};
