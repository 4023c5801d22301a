import { Mutex } from 'async-mutex';
import StorageError from '../../device/StorageError';

const RETRY_MS = 2000;

// Writes changes in order. One that fails holds up those behind it, so what is stored is always a
// state that the user has been in. Only a change that `isOptional` is dropped when it fails.
// `onSettled` is given the error that stopped the queue, or null once it is empty.
export function createWriteQueue(write, onSettled) {
    const turn = new Mutex();
    const pending = [];
    let retry = null;
    let isClosed = false;

    async function writePending() {
        while (pending.length > 0) {
            try {
                await write(pending[0]);
            } catch (error) {
                if (!pending[0].isOptional) return error;
            }
            pending.shift();
        }
        return null;
    }

    async function drain() {
        if (isClosed) return pending.length === 0;
        clearTimeout(retry);
        const error = await writePending();
        // Any other error would only happen again.
        if (error instanceof StorageError) retry = setTimeout(flush, RETRY_MS);
        onSettled(error);
        return !error;
    }

    // Resolves to whether everything is stored.
    function flush() {
        return turn.runExclusive(drain);
    }

    return {
        pending: () => pending,
        flush,
        push(change) {
            pending.push(change);
            flush();
        },
        // A last try; what still fails is given up.
        close: () =>
            turn.runExclusive(async () => {
                await drain();
                isClosed = true;
                clearTimeout(retry);
            }),
    };
}
