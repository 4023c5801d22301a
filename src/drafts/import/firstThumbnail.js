import files from '../../device/files';
import { thumbnailSize } from '../../painting/outputSize';
import { onPhotoThread } from '../../painting/threads/threads';
import { checksumOf } from '../fileChecks';
import { cacheName, pathOf } from '../format';

// Stores a thumbnail of the photo that an import has left open. Gives the record's fields for it.
export async function storeFirstThumbnail(record) {
    const jpeg = await onPhotoThread('greyThumbnail', thumbnailSize(record));
    const thumbnailPath = pathOf(record.id, cacheName({ kind: 'thumbnail', serial: 1 }));
    await files.write(thumbnailPath, jpeg);
    return { thumbnailPath, thumbnailPosition: 0, thumbnailChecksum: await checksumOf(jpeg) };
}
