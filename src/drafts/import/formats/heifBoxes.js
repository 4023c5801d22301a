import times from 'lodash/times';
import { numberAt, textAt } from '../../../utilities/bytes';

// Many boxes start with a version and three bytes of flags.
export const VERSION_BYTES = 4;

export function readBoxes(bytes, start = 0) {
    const boxes = [];
    for (let at = start; /^[\w ]{4}$/.test(textAt(bytes, at + 4));) {
        const stated = numberAt(bytes, at, 4);
        const bodyAt = at + (stated === 1 ? 16 : 8);
        const length = stated === 1 ? numberAt(bytes, at + 8, 8) : stated || bytes.length - at;
        const end = Math.max(at + length, bodyAt);
        const type = textAt(bytes, at + 4);
        boxes.push({ type, body: bytes.subarray(bodyAt, end), isWhole: end <= bytes.length });
        at = end;
    }
    return boxes;
}

export const bodiesOf = (boxes, name) =>
    boxes.filter(({ type }) => type === name).map(({ body }) => body);

export const bodyOf = (boxes, name) => bodiesOf(boxes, name)[0] ?? new Uint8Array(0);

// Gives a function that reads the next number, of so many bytes.
function numbersFrom(body, start) {
    let at = start;
    return (length) => {
        at += length;
        return numberAt(body, at - length, length);
    };
}

// No photo has more of anything, and a damaged count must not keep us busy.
const MOST_ENTRIES = 2000;
const list = (count, readOne) => times(Math.min(count, MOST_ENTRIES), readOne);
const byId = (count, readOne) => Object.fromEntries(list(count, readOne));
const idLength = ([version]) => (version === 0 ? 2 : 4);

// For each item's id, the places of its properties in the file's one list of them.
export function readPropertyIndexes(ipma) {
    const next = numbersFrom(ipma, VERSION_BYTES);
    const length = ipma[3] & 1 ? 2 : 1;
    // The top bit is a flag, and the rest counts from 1.
    const nextIndex = () => (next(length) % 2 ** (8 * length - 1)) - 1;
    return byId(next(4), () => [next(idLength(ipma)), list(next(1), nextIndex)]);
}

// For the id of each picture that is made of others, their ids.
export function readTileIds(iref) {
    return Object.fromEntries(
        bodiesOf(readBoxes(iref, VERSION_BYTES), 'dimg').map((body) => {
            const next = numbersFrom(body, 0);
            const nextId = () => next(idLength(iref));
            return [nextId(), list(next(2), nextId)];
        }),
    );
}

// For each item's id, the stretches of the file that hold it, as { start, end }.
export function readExtents(iloc) {
    const [version] = iloc;
    const next = numbersFrom(iloc, VERSION_BYTES);
    const halves = (byte) => [byte >> 4, byte & 0x0f];
    const [offsetBytes, lengthBytes, baseBytes, indexBytes] = [next(1), next(1)].flatMap(halves);
    const idBytes = version < 2 ? 2 : 4;
    return byId(next(idBytes), () => {
        const id = next(idBytes);
        const isElsewhere = next(version === 0 ? 2 : 4) !== 0;
        const base = next(baseBytes);
        const extents = list(next(2), () => {
            if (version > 0) next(indexBytes);
            const start = base + next(offsetBytes);
            return { start, end: start + next(lengthBytes) };
        });
        return [id, isElsewhere ? [] : extents];
    });
}
