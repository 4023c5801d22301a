import { nativeCall, tablet } from './tablet';

export const getItemAsync = (key) => nativeCall(() => tablet.keychain.get(key) ?? null);
export const setItemAsync = (key, value) => nativeCall(() => void tablet.keychain.set(key, value));
export const deleteItemAsync = (key) => nativeCall(() => void tablet.keychain.delete(key));
