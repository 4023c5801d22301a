import { wrap } from 'comlink';

const callWorker = wrap(new Worker(new URL('./browser/darkroomWorker', window.location.href)));

export default function runInBackground(job, args) {
    return callWorker(job, args);
}
