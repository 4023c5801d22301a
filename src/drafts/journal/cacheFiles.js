import partition from 'lodash/partition';
import unionBy from 'lodash/unionBy';
import files from '../../device/files';
import { inTurns } from '../../device/inTurns';
import { cacheName, describeCache, folderOf, pathOf } from '../format';

// These masks hold painting that no strokes can rebuild, so they are data and not caches.
const rescuedPaths = ({ startMaskPath, rescuedMaskPaths }) => [startMaskPath, ...rescuedMaskPaths];

export const isRescued = (file, record) => rescuedPaths(record).includes(file.path);

// The cache files in a draft's folder, newest first.
export async function listCaches(id) {
    return (await files.list(folderOf(id)))
        .map((name) => describeCache(pathOf(id, name)))
        .filter(Boolean)
        .sort((a, b) => b.serial - a.serial);
}

// A draft's masks, snapshots and thumbnails, newest first, as { path, kind, position, strokeId }.
export async function openCacheFiles(record) {
    const { id, startMaskPath } = record;
    const found = await listCaches(id);
    // A rescued mask is listed even if its file is gone, so that its loss is noticed.
    const expected = rescuedPaths(record).map(describeCache).filter(Boolean);
    let listed = unionBy(found, expected, 'path').map((file) =>
        file.path === startMaskPath ? { ...file, position: 0 } : file,
    );
    let serial = Math.max(0, ...listed.map((file) => file.serial));
    const forgotten = [];

    return {
        masks: () => listed.filter(({ kind }) => kind !== 'thumbnail'),
        async write(description, bytes) {
            serial += 1;
            const path = pathOf(id, cacheName({ ...description, serial }));
            await files.write(path, bytes);
            listed = [describeCache(path), ...listed];
            return listed[0];
        },
        // The files stay on the disk until `deleteForgotten`.
        forget(isUnwanted) {
            const [unwanted, rest] = partition(listed, isUnwanted);
            forgotten.push(...unwanted);
            listed = rest;
        },
        // One that cannot be deleted is found again at the next opening.
        deleteForgotten: () =>
            inTurns(forgotten.splice(0), ({ path }) => files.remove(path).catch(() => {})),
    };
}
