import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import orderBy from 'lodash/orderBy';
import files from '../device/files';
import keyValue from '../device/keyValue';
import { withDraftLocked } from './draftLock';
import { FORMAT_VERSION, INDEX_KEY, recordKey, ROOT_FOLDER } from './format';
import { readDraft } from './record';
import { readOrRecover } from './recovery';

// The index follows the records and folders, never the reverse, so losing it loses nothing.
async function refreshIndex(ids) {
    const index = { version: FORMAT_VERSION, ids };
    const stored = await keyValue.read(INDEX_KEY).catch(() => null);
    if (stored?.version > FORMAT_VERSION || isEqual(stored, index)) return;
    await keyValue.write(INDEX_KEY, index).catch(() => {});
}

// Every draft as { id, condition, record }, last edited first. Reads no strokes or originals.
export async function listDrafts() {
    const prefix = recordKey('');
    const ids = (await keyValue.keys(prefix)).map((key) => key.slice(prefix.length));
    const found = await Promise.all(ids.map(readDraft));

    for (const id of difference(await files.list(ROOT_FOLDER), ids)) {
        // A folder that another tab is working on, or that cannot be settled now, waits.
        const unsettled = { id, condition: 'missing' };
        found.push(await withDraftLocked(id, () => readOrRecover(id)).catch(() => unsettled));
    }

    const present = found.filter(({ condition }) => condition !== 'missing');
    const drafts = orderBy(present, ({ record }) => record?.updatedAt ?? '', 'desc');
    await refreshIndex(drafts.map(({ id }) => id));
    return drafts.map((draft) => ({
        ...draft,
        isThumbnailStale: draft.record?.thumbnailPath === null,
    }));
}
