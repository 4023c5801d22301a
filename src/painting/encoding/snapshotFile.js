'worklet';
// A snapshot holds some of a mask's tiles, each as a PNG, after a table of 32-bit numbers: their
// count, then each one's index and length. Both functions deal in [{ index, png }], where a blank
// tile's `png` is empty.

function tableRowAt(row) {
    return 4 + 8 * row;
}

export function joinSnapshot(entries) {
    let at = tableRowAt(entries.length);
    const file = new Uint8Array(entries.reduce((length, { png }) => length + png.length, at));
    const table = new DataView(file.buffer);
    table.setUint32(0, entries.length);
    entries.forEach(({ index, png }, row) => {
        table.setUint32(tableRowAt(row), index);
        table.setUint32(tableRowAt(row) + 4, png.length);
        file.set(png, at);
        at += png.length;
    });
    return file;
}

// Those of the tiles at `indexes` that it holds.
export function splitSnapshot(file, indexes) {
    const table = new DataView(file.buffer, file.byteOffset, file.length);
    const count = table.getUint32(0);
    const entries = [];
    for (let row = 0, at = tableRowAt(count); row < count; row++) {
        const index = table.getUint32(tableRowAt(row));
        const end = at + table.getUint32(tableRowAt(row) + 4);
        if (indexes.includes(index)) entries.push({ index, png: file.slice(at, end) });
        at = end;
    }
    return entries;
}
