import compact from 'lodash/compact';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import union from 'lodash/union';
import files from '../device/files';
import keyValue from '../device/keyValue';
import unloadNotes from '../device/unloadNotes';
import { refreshIndex } from './draftIndex';
import { isAnyDraftLocked, withDraftLocked } from './draftLock';
import { recordKey, ROOT_FOLDER, unwrittenKey } from './format';
import { assess } from './record';
import { findDraft, readOrRecover } from './recovery';
import { isKnownDamaged } from './thumbnailFile';

async function listIds() {
    const prefix = recordKey('');
    const [keys, folders] = await Promise.all([keyValue.keys(prefix), files.list(ROOT_FOLDER)]);
    const recorded = keys.map((key) => key.slice(prefix.length));
    return union(recorded, folders);
}

// A draft is looked at alone only if reading all the records at once does not give a sound one.
async function findDrafts() {
    const ids = await listIds();
    const stored = await keyValue.readMany(ids.map(recordKey)).catch(() => []);
    const findAlone = (id) => findDraft(id).catch(() => ({ id, condition: 'unreadable' }));
    const drafts = ids.map((id, i) => assess(id, stored[i] ?? null));
    return Promise.all(drafts.map((draft) => (draft.record ? draft : findAlone(draft.id))));
}

// What is left from an import or a delete can wait for a listing when nothing else is going on.
async function removeLeftovers(leftovers) {
    for (const { id } of leftovers) {
        if (!isAnyDraftLocked()) await withDraftLocked(id, () => readOrRecover(id)).catch(() => {});
    }
}

function isThumbnailStale({ id, thumbnailPath, thumbnailPosition, cursor }, existingPaths) {
    return (
        !existingPaths.has(thumbnailPath) ||
        isKnownDamaged(thumbnailPath) ||
        thumbnailPosition !== cursor ||
        unloadNotes.read(unwrittenKey(id)) !== null
    );
}

// Every draft as { id, condition, record, isThumbnailStale }, last edited first. Reads no strokes
// or pictures. One that could not be read this time has the condition 'unreadable'.
export async function listDrafts() {
    const [leftovers, present] = partition(await findDrafts(), { condition: 'missing' });
    const drafts = orderBy(present, ({ record }) => record?.editOrder ?? 0, 'desc');
    const thumbnailPaths = compact(drafts.map(({ record }) => record?.thumbnailPath));
    const existingPaths = new Set(await files.existing(thumbnailPaths));
    await removeLeftovers(leftovers);
    await refreshIndex(drafts.map(({ id }) => id));
    return drafts.map(({ id, condition, record }) => ({
        id,
        condition,
        record,
        isThumbnailStale: Boolean(record) && isThumbnailStale(record, existingPaths),
    }));
}
