import openIndexedStore from './browser/indexedStore';

const store = openIndexedStore('records');

export default {
    ...store,
    read: async (key) => JSON.parse(await store.read(key)),
    readMany: async (keys) => (await store.readMany(keys)).map((text) => JSON.parse(text)),
    write: (key, value) => store.write(key, JSON.stringify(value)),
};
