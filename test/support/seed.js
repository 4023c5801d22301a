import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk.js';
import { readFile, writeFiles, writeRecords } from './browserStorage.js';

// Gives a closed draft a history, in the stored format. The app builds its caches when it opens.
export function seedStrokes(page, record, strokes) {
    const numbered = strokes.map((stroke, i) => ({
        ...stroke,
        id: randomUUID(),
        draftId: record.id,
        seq: i + 1,
    }));
    const pages = chunk(numbered, 20).map((some, n) => [
        `strokes:${record.id}${n ? `:${n}` : ''}`,
        { version: 1, revision: 0, strokes: some },
    ]);
    return writeRecords(page, {
        ...Object.fromEntries(pages),
        [`draft:${record.id}`]: { ...record, strokeCount: strokes.length, cursor: strokes.length },
    });
}

// Fills Home with older drafts that have a record and a thumbnail, and nothing else.
export async function seedCopies(page, record, count) {
    const thumbnail = await readFile(page, record.thumbnailPath);
    const copies = Array.from({ length: count }, (_, i) => {
        const id = randomUUID();
        const updatedAt = new Date(
            Date.parse(record.updatedAt) - (i + 1) * 3_600_000,
        ).toISOString();
        return {
            ...record,
            id,
            updatedAt,
            editOrder: Date.parse(updatedAt),
            title: `Copy ${i + 1}`,
            thumbnailPath: `drafts/${id}/thumbnail-1.jpg`,
        };
    });
    await writeRecords(page, Object.fromEntries(copies.map((copy) => [`draft:${copy.id}`, copy])));
    await writeFiles(
        page,
        Object.fromEntries(copies.map((copy) => [copy.thumbnailPath, thumbnail])),
    );
}
