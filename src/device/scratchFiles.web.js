import axios from 'axios';
import uniqueId from 'lodash/uniqueId';

const blobs = new Map();

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());
const newUri = () => uniqueId('scratch:');

export function holdBlob(blob) {
    const uri = newUri();
    blobs.set(uri, blob);
    return uri;
}

export default {
    newUri,
    read: (uri) => bytesOf(blobs.get(uri)),
    readStart: (uri, length) => bytesOf(blobs.get(uri).slice(0, length)),
    async download(url, uri, { signal, onProgress }) {
        const { data } = await axios.get(url, {
            responseType: 'blob',
            signal,
            onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total),
        });
        blobs.set(uri, data);
    },
    remove: (uri) => blobs.delete(uri),
    // They live in memory, so none outlasts the page.
    clearLeftovers() {},
};
