import files from '../device/files';
import keyValue from '../device/keyValue';
import unloadNotes from '../device/unloadNotes';
import { withDraftLocked } from './draftLock';
import { folderOf, IDENTITY_NAME, pathOf, recordKey, strokesKey, unwrittenKey } from './format';
import { listCaches } from './journal/cacheFiles';

// A draft exists while it has a record, an identity file or a mask. Nothing is written, so a full
// disk is no bar. The folder goes last: if this is cut short, it leads recovery to what is left.
export async function eraseDraft(id) {
    const caches = await listCaches(id);
    for (const { path } of caches.filter(({ kind }) => kind === 'mask')) await files.remove(path);
    await files.remove(pathOf(id, IDENTITY_NAME));
    await keyValue.remove([recordKey(id)]);
    await keyValue.remove(await keyValue.keys(strokesKey(id)));
    unloadNotes.remove(unwrittenKey(id));
    await files.removeFolder(folderOf(id));
}

export function deleteDraft(id) {
    return withDraftLocked(id, () => eraseDraft(id));
}
