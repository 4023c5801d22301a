import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { serveCalls } from '../../device/browser/lastingWorker';
import { createJobs } from '../fullSize/jobs';
import { createRaster } from '../gpu/raster';

serveCalls(async () => {
    await LoadSkiaWeb({ locateFile: (file) => `${self.location.origin}/${file}` });
    const Skia = JsiSkApi(globalThis.CanvasKit);
    const jobs = createJobs(Skia, createRaster(Skia));
    return (job, ...args) => jobs[job](...args);
});
