import partition from 'lodash/partition';
import files from '../../device/files';
import { cacheName, cachesAmong, folderOf, pathOf } from '../format';
import { isWholePng } from '../import/header';

// A draft's mask, snapshots and thumbnail. The start mask of a recovered draft is not among them:
// no strokes can rebuild it.
export async function openCacheFiles({ id, startMaskPath }) {
    const found = cachesAmong(id, await files.list(folderOf(id)));
    let serial = found[0]?.serial ?? 0;
    let known = found.filter(({ path }) => path !== startMaskPath);

    const masksAt = (position, strokeId) =>
        known.filter((file) => file.position === position && file.strokeId === strokeId);

    return {
        has: (kind, position, strokeId) =>
            masksAt(position, strokeId).some((file) => file.kind === kind),
        nearest: (position) =>
            Math.max(0, ...known.map((file) => file.position).filter((at) => at <= position)),
        async read(position, strokeId) {
            const [file] = masksAt(position, strokeId);
            const bytes = file ? await files.read(file.path).catch(() => null) : null;
            return isWholePng(bytes) ? bytes : null;
        },
        async write(description, bytes) {
            serial += 1;
            const path = pathOf(id, cacheName({ ...description, serial }));
            await files.write(path, bytes);
            known.unshift({ ...description, path });
            return path;
        },
        // Forgotten at once; one that cannot be deleted is found again at the next opening.
        async remove(isUnwanted) {
            const [unwanted, rest] = partition(known, isUnwanted);
            known = rest;
            await Promise.allSettled(unwanted.map(({ path }) => files.remove(path)));
        },
    };
}
