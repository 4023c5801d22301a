import keyValue from '../device/keyValue';

// Null if the value is missing, and an empty object if it is torn. Rejects if it merely could not
// be read this time, which must never be taken for either.
export async function readValue(key) {
    try {
        return await keyValue.read(key);
    } catch (error) {
        if (error instanceof SyntaxError) return {};
        throw error;
    }
}
