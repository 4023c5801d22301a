// AsyncStorage with the weaknesses of both platforms.
import { nativeCall, tablet, thisProcess } from './tablet';

// Android accepts a larger value, and then cannot read it back.
const READABLE_BYTES = 2 * 1024 * 1024;
// iOS keeps values up to this length in its manifest, which also lists the longer ones.
const INLINE_LENGTH = 1024;

// What iOS holds in memory: values whose write failed, and those in no saved manifest.
const failed = new Map();
const unlisted = new Map();

function saveManifest() {
    tablet.change(thisProcess, {
        bytes: 1,
        whole() {
            unlisted.forEach((value, key) => tablet.values.set(key, value));
            unlisted.clear();
        },
    });
}

function store([key, value]) {
    const isNew = !tablet.values.has(key) && !unlisted.has(key);
    failed.delete(key);
    if (value.length <= INLINE_LENGTH) {
        // The longer value's file goes before the manifest is saved.
        if (tablet.values.get(key)?.length > INLINE_LENGTH) tablet.values.delete(key);
        unlisted.set(key, value);
        return saveManifest();
    }
    tablet.change(thisProcess, {
        bytes: value.length,
        whole: () => (tablet.values.has(key) ? tablet.values : unlisted).set(key, value),
        part: () => isNew || failed.set(key, value),
    });
    if (isNew) saveManifest();
}

function remove(key) {
    tablet.change(thisProcess, {
        whole: () => [tablet.values, failed, unlisted].forEach((map) => map.delete(key)),
    });
}

function read(key) {
    tablet.read(key);
    const value = failed.get(key) ?? unlisted.get(key) ?? tablet.values.get(key) ?? null;
    if (value?.length > READABLE_BYTES) throw new Error('Row too big for CursorWindow');
    return value;
}

export default {
    getItem: (key) => nativeCall(() => read(key)),
    multiGet: (keys) => nativeCall(() => keys.map((key) => [key, read(key)])),
    multiSet: (entries) => nativeCall(() => entries.forEach(store)),
    multiRemove: (keys) => nativeCall(() => keys.forEach(remove)),
    getAllKeys: () => nativeCall(() => [...new Map([...tablet.values, ...unlisted]).keys()]),
};
