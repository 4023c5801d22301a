import { expose, transfer, wrap } from 'comlink';
import Problem from '../../utilities/Problem';

// No event says that a worker has died. So it holds a lock for as long as it lives, and the page
// waits for that lock.

const STOPPED = new Error('A part of Lonehue stopped unexpectedly.');

export const notLoaded = () =>
    new Problem(
        'Part of Lonehue could not be loaded',
        'Check your connection and reload the page.',
    );

// Bytes then cross without a copy, and are empty afterwards. Any other value is copied as usual.
export const giveAway = (value) =>
    value instanceof Uint8Array ? transfer(value, [value.buffer]) : value;

// The worker's side. `load()` resolves to the function that answers the page's calls.
export function serveCalls(load) {
    const loading = load();
    expose({
        async holdLock(name) {
            await loading;
            await new Promise((held) => navigator.locks.request(name, () => new Promise(held)));
        },
        async call(...args) {
            try {
                return await (
                    await loading
                )(...args);
            } catch (error) {
                // WebAssembly that has trapped cannot be trusted again.
                if (error instanceof WebAssembly.RuntimeError) setTimeout(() => self.close());
                throw error;
            }
        },
    });
}

function connect(worker) {
    const remote = wrap(worker);
    const lockName = `lonehue-worker:${crypto.randomUUID()}`;
    const waiting = new Set();
    const link = {
        isAlive: true,
        call: (args) =>
            new Promise((resolve, reject) => {
                waiting.add(reject);
                ready
                    .then(() => remote.call(...args))
                    .then(resolve, reject)
                    .finally(() => waiting.delete(reject));
            }),
    };

    function end(reason) {
        link.isAlive = false;
        worker.terminate();
        waiting.forEach((reject) => reject(reason));
    }

    worker.onerror = () => end(notLoaded());
    const ready = remote.holdLock(lockName).then(() => {
        navigator.locks.request(lockName, () => end(STOPPED));
    }, worker.onerror);
    return link;
}

// For a worker that is needed for a single call.
export function callOnce(worker, args) {
    return connect(worker)
        .call(args)
        .finally(() => worker.terminate());
}

// The page's side. Gives the function that the worker serves. A worker that dies is replaced,
// and a call that it was on is made once more.
export default function lastingWorker(makeWorker) {
    let link = connect(makeWorker());
    function call(args) {
        if (!link.isAlive) link = connect(makeWorker());
        return link.call(args);
    }
    return (...args) =>
        call(args).catch((error) => (error === STOPPED ? call(args) : Promise.reject(error)));
}
