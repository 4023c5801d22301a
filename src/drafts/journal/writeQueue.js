import { Mutex } from 'async-mutex';
import { createStore } from '../../utilities/store';
import { notSaving } from '../problems';

const RETRY_MS = 2000;

// Runs writes in order, and repeats one that fails until it succeeds. None is ever skipped, so
// what is stored is always a state that the user has been in.
export function createWriteQueue() {
    const disk = new Mutex();
    const status = createStore({ failure: null, loss: null });
    const pending = [];
    let retry = null;

    async function drain() {
        clearTimeout(retry);
        try {
            while (pending.length > 0) {
                await pending[0]();
                pending.shift();
            }
        } catch {
            retry = setTimeout(flush, RETRY_MS);
        }
        status.set({ failure: pending.length > 0 ? (status.get().failure ?? notSaving()) : null });
        return pending.length === 0;
    }

    // Resolves to whether everything is stored.
    function flush() {
        return disk.runExclusive(drain);
    }

    return {
        status,
        flush,
        push(write) {
            pending.push(write);
            flush();
        },
        // For what can be done without: tried once, after all else. Resolves to whether it was done.
        attempt: (write) =>
            disk
                .runExclusive(async () => (await drain()) && write().then(() => true))
                .catch(() => false),
        // A last try; what still fails is given up.
        close: () =>
            disk.runExclusive(async () => {
                await drain();
                clearTimeout(retry);
                pending.length = 0;
            }),
    };
}
