import { randomUUID } from 'expo-crypto';
import pixelEngine from '../device/pixelEngine';
import { createSession } from '../painting/session/session';
import { lockDraft } from './draftLock';
import { openDraftJournal } from './journal/draftJournal';
import { openPracticeJournal } from './journal/practiceJournal';
import { damagedDraft, deletedDraft, newerDraft } from './problems';
import { readOrRecover } from './recovery';

const { darkroom } = pixelEngine;
const REFUSALS = { damaged: damagedDraft, newer: newerDraft, missing: deletedDraft };

// `load` opens a photo in the darkroom and gives { photo, journal } and anything else of use.
async function openForEditing(id, onFault, load) {
    const release = await lockDraft(id);
    const finish = () => darkroom.closePhoto().finally(release);
    try {
        const loaded = await load();
        const session = createSession({
            ...loaded,
            graphics: pixelEngine.graphics(),
            darkroom,
            onFault,
        });
        const close = () => session.close().then(loaded.journal.close).finally(finish);
        return { ...loaded, session, close };
    } catch (error) {
        await finish();
        throw error;
    }
}

// Resolves to { record, session, journal, close }.
// `onFault(error, canGoOn)` is called whenever a state of the history cannot be shown.
export function openDraft(id, onFault) {
    return openForEditing(id, onFault, async () => {
        const { condition, record } = await readOrRecover(id);
        if (!record) throw REFUSALS[condition]();
        const journal = await openDraftJournal(record);
        const photo = await darkroom.openPhoto(id, await journal.readPhoto());
        if (photo?.width !== record.width || photo.height !== record.height) throw damagedDraft();
        return { record, photo, journal };
    });
}

// The same editing on a JPEG, without making a draft.
export function openPractice(jpeg, onFault) {
    const id = randomUUID();
    return openForEditing(id, onFault, async () => ({
        photo: await darkroom.openPhoto(id, jpeg),
        journal: await openPracticeJournal(jpeg),
    }));
}
