import files from '../device/files';
import { checksumOf } from './fileChecks';

// By path, whether each was intact when it was last read.
const wasIntact = new Map();

// Null unless the record's thumbnail is there, as it was written.
export async function readThumbnailFile({ thumbnailPath, thumbnailChecksum }) {
    const jpeg = await files.read(thumbnailPath).catch(() => null);
    const isIntact = jpeg !== null && (await checksumOf(jpeg)) === thumbnailChecksum;
    wasIntact.set(thumbnailPath, isIntact);
    return isIntact ? jpeg : null;
}

export const isKnownDamaged = (thumbnailPath) => wasIntact.get(thumbnailPath) === false;

// Listing reads no pictures, so each is checked once, when it comes into sight.
export async function checkThumbnail(record, onDamaged) {
    if (!wasIntact.has(record.thumbnailPath) && !(await readThumbnailFile(record))) onDamaged();
}
