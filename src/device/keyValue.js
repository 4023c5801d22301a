import AsyncStorage from '@react-native-async-storage/async-storage';
import { throwStorageError } from './StorageError';

// iOS keeps shorter values in one shared manifest, and deletes a longer value's own file before
// the manifest is saved. Padded, every value has its own file and is replaced atomically.
const OWN_FILE_LENGTH = 1025;

// Once saving that manifest has failed, iOS tries again only when a short value changes it.
const MANIFEST_NUDGE = ['writeFailed', 'true'];
let hasFailed = false;

export default {
    // Null for a missing key. Rejects with a SyntaxError if the stored text is not JSON.
    read: async (key) => JSON.parse(await AsyncStorage.getItem(key).catch(throwStorageError)),
    // Far quicker than reading each, but rejects if any one of them would.
    readMany: async (keys) =>
        (await AsyncStorage.multiGet(keys)).map(([, text]) => JSON.parse(text ?? null)),
    async write(key, value) {
        const entry = [key, JSON.stringify(value).padEnd(OWN_FILE_LENGTH)];
        try {
            await AsyncStorage.multiSet(hasFailed ? [entry, MANIFEST_NUDGE] : [entry]);
        } catch (error) {
            hasFailed = true;
            throwStorageError(error);
        }
    },
    async remove(keys) {
        if (keys.length > 0) await AsyncStorage.multiRemove(keys);
    },
    keys: async (prefix) =>
        (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
};
