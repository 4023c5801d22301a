import files from '../../device/files';
import { checksumOf, isIntactPng } from '../fileChecks';
import { damagedDraft } from '../problems';
import { readThumbnailFile } from '../thumbnailFile';
import { isRescued } from './cacheFiles';

async function isIntact(bytes, { checksum }, size) {
    return checksum ? (await checksumOf(bytes)) === checksum : isIntactPng(bytes, size);
}

// All that the picture is given of a draft. Nothing here can change a stroke or the cursor.
// A position means the stroke that is there at the moment of the call.
export function createDraftCaches({ autosave, cacheFiles, losses, isOpen }) {
    // Not known to be damaged, but of no use just now.
    const skipped = new Set();

    const isData = (file) => isRescued(file, autosave.record());
    const usableMasks = () => cacheFiles.masks().filter((it) => !skipped.has(it) || isData(it));
    const masksAt = (position) => usableMasks().filter((file) => file.position === position);

    async function readIfIntact(file, strokeId) {
        if (!isData(file) && file.strokeId !== strokeId) return null;
        const bytes = await files.read(file.path);
        return bytes && (await isIntact(bytes, file, autosave.record())) ? bytes : null;
    }

    async function readMask(position) {
        const candidates = masksAt(position).filter((file) => position > 0 || isData(file));
        const strokeId = await losses.readStrokeId(position);
        for (const file of candidates) {
            try {
                const bytes = await readIfIntact(file, strokeId);
                if (bytes) return bytes;
                await losses.dropMask(file);
            } catch (error) {
                if (isData(file)) throw error;
                skipped.add(file);
            }
        }
        return null;
    }

    async function readThumbnail(position) {
        const record = autosave.record();
        return record.thumbnailPosition === position ? readThumbnailFile(record) : null;
    }

    // The file gets a new name, is then recorded, and only then is the old one deleted.
    async function replaceFile(kind, position, bytes) {
        const isUnchanged = autosave.watch();
        const isWanted = () => isOpen() && isUnchanged(position);
        const isThumbnail = kind === 'thumbnail';
        const strokeId = await losses.readStrokeId(position);
        const checksum = await checksumOf(bytes);
        const shown = isThumbnail && { thumbnailPosition: position, thumbnailChecksum: checksum };
        // Strokes have the first call on the disk's space.
        if (!(isThumbnail || strokeId) || !(await autosave.flush()) || !isWanted()) return false;

        const file = await cacheFiles.write({ kind, position, strokeId, checksum }, bytes);
        if (!isWanted()) {
            cacheFiles.forget((other) => other === file);
            return false;
        }
        const isRival = (other) =>
            other.kind === kind && (kind !== 'snapshot' || other.position === position);
        cacheFiles.forget((other) => other !== file && isRival(other) && !isData(other));
        if (kind !== 'snapshot')
            autosave.updateIfPossible({ [`${kind}Path`]: file.path, ...shown });
        return autosave.flush();
    }

    const keep = (kind, position, bytes) => replaceFile(kind, position, bytes).catch(() => false);

    return {
        nearestMask(position) {
            const positions = usableMasks().map((file) => file.position);
            return Math.max(0, ...positions.filter((at) => at <= position));
        },
        // Null if there is no good one. At position 0 that means a blank start.
        readMask,
        discardMask(position) {
            if (masksAt(position).some(isData)) throw damagedDraft();
            masksAt(position).forEach((file) => skipped.add(file));
        },
        // Also true at a lost stroke, where no mask is ever written.
        async hasMask(kind, position) {
            const candidates = masksAt(position).filter((file) => file.kind === kind);
            const strokeId = await losses.readStrokeId(position);
            return strokeId === null || candidates.some((file) => file.strokeId === strokeId);
        },
        readThumbnail,
        hasThumbnail: async (position) => (await readThumbnail(position)) !== null,
        // Both resolve to whether the file was kept.
        keepMask: keep,
        keepThumbnail: (position, jpeg) => keep('thumbnail', position, jpeg),
    };
}
