import files from '../device/files';
import keyValue from '../device/keyValue';
import { eraseDraft } from './deleteDraft';
import { ORIGINAL_NAME, pathOf, strokesKey } from './format';
import { readIdentity } from './identityFile';
import { readLayout } from './import/formats/jpegLayout';
import { listCaches } from './journal/cacheFiles';
import { endsPage, openStrokePages } from './journal/strokePages';
import { assess, newRecord, readDraft, writeRecord } from './record';

async function hasPainting(id) {
    const pages = await keyValue.keys(strokesKey(id));
    return pages.length > 0 || (await listCaches(id)).some(({ kind }) => kind === 'mask');
}

// Without its identity file too, a draft is known by its photo and some painting. What is left of
// an import has no painting, and what is left of a delete has no photo.
async function identityFromPhoto(id) {
    const jpeg = (await hasPainting(id)) && (await files.read(pathOf(id, ORIGINAL_NAME)));
    if (!jpeg) return null;
    const createdAt = new Date().toISOString();
    const origin = { source: 'library', sourceRef: '', title: 'Recovered draft' };
    return { id, createdAt, ...origin, ...readLayout(jpeg).frame?.size };
}

// Reads a draft without changing anything. If its record is missing or torn, one without a
// history is made from its files, and `needsRecovery` is set.
export async function findDraft(id) {
    const stored = await readDraft(id);
    if (stored.record || stored.condition === 'newer') return stored;
    const written = await readIdentity(id);
    const identity = written?.version ? written : ((await identityFromPhoto(id)) ?? written);
    if (!identity) return stored;
    const thumbnail = (await listCaches(id)).find(({ kind }) => kind === 'thumbnail');
    const draft = assess(id, newRecord({ ...identity, thumbnailPath: thumbnail?.path ?? null }));
    return { ...draft, needsRecovery: Boolean(draft.record) };
}

// The pages say how long the history is, and the mask where the user was in it. Masks beyond a
// full last page stand for strokes whose pages are gone.
async function withHistory(record) {
    const pages = openStrokePages(record.id);
    const written = await pages.lastWritten();
    const masks = (await listCaches(record.id))
        .filter(({ path, position }) => position > 0 && path !== record.startMaskPath)
        .filter(({ position }) => position <= written.seq || endsPage(written.seq));
    const strokeCount = Math.max(written.seq, ...masks.map(({ position }) => position));
    const mask = masks.find(({ kind }) => kind === 'mask');
    const strokeThere = mask && (await pages.readEntry(mask.position));
    const isOnBranch = mask && (!strokeThere || strokeThere.id === mask.strokeId);
    return {
        ...record,
        version: Math.max(record.version, written.version),
        revision: written.revision,
        strokeCount,
        cursor: isOnBranch ? mask.position : strokeCount,
        maskPath: isOnBranch ? mask.path : null,
        brush: (await pages.readEntry(strokeCount))?.brush ?? record.brush,
        untoldLoss: 'cursor',
    };
}

// Reads a draft that the caller has locked, and rebuilds its record if need be. A folder that
// holds no draft is left from an import or a delete, and is removed.
export async function readOrRecover(id) {
    const draft = await findDraft(id);
    if (draft.condition === 'missing') await eraseDraft(id);
    if (!draft.needsRecovery) return draft;
    const record = await withHistory(draft.record);
    // On a full disk the draft still opens, and is recovered again the next time.
    await writeRecord(record).catch(() => {});
    return { id, condition: 'sound', record };
}
