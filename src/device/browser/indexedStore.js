import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

// IndexedDB, because localStorage loses recent writes when the browser is killed.
export default function openIndexedStore(name) {
    const store = createStore(`lonehue-${name}`, name);
    return {
        read: async (key) => (await get(key, store)) ?? null,
        write: (key, value) => set(key, value, store),
        remove: (keys) => delMany(keys, store),
        keys: (prefix) =>
            store('readonly', (objects) =>
                promisifyRequest(objects.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`))),
            ),
    };
}
