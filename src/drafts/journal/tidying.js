import find from 'lodash/find';
import keyValue from '../../device/keyValue';
import { isIdentityCurrent, writeIdentity } from '../identityFile';
import { isRescued } from './cacheFiles';

function isInUse(file, record, masks) {
    const { path, position } = file;
    if ([record.maskPath, record.thumbnailPath].includes(path) || isRescued(file, record))
        return true;
    if (!masks.includes(file) || position > record.strokeCount) return false;
    // In a damaged draft, any mask may yet have to be rescued.
    return record.untoldLoss !== null || file === find(masks, { kind: 'snapshot', position });
}

// Removes what a draft no longer refers to, and keeps its identity file current. Nothing waits
// for this work, and what it leaves undone is found again at the next opening.
export function startTidying({ autosave, pages, cacheFiles, isOpen }) {
    const opened = autosave.record();
    let untidyFrom = opened.cursor;
    let checkedVersion = null;

    const masks = cacheFiles.masks();
    cacheFiles.forget((file) => !isInUse(file, opened, masks));

    async function removeAbandonedStrokes() {
        const [from, { strokeCount, revision }] = [untidyFrom, autosave.record()];
        untidyFrom = Infinity;
        const keys = await pages.findAbandoned(from, strokeCount);
        // A stroke added meanwhile may be using one of these keys.
        if (autosave.record().revision !== revision) untidyFrom = Math.min(untidyFrom, from);
        else if (isOpen()) await keyValue.remove(keys);
    }

    async function refreshIdentity() {
        checkedVersion = autosave.record().version;
        if (await isIdentityCurrent(autosave.record())) return;
        // A write that fails takes the file with it, so the record must be safe first.
        autosave.updateIfPossible({});
        await autosave.flush();
        if (isOpen() && autosave.isStored()) await writeIdentity(autosave.record());
    }

    return {
        // Call as a stroke replaces those from `seq` on.
        noteBranch(seq) {
            untidyFrom = Math.min(untidyFrom, seq);
            cacheFiles.forget(({ position }) => position >= seq);
        },
        // Does nothing unless the stored draft is the present one.
        run() {
            if (!autosave.isStored()) return;
            cacheFiles.deleteForgotten();
            if (untidyFrom < Infinity) removeAbandonedStrokes().catch(() => {});
            if (checkedVersion !== autosave.record().version) refreshIdentity().catch(() => {});
        },
    };
}
