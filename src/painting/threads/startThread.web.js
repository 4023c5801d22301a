import lastingWorker from '../../device/browser/lastingWorker';

export default function startThread() {
    return lastingWorker(() => new Worker(new URL('./pixelWorker', window.location.href)));
}
