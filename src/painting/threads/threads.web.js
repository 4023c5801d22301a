import lastingWorker, { giveAway } from '../../device/browser/lastingWorker';

// A call whose bytes were copied can be made again if the worker dies.
const MOST_COPIED_BYTES = 4_000_000;
const giveAwayIfLarge = (arg) => (arg.length > MOST_COPIED_BYTES ? giveAway(arg) : arg);

// Both start now, while there is a connection.
const photoWorker = lastingWorker(() => new Worker(new URL('./photoWorker', window.location.href)));
const fileWorker = lastingWorker(() => new Worker(new URL('./fileWorker', window.location.href)));

export const onPhotoThread = photoWorker;
export const onFileThread = (job, ...args) => fileWorker(job, ...args.map(giveAwayIfLarge));
