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
import { findDraft, readOrRecover } from './recovery';

async function listIds() {
    const prefix = recordKey('');
    const [keys, folders] = await Promise.all([keyValue.keys(prefix), files.list(ROOT_FOLDER)]);
    const recorded = keys.map((key) => key.slice(prefix.length));
    return union(recorded, folders);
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
        thumbnailPosition !== cursor ||
        unloadNotes.read(unwrittenKey(id)) !== null
    );
}

// Every draft as { id, condition, record, isThumbnailStale }, last edited first. Reads no strokes
// or pictures. One that could not be read this time has the condition 'unreadable'.
export async function listDrafts() {
    const found = await Promise.all(
        (await listIds()).map((id) => findDraft(id).catch(() => ({ id, condition: 'unreadable' }))),
    );
    const [leftovers, present] = partition(found, { condition: 'missing' });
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
