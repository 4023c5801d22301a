import pick from 'lodash/pick';
import files from '../device/files';
import keyValue from '../device/keyValue';
import { BRUSH_RANGES, DEFAULT_BRUSH } from '../painting/brush';
import { FORMAT_VERSION, LABEL_NAME, ORIGINAL_NAME, pathOf, recordKey } from './format';

// What never changes. It is also kept beside the files, in case the key-value store is lost.
const LABEL_FIELDS = [
    'version',
    'id',
    'createdAt',
    'source',
    'sourceRef',
    'title',
    'width',
    'height',
];

export function newRecord(label) {
    return {
        version: FORMAT_VERSION,
        ...label,
        updatedAt: label.createdAt,
        originalPath: pathOf(label.id, ORIGINAL_NAME),
        maskPath: null,
        thumbnailPath: null,
        startMaskPath: null,
        historyLost: false,
        revision: 0,
        strokeCount: 0,
        cursor: 0,
        brush: DEFAULT_BRUSH,
    };
}

function isSound(record) {
    const { width, height, revision, strokeCount, cursor, brush } = record;
    const numbers = [width, height, revision, strokeCount, cursor];
    return (
        [...numbers, ...Object.keys(BRUSH_RANGES).map((name) => brush?.[name])].every(
            Number.isInteger,
        ) &&
        cursor >= 0 &&
        cursor <= strokeCount &&
        typeof record.title === 'string' &&
        typeof record.originalPath === 'string' &&
        !Number.isNaN(Date.parse(record.updatedAt))
    );
}

// `condition` is 'sound', 'damaged', 'newer' or 'missing'. Only a sound draft has a `record`.
export function assess(id, stored) {
    if (stored === null) return { id, condition: 'missing' };
    if (stored.version > FORMAT_VERSION) return { id, condition: 'newer' };
    if (stored.id !== id || !isSound(stored)) return { id, condition: 'damaged' };
    return { id, condition: 'sound', record: stored };
}

export async function readDraft(id) {
    return assess(id, await keyValue.read(recordKey(id)).catch(() => ({})));
}

export function writeRecord(record) {
    return keyValue.write(recordKey(record.id), record);
}

// Empty if the label is missing or torn.
export async function readLabel(id) {
    try {
        return {
            ...JSON.parse(new TextDecoder().decode(await files.read(pathOf(id, LABEL_NAME)))),
        };
    } catch {
        return {};
    }
}

export function writeLabel(record) {
    const text = JSON.stringify(pick(record, LABEL_FIELDS));
    return files.write(pathOf(record.id, LABEL_NAME), new TextEncoder().encode(text));
}
