import { Directory, File, Paths } from 'expo-file-system';

// Paths are relative, because iOS moves the document folder between starts.
const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

export function removeIfPresent(entry) {
    if (entry.exists) entry.delete();
}

export function writeWhole(file, bytes) {
    try {
        file.parentDirectory.create({ intermediates: true, idempotent: true });
        file.write(bytes);
        // Android does not report a write that a full disk cut short.
        if (file.size !== bytes.length) throw new Error('The device’s storage is full.');
    } catch (error) {
        removeIfPresent(file);
        throw error;
    }
}

export default {
    // Null for a missing file.
    read: async (path) => (fileAt(path).exists ? fileAt(path).bytes() : null),
    write: async (path, bytes) => writeWhole(fileAt(path), bytes),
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
