import keyValue from '../device/keyValue';
import { BRUSH_RANGES, DEFAULT_BRUSH } from '../painting/brush';
import {
    describeCache,
    FORMAT_VERSION,
    isKnownVersion,
    ORIGINAL_NAME,
    pathOf,
    recordKey,
} from './format';
import { readValue } from './readValue';

// The fields that format 2 added, as they are for a record that lacks them.
function withDefaults({ historyLost, ...stored }) {
    return {
        originalLength: null,
        editOrder: Date.parse(stored.updatedAt),
        changeCount: 0,
        thumbnailPosition: null,
        thumbnailChecksum: null,
        lostStrokes: [],
        rescuedMaskPaths: [],
        untoldLoss: historyLost ? 'history' : null,
        ...stored,
    };
}

export function newRecord(fields) {
    return withDefaults({
        version: FORMAT_VERSION,
        updatedAt: fields.createdAt,
        originalPath: pathOf(fields.id, ORIGINAL_NAME),
        maskPath: null,
        thumbnailPath: null,
        startMaskPath: null,
        revision: 0,
        strokeCount: 0,
        cursor: 0,
        brush: DEFAULT_BRUSH,
        ...fields,
    });
}

// The fields that change when a stroke is put at `seq`, in place of all from there on.
export function fieldsAfterStroke(record, seq) {
    const isEarlier = (path) => describeCache(path)?.position < seq;
    return {
        strokeCount: seq,
        cursor: seq,
        maskPath: isEarlier(record.maskPath) ? record.maskPath : null,
        thumbnailPosition: record.thumbnailPosition < seq ? record.thumbnailPosition : null,
        rescuedMaskPaths: record.rescuedMaskPaths.filter(isEarlier),
        lostStrokes: record.lostStrokes
            .filter(({ from }) => from < seq)
            .map(({ from, to }) => ({ from, to: Math.min(to, seq - 1) })),
    };
}

function isSound(record) {
    const { width, height, revision, changeCount, editOrder, strokeCount, cursor, brush } = record;
    const numbers = [width, height, revision, changeCount, editOrder, strokeCount, cursor];
    return (
        isKnownVersion(record.version) &&
        [...numbers, ...Object.keys(BRUSH_RANGES).map((name) => brush?.[name])].every(
            Number.isInteger,
        ) &&
        [record.lostStrokes, record.rescuedMaskPaths].every(Array.isArray) &&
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
    const record = withDefaults(stored);
    if (record.id !== id || !isSound(record)) return { id, condition: 'damaged' };
    return { id, condition: 'sound', record };
}

export async function readDraft(id) {
    return assess(id, await readValue(recordKey(id)));
}

export function writeRecord(record) {
    return keyValue.write(recordKey(record.id), record);
}
