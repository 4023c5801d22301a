import { forSkia } from '../gpu/mainGraphics';
import { onPhotoThread } from '../threads/threads';

// Opens a photo on the photo thread, after a delay, and runs jobs on it. Once closed it runs
// none, so work that is still under way cannot reach the photo that is opened next.
export function openOnPhotoThread(photo, delayMs) {
    const begun = {};
    let isClosed = false;

    async function send(job, ...args) {
        if (isClosed) throw new Error('The photo is closed.');
        return onPhotoThread(job, ...args);
    }

    async function open() {
        if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
        const size = await send('openPhoto', photo.id, forSkia(await photo.read()));
        if (size?.width !== photo.width || size.height !== photo.height) {
            throw new Error('The photo could not be read.');
        }
    }

    const opened = open();
    const run = (job, ...args) => opened.then(() => send(job, ...args));

    return {
        opened,
        run,
        // Runs a step of the task named `key`, and resolves to the share that is done. If another
        // of its kind is in hand, this one is first begun with `args`.
        async advance(kind, key, args) {
            if (begun[kind] !== key) await run('begin', kind, args);
            const done = await run('advance', kind);
            begun[kind] = done < 1 ? key : null;
            return done;
        },
        close() {
            // A thread that fails here has lost the photo already.
            send('closePhoto').catch(() => {});
            isClosed = true;
        },
    };
}
