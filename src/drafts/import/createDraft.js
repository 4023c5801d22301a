import { format } from 'date-fns/format';
import { randomUUID } from 'expo-crypto';
import files from '../../device/files';
import scratchFiles from '../../device/scratchFiles';
import { onPhotoThread } from '../../painting/threads/threads';
import { eraseDraft } from '../deleteDraft';
import { startEditClock } from '../draftIndex';
import { withDraftLocked } from '../draftLock';
import { writeIdentity } from '../identityFile';
import { lowStorage } from '../problems';
import { newRecord, writeRecord } from '../record';
import { startingBrush } from '../startingBrush';
import { storeFirstThumbnail } from './firstThumbnail';
import { prepareOriginal } from './prepareOriginal';

const MIN_FREE_BYTES = 100_000_000;
const TITLE_LENGTH = 40;

const withoutEnding = (fileName) => (fileName ?? '').replace(/\.[^.]*$/, '');

function titleFor(text, date) {
    const start = text.trim().slice(0, TITLE_LENGTH);
    // Cutting must not leave half of an emoji behind.
    return start.replace(/[\ud800-\udbff]$/, '') || format(date, 'PP');
}

export async function requireFreeSpace() {
    if ((await files.freeBytes()) < MIN_FREE_BYTES) throw lowStorage();
}

// The record is what makes the draft exist, so it follows the original and the thumbnail.
async function store(record, jpeg) {
    // A fault in drawing must not cost the photo. The Editor or Home then makes the thumbnail.
    const thumbnail = storeFirstThumbnail(record).catch(() => null);
    try {
        await files.write(record.originalPath, jpeg);
        await writeRecord({ ...record, ...(await thumbnail) });
        await writeIdentity(record);
    } catch {
        await thumbnail;
        await onPhotoThread('closePhoto');
        await eraseDraft(record.id);
        throw lowStorage();
    }
}

// Makes a draft of the scratch file at `uri`, which is then removed. Resolves to the draft's id.
export async function createDraft(source, { uri, name, ref, title = withoutEnding(name) }) {
    try {
        await requireFreeSpace();
        const id = randomUUID();
        return await withDraftLocked(id, async () => {
            const { jpeg, width, height } = await prepareOriginal(id, uri);
            const edited = (await startEditClock())();
            const record = newRecord({
                id,
                ...edited,
                createdAt: edited.updatedAt,
                source,
                sourceRef: ref ?? name ?? '',
                title: titleFor(title, edited.updatedAt),
                width,
                height,
                originalLength: jpeg.length,
                brush: await startingBrush(),
            });
            await store(record, jpeg);
            return id;
        });
    } finally {
        scratchFiles.remove(uri);
    }
}
