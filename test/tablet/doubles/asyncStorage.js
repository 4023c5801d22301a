import { nativeCall, tablet, thisProcess } from './tablet';

// Android accepts a larger value, and then cannot read it back.
const READABLE_BYTES = 2 * 1024 * 1024;

export default {
    getItem: (key) =>
        nativeCall(() => {
            tablet.reads.push(key);
            const value = tablet.values.get(key) ?? null;
            if (value?.length > READABLE_BYTES)
                throw new Error('Row too big to fit into CursorWindow');
            return value;
        }),
    setItem: (key, value) =>
        nativeCall(() =>
            tablet.change(thisProcess, {
                bytes: value.length,
                whole: () => tablet.values.set(key, value),
                // iOS deletes a long value's file before it has stored a short replacement.
                part: () =>
                    value.length <= 1024 &&
                    tablet.values.get(key)?.length > 1024 &&
                    tablet.values.delete(key),
            }),
        ),
    // Key by key, as on iOS.
    multiRemove: (keys) =>
        nativeCall(() =>
            keys.forEach((key) =>
                tablet.change(thisProcess, { whole: () => tablet.values.delete(key) }),
            ),
        ),
    getAllKeys: () => nativeCall(() => [...tablet.values.keys()]),
};
