// The names under which drafts are stored. docs/draft-format.md describes what each holds.
export const FORMAT_VERSION = 2;
export const isKnownVersion = (version) => version >= 1 && version <= FORMAT_VERSION;

export const INDEX_KEY = 'drafts';
export const ROOT_FOLDER = 'drafts';
export const ORIGINAL_NAME = 'original.jpg';
export const IDENTITY_NAME = 'label.json';

export const recordKey = (id) => `draft:${id}`;
export const strokesKey = (id) => `strokes:${id}`;
export const unwrittenKey = (id) => `lonehue:unwritten:${id}`;
export const folderOf = (id) => `${ROOT_FOLDER}/${id}`;
export const pathOf = (id, name) => `${folderOf(id)}/${name}`;

const CACHE_PATH = /\/(mask|snapshot|thumbnail)-(\d+)(?:\.jpg|-(\d+)-(.+)\.(?:png|(\w+)\.tiles))$/;

// A mask or snapshot is named by the last stroke in it, so that one from an abandoned branch
// cannot be taken for the present one. The serial makes every name new.
export function cacheName({ kind, serial, position, strokeId, checksum }) {
    if (kind === 'thumbnail') return `${kind}-${serial}.jpg`;
    const extension = kind === 'mask' ? 'png' : `${checksum}.tiles`;
    return `${kind}-${serial}-${position}-${strokeId}.${extension}`;
}

// Null unless the path is a cache file's. A mask without a `checksum` is whole, and a PNG.
export function describeCache(path) {
    const [, kind, serial, position, strokeId, checksum] = CACHE_PATH.exec(path) ?? [];
    if (!kind) return null;
    return { path, kind, serial: Number(serial), position: Number(position), strokeId, checksum };
}
