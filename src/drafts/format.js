// The names under which drafts are stored. docs/draft-format.md describes what each holds.
export const FORMAT_VERSION = 1;

export const INDEX_KEY = 'drafts';
export const ROOT_FOLDER = 'drafts';
export const ORIGINAL_NAME = 'original.jpg';
export const LABEL_NAME = 'label.json';

export const recordKey = (id) => `draft:${id}`;
export const strokesKey = (id) => `strokes:${id}`;
export const folderOf = (id) => `${ROOT_FOLDER}/${id}`;
export const pathOf = (id, name) => `${folderOf(id)}/${name}`;

const CACHE_NAME = /^(mask|snapshot|thumbnail)-(\d+)(?:-(\d+)-(.+)\.png|\.jpg)$/;

// A mask or snapshot is named by the last stroke in it, so that one from an abandoned branch
// cannot be taken for the present one. The serial makes every name new.
export function cacheName({ kind, serial, position, strokeId }) {
    if (kind === 'thumbnail') return `${kind}-${serial}.jpg`;
    return `${kind}-${serial}-${position}-${strokeId}.png`;
}

// The cache files among a folder's names, newest first.
export function cachesAmong(id, names) {
    return names
        .map((name) => CACHE_NAME.exec(name))
        .filter(Boolean)
        .map(([name, kind, serial, position, strokeId]) => ({
            path: pathOf(id, name),
            kind,
            serial: Number(serial),
            position: Number(position),
            strokeId,
        }))
        .sort((a, b) => b.serial - a.serial);
}
