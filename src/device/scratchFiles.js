import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import once from 'lodash/once';
import { removeIfPresent, writeWhole } from './files';

// Ours, then the folders where the picker and the system decoder leave their copies.
const FOLDERS = ['scratch', 'ImagePicker', 'ImageManipulator'];

const scratchFile = (...names) => new File(Paths.cache, FOLDERS[0], ...names);

// Temporary files, named by URI: photos on their way in and pictures on their way out.
export default {
    read: (uri) => new File(uri).bytes(),
    async readStart(uri, length) {
        const handle = new File(uri).open(FileMode.ReadOnly);
        try {
            return handle.readBytes(length);
        } finally {
            handle.close();
        }
    },
    async write(name, bytes) {
        // In a folder of its own, as a shared picture may still have the same name.
        const file = scratchFile(randomUUID(), name);
        await writeWhole(file, bytes);
        return file.uri;
    },
    newUri() {
        const file = scratchFile(randomUUID());
        file.parentDirectory.create({ idempotent: true });
        return file.uri;
    },
    // `onProgress` gets the bytes so far, and their total if it is known.
    download: (url, uri, { signal, onProgress }) =>
        File.downloadFileAsync(url, new File(uri), {
            signal,
            onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
        }),
    remove: (uri) => removeIfPresent(new File(uri)),
    clearLeftovers: once(() =>
        FOLDERS.forEach((name) => removeIfPresent(new Directory(Paths.cache, name))),
    ),
};
