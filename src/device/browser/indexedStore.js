import { createStore, delMany, get, getMany, promisifyRequest, set } from 'idb-keyval';
import { throwStorageError } from '../StorageError';

// This error means that the browser has lost the value for good.
const nullIfLost = (error) => (error.name === 'NotReadableError' ? null : throwStorageError(error));

// IndexedDB, because localStorage loses recent writes when the browser is killed.
export default function openIndexedStore(name) {
    const store = createStore(`lonehue-${name}`, name);
    return {
        read: async (key) => (await get(key, store).catch(nullIfLost)) ?? null,
        readMany: async (keys) => (await getMany(keys, store)).map((value) => value ?? null),
        write: (key, value) => set(key, value, store).catch(throwStorageError),
        remove: (keys) => delMany(keys, store),
        keys: (prefix) =>
            store('readonly', (objects) =>
                promisifyRequest(objects.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
            ),
    };
}
