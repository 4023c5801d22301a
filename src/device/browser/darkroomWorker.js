import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { expose } from 'comlink';
import { createDarkroom } from '../../painting/darkroom/darkroom';
import { createRaster } from '../raster';

const darkroom = LoadSkiaWeb({ locateFile: (file) => `${self.location.origin}/${file}` }).then(
    () => {
        const Skia = JsiSkApi(globalThis.CanvasKit);
        return createDarkroom(Skia, createRaster(Skia));
    },
);

expose(async (job, args) => (await darkroom)[job](...args));
