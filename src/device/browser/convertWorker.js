import drawAsJpeg from './drawAsJpeg';
import { serveCalls } from './lastingWorker';

serveCalls(async () => drawAsJpeg);
