// Ways to spoil what a draft has stored.
import fs from 'node:fs';
import { tablet } from '../doubles/tablet';

export const tear = (file) => fs.truncateSync(file, fs.statSync(file).size >> 1);

export function flipBit(file, bit = fs.statSync(file).size * 4) {
    const bytes = fs.readFileSync(file);
    bytes[(bit >> 3) % bytes.length] ^= 1 << (bit & 7);
    fs.writeFileSync(file, bytes);
}

export const storedValue = (key) => JSON.parse(tablet.values.get(key));

export function cutValue(key) {
    tablet.values.set(key, tablet.values.get(key).trimEnd().slice(0, -1));
}

export function changeValue(key, change) {
    const value = storedValue(key);
    change(value);
    tablet.values.set(key, JSON.stringify(value));
}
