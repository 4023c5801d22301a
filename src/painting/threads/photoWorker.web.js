import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import { giveAway, serveCalls } from '../../device/browser/lastingWorker';
import { createPhotoJobs } from '../fullSize/photoJobs';

serveCalls(async () => {
    await LoadSkiaWeb({ locateFile: (file) => `${self.location.origin}/${file}` });
    const Skia = JsiSkApi(globalThis.CanvasKit);
    const jobs = createPhotoJobs(Skia);
    return (job, ...args) => giveAway(jobs[job](...args));
});
