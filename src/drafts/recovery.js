import files from '../device/files';
import { readChunks, sizeIn } from '../utilities/pngChunks';
import { eraseDraft } from './deleteDraft';
import { ORIGINAL_NAME, pathOf } from './format';
import { readIdentity } from './identityFile';
import { listCaches } from './journal/cacheFiles';
import { endsPage, openStrokePages } from './journal/strokePages';
import { assess, newRecord, readDraft, writeRecord } from './record';

// Without its identity file too, a draft is known by its photo and a mask, which gives its size.
// No import or delete that is cut short leaves both.
async function identityFromFiles(id) {
    const [original] = await files.existing([pathOf(id, ORIGINAL_NAME)]);
    const mask = (await listCaches(id)).find(({ kind }) => kind === 'mask');
    const png = original && mask && (await files.read(mask.path));
    if (!png) return null;
    const [header] = readChunks(png);
    const createdAt = new Date().toISOString();
    const origin = { source: 'library', sourceRef: '', title: 'Recovered draft' };
    return { id, createdAt, ...origin, ...(header && sizeIn(header.body)) };
}

// Reads a draft without changing anything. If its record is missing or torn, one without a
// history is made from its files, and `needsRecovery` is set.
export async function findDraft(id) {
    const stored = await readDraft(id);
    if (stored.record || stored.condition === 'newer') return stored;
    const written = await readIdentity(id);
    const identity = written?.version ? written : ((await identityFromFiles(id)) ?? written);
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
