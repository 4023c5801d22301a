import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { inTurns, slicesOf } from './inTurns';
import { throwStorageError } from './StorageError';

const SLICE_BYTES = 262_144;

// Paths are relative, because iOS moves the document folder between starts.
const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

export function removeIfPresent(entry) {
    if (entry.exists) entry.delete();
}

async function writeInSlices(file, bytes) {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.create({ overwrite: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
        await inTurns(slicesOf(bytes, SLICE_BYTES), (slice) => handle.writeBytes(slice));
    } finally {
        handle.close();
    }
}

// The library writes bytes only synchronously, so a large file goes a slice at a time.
export async function writeWhole(file, bytes) {
    try {
        await writeInSlices(file, bytes);
    } catch (error) {
        removeIfPresent(file);
        throw error;
    }
}

export default {
    // Null for a missing file.
    read: async (path) =>
        fileAt(path).exists ? fileAt(path).bytes().catch(throwStorageError) : null,
    existing: async (paths) => paths.filter((path) => fileAt(path).exists),
    write: (path, bytes) => writeWhole(fileAt(path), bytes),
    remove: async (path) => removeIfPresent(fileAt(path)),
    removeFolder: async (path) => removeIfPresent(folderAt(path)),
    list: async (path) =>
        folderAt(path).exists
            ? folderAt(path)
                  .list()
                  .map(({ name }) => name)
            : [],
    // An address that an Image can load, until it is released.
    link: async (path) => ({ uri: fileAt(path).uri, release() {} }),
    freeBytes: async () => Paths.availableDiskSpace ?? Infinity,
};
