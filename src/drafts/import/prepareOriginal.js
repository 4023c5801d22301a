export { makeOriginal as prepareOriginal } from './makeOriginal';

// A tablet has all of its code already.
export function preloadImport() {}
