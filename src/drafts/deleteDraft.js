import files from '../device/files';
import keyValue from '../device/keyValue';
import unloadNotes from '../device/unloadNotes';
import { withDraftLocked } from './draftLock';
import {
    folderOf,
    IDENTITY_NAME,
    ORIGINAL_NAME,
    pathOf,
    recordKey,
    strokesKey,
    unwrittenKey,
} from './format';

// A painted draft can be recovered until its original is gone. Nothing is written, so a full disk
// is no bar. The folder goes last: if this is cut short, it leads recovery to what is left.
export async function eraseDraft(id) {
    await files.remove(pathOf(id, IDENTITY_NAME));
    await keyValue.remove([recordKey(id)]);
    await files.remove(pathOf(id, ORIGINAL_NAME));
    await keyValue.remove(await keyValue.keys(strokesKey(id)));
    unloadNotes.remove(unwrittenKey(id));
    await files.removeFolder(folderOf(id));
}

export function deleteDraft(id) {
    return withDraftLocked(id, () => eraseDraft(id));
}
