import openIndexedStore from './browser/indexedStore';

const store = openIndexedStore('records');

export default {
    ...store,
    read: async (key) => JSON.parse(await store.read(key)),
    write: (key, value) => store.write(key, JSON.stringify(value)),
};
