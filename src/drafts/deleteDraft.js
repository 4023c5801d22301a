import files from '../device/files';
import keyValue from '../device/keyValue';
import { withDraftLocked } from './draftLock';
import { folderOf, LABEL_NAME, pathOf, recordKey, strokesKey } from './format';

export async function removeStrokes(id) {
    await keyValue.remove(await keyValue.keys(strokesKey(id)));
}

// A draft exists while it has a record or a label. Nothing is written, so a full disk is no bar.
// The folder goes last: if this is cut short, it leads recovery to what is left.
export async function eraseDraft(id) {
    await files.remove(pathOf(id, LABEL_NAME));
    await keyValue.remove([recordKey(id)]);
    await removeStrokes(id);
    await files.removeFolder(folderOf(id));
}

export function deleteDraft(id) {
    return withDraftLocked(id, () => eraseDraft(id));
}
