import intersection from 'lodash/intersection';
import once from 'lodash/once';
import uniq from 'lodash/uniq';
import openIndexedStore from './browser/indexedStore';

const store = openIndexedStore('files');

// Without this a browser may clear the drafts to make room.
const askToKeepStorage = once(() => navigator.storage.persist());

export default {
    read: store.read,
    existing: async (paths) => intersection(paths, await store.keys('')),
    write(path, bytes) {
        askToKeepStorage();
        return store.write(path, bytes);
    },
    remove: (path) => store.remove([path]),
    removeFolder: async (path) => store.remove(await store.keys(`${path}/`)),
    async list(path) {
        const paths = await store.keys(`${path}/`);
        return uniq(paths.map((inner) => inner.slice(path.length + 1).split('/')[0]));
    },
    async link(path) {
        const uri = URL.createObjectURL(new Blob([await store.read(path)]));
        return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    async freeBytes() {
        const { quota, usage } = await navigator.storage.estimate();
        return quota - usage;
    },
};
