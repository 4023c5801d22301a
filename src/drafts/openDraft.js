import { randomUUID } from 'expo-crypto';
import { createSession } from '../painting/session';
import { onPhotoThread } from '../painting/threads/threads';
import { createStore } from '../utilities/store';
import { lockDraft } from './draftLock';
import { openDraftJournal } from './journal/draftJournal';
import { openPracticeJournal } from './journal/practiceJournal';
import { damagedDraft, deletedDraft, newerDraft } from './problems';
import { readOrRecover } from './recovery';

const REFUSALS = { damaged: damagedDraft, newer: newerDraft, missing: deletedDraft };

// For Home, which repairs thumbnails only while no photo is open, and shows each new one.
export const editing = createStore({ openPhotos: 0, storedThumbnails: 0 });

const count = (name, change) => editing.set({ [name]: editing.get()[name] + change });

// `load` gives { photo, journal }, and anything else of use to the screen.
async function openForEditing(id, load) {
    let giveWay = null;
    const wanted = new Promise((resolve) => (giveWay = () => resolve(true)));
    let unlock = async () => {};
    const release = () => unlock().finally(() => count('openPhotos', -1));
    count('openPhotos', 1);
    try {
        unlock = await lockDraft(id, giveWay);
        const loaded = await load();
        const session = createSession({ ...loaded.photo, id }, loaded.journal);

        // The caches go on being written, but only until something else needs a turn.
        async function close() {
            const gaveWay = await Promise.race([wanted, session.storeCaches().then(() => false)]);
            session.close();
            await loaded.journal.close();
            return { gaveWay };
        }

        return { ...loaded, session, close: () => close().finally(release) };
    } catch (error) {
        await release();
        throw error;
    }
}

function countingThumbnails(journal) {
    const keepThumbnail = (...args) =>
        journal.caches.keepThumbnail(...args).then(() => count('storedThumbnails', 1));
    return { ...journal, caches: { ...journal.caches, keepThumbnail } };
}

// Resolves to { record, session, journal, close }, without waiting for the photo.
export function openDraft(id) {
    return openForEditing(id, async () => {
        const { condition, record } = await readOrRecover(id);
        if (!record) throw REFUSALS[condition]();
        const photo = { width: record.width, height: record.height };
        return { record, photo, journal: countingThumbnails(await openDraftJournal(record)) };
    });
}

// The same editing on a JPEG, without making a draft.
export function openPractice(jpeg) {
    const id = randomUUID();
    return openForEditing(id, async () => ({
        photo: await onPhotoThread('openPhoto', id, jpeg),
        journal: await openPracticeJournal(jpeg),
    }));
}
