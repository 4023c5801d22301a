import { hasText, joinBytes, numberAt, numberBytes, textBytes } from '../../../utilities/bytes';

const TAG_COUNT_AT = 128;
const FIRST_TAG_AT = 132;
const TAG_BYTES = 12;
const D50 = [0.9642, 1, 0.8249];
const CHANNELS = ['r', 'g', 'b'];

const fixedAt = (bytes, at) => (numberAt(bytes, at, 4) | 0) / 0x10000;
const fixedBytes = (numbers) => numbers.flatMap((n) => numberBytes(Math.round(n * 0x10000), 4));

// Empty if the profile has no such tag.
function readTag(profile, name) {
    const end = FIRST_TAG_AT + numberAt(profile, TAG_COUNT_AT, 4) * TAG_BYTES;
    for (let at = FIRST_TAG_AT; at < Math.min(end, profile.length); at += TAG_BYTES) {
        if (!hasText(profile, name, at)) continue;
        const start = numberAt(profile, at + 4, 4);
        return profile.subarray(start, start + numberAt(profile, at + 8, 4));
    }
    return new Uint8Array(0);
}

// X, Y and Z of red, then of green and of blue.
export function readGamut(profile) {
    return CHANNELS.flatMap((channel) =>
        [8, 12, 16].map((at) => fixedAt(readTag(profile, `${channel}XYZ`), at)),
    );
}

// The light that a level stands for, both from 0 to 1. It must lie above the curve's straight foot.
export function readLight(profile, level) {
    const curve = readTag(profile, 'gTRC');
    if (hasText(curve, 'para')) {
        const [gamma, scale, offset] = [12, 16, 20].map((at) => fixedAt(curve, at));
        return ((scale || 1) * level + offset) ** gamma;
    }
    const entry = (index) => numberAt(curve, 12 + index * 2, 2) / 0xffff;
    const count = numberAt(curve, 8, 4);
    if (count < 2) return level ** (entry(0) * 256 || 1);
    const place = level * (count - 1);
    const below = Math.floor(place);
    return entry(below) + (entry(below + 1) - entry(below)) * (place - below);
}

export function readCodePoints(profile) {
    const [primaries, transfer] = readTag(profile, 'cicp').subarray(8);
    return { primaries, transfer };
}

const tagData = (type, content) => joinBytes([textBytes(type), numberBytes(0, 4), content]);

// `terms` are ICC's g, a, b, c and d: light is (a × level + b)^g, or c × level below d.
export const formulaCurve = (terms) => tagData('para', [0, 3, 0, 0, ...fixedBytes(terms)]);

export function tableCurve(lightOf, length = 1024) {
    const entries = Array.from({ length }, (_, i) =>
        numberBytes(Math.round(lightOf(i / (length - 1)) * 0xffff), 2),
    );
    return tagData('curv', [numberBytes(length, 4), ...entries].flat());
}

export function writeProfile(gamut, curve) {
    const point = (xyz) => tagData('XYZ ', fixedBytes(xyz));
    const tags = [
        ['wtpt', point(D50)],
        ...CHANNELS.flatMap((channel, i) => [
            [`${channel}XYZ`, point(gamut.slice(i * 3, i * 3 + 3))],
            [`${channel}TRC`, curve],
        ]),
    ];
    let end = FIRST_TAG_AT + tags.length * TAG_BYTES;
    const table = tags.flatMap(([name, { length }]) => {
        end += length;
        return [textBytes(name), numberBytes(end - length, 4), numberBytes(length, 4)];
    });
    const header = new Uint8Array(FIRST_TAG_AT);
    header.set(numberBytes(end, 4));
    header.set([4, 0, 0, 0, ...textBytes('mntrRGB XYZ ')], 8);
    header.set(textBytes('acsp'), 36);
    header.set(fixedBytes(D50), 68);
    header.set(numberBytes(tags.length, 4), TAG_COUNT_AT);
    return joinBytes([header, ...table, ...tags.map(([, data]) => data)]);
}
