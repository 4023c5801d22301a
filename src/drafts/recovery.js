import files from '../device/files';
import { eraseDraft, removeStrokes } from './deleteDraft';
import { cachesAmong, folderOf, LABEL_NAME } from './format';
import { isWholePng } from './import/header';
import { assess, newRecord, readDraft, readLabel, writeRecord } from './record';

async function lastWholeMask(caches) {
    const ofKind = (wanted) => caches.filter(({ kind }) => kind === wanted);
    for (const { path } of [...ofKind('mask'), ...ofKind('snapshot')]) {
        if (isWholePng(await files.read(path))) return path;
    }
    return null;
}

// Reads a draft, settling a folder that has no record. With a label it is a draft whose record
// was lost, and comes back from its files. Without one it is left from an import or a delete.
export async function readOrRecover(id) {
    const current = await readDraft(id);
    if (current.condition !== 'missing') return current;

    const names = await files.list(folderOf(id));
    if (!names.includes(LABEL_NAME)) {
        await eraseDraft(id);
        return current;
    }

    const caches = cachesAmong(id, names);
    const draft = assess(id, {
        ...newRecord(await readLabel(id)),
        startMaskPath: await lastWholeMask(caches),
        thumbnailPath: caches.find(({ kind }) => kind === 'thumbnail')?.path ?? null,
        historyLost: caches.length > 0,
    });
    if (draft.record) {
        await removeStrokes(id);
        // On a full disk the draft is still listed, and is recovered again when next needed.
        await writeRecord(draft.record).catch(() => {});
    }
    return draft;
}
