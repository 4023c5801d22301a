import { randomUUID } from 'expo-crypto';
import debounce from 'lodash/debounce';
import findLast from 'lodash/findLast';
import files from '../../device/files';
import { readHeader } from '../import/header';
import { damagedDraft, historyLost } from '../problems';
import { readLabel, writeLabel, writeRecord } from '../record';
import { openCacheFiles } from './cacheFiles';
import { openStrokePages } from './strokePages';
import { createWriteQueue } from './writeQueue';

const BRUSH_DELAY_MS = 200;

// Autosave for one open draft. Strokes and the cursor are the record; the rest are caches.
export async function openDraftJournal(storedRecord) {
    const queue = createWriteQueue();
    const pages = openStrokePages(storedRecord.id);
    const caches = await openCacheFiles(storedRecord);
    const unrecorded = await pages.unrecordedChanges(storedRecord);
    const unwritten = [];
    let record = { ...storedRecord, ...unrecorded };

    async function update(changes) {
        await writeRecord({ ...record, ...changes });
        record = { ...record, ...changes };
    }

    const queueUpdate = (changes) => queue.push(() => update(changes));
    const saveBrush = debounce((brush) => queueUpdate({ brush }), BRUSH_DELAY_MS);
    const edited = () => ({ updatedAt: new Date().toISOString() });
    const unwrittenAt = (seq) => findLast(unwritten, { seq });

    async function strokeIdAt(position) {
        if (position === 0) return 'start';
        return (unwrittenAt(position) ?? (await pages.readEntry(position))).id;
    }

    async function removeAbandoned() {
        const { strokeCount, maskPath, thumbnailPath } = record;
        const lastId = await strokeIdAt(strokeCount);
        await caches.remove(({ kind, path, position, strokeId }) =>
            kind === 'snapshot'
                ? position > strokeCount || (position === strokeCount && strokeId !== lastId)
                : path !== maskPath && path !== thumbnailPath,
        );
        await pages.removeAbandoned(record);
    }

    // The file gets a new name, is then recorded, and only then is the old one deleted.
    async function replaceFile(description, bytes) {
        const { kind, position } = description;
        const path = await caches.write(description, bytes);
        if (kind !== 'snapshot') await update({ [`${kind}Path`]: path });
        await caches.remove(
            (old) =>
                old.kind === kind &&
                old.path !== path &&
                (kind !== 'snapshot' || old.position === position),
        );
    }

    if (unrecorded) {
        queue.push(() => pages.rewritePageOf(unrecorded.cursor));
        queueUpdate(unrecorded);
    }
    if (record.historyLost) queue.status.set({ loss: historyLost() });
    if (record.historyLost) queueUpdate({ historyLost: false });
    queue.attempt(removeAbandoned);
    queue.attempt(async () => (await readLabel(record.id)).id === record.id || writeLabel(record));

    return {
        opened: { cursor: record.cursor, strokeCount: record.strokeCount, brush: record.brush },
        status: queue.status,
        async readPhoto() {
            const jpeg = await files.read(record.originalPath);
            if (!jpeg || readHeader(jpeg).isCutOff) throw damagedDraft();
            return jpeg;
        },
        setTarget() {},

        append(drawn) {
            const stroke = { id: randomUUID(), draftId: record.id, ...drawn };
            const changes = { strokeCount: stroke.seq, cursor: stroke.seq, ...edited() };
            unwritten.push(stroke);
            queue.push(async () => {
                const isBranch = stroke.seq <= record.strokeCount;
                await pages.write(stroke, record.revision + 1);
                await update({ ...changes, revision: record.revision + 1 });
                unwritten.shift();
                if (isBranch) await removeAbandoned().catch(() => {});
            });
        },
        moveCursor: (cursor) => queueUpdate({ cursor, ...edited() }),
        setBrush: saveBrush,
        strokeAt: async (seq) => unwrittenAt(seq) ?? pages.read(seq),

        caches: {
            nearestMask: caches.nearest,
            hasMask: async (kind, position) =>
                caches.has(kind, position, await strokeIdAt(position)),
            // Null if there is no good one. At position 0 that means a blank start.
            async readMask(position) {
                if (position > 0) return caches.read(position, await strokeIdAt(position));
                return record.startMaskPath && files.read(record.startMaskPath);
            },
            discardMask(position) {
                if (position === 0) throw damagedDraft();
                caches.remove((file) => file.position === position);
            },
            async keepMask(kind, position, png) {
                const strokeId = await strokeIdAt(position);
                return queue.attempt(() => replaceFile({ kind, position, strokeId }, png));
            },
            hasThumbnail: async () => false,
            readThumbnail: async () => null,
            keepThumbnail: (position, jpeg) =>
                queue.attempt(() => replaceFile({ kind: 'thumbnail' }, jpeg)),
        },

        // Resolves to whether every change is stored.
        flush() {
            saveBrush.flush();
            return queue.flush();
        },
        async close() {
            saveBrush.flush();
            await queue.attempt(removeAbandoned);
            await queue.close();
        },
    };
}
