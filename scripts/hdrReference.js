// An HDR PNG as ITU-R would show it on an ordinary screen: the light of BT.2100's 1,000-nit
// display, brought down to a white of 203 nits by BT.2390's curve. libvips would clip it.
// The app's curve is another, so the two agree only roughly.
import imageMagick from '../test/support/imageMagick.js';
import { decode, drawn } from '../test/support/pictures.js';

const PEAK_NITS = 1000;
const WHITE_NITS = 203;
const BT2020 = 9;
const LUMINANCE = [0.2627, 0.678, 0.0593];
const TO_SRGB = [
    [1.6605, -0.5876, -0.0728],
    [-0.1246, 1.1329, -0.0083],
    [-0.0182, -0.1006, 1.1187],
];
const [M1, M2, C1, C2, C3] = [2610 / 16_384, 2523 / 32, 107 / 128, 2413 / 128, 2392 / 128];

const dot = (a, b) => a.reduce((sum, value, i) => sum + value * b[i], 0);

function toPq(nits) {
    const y = (nits / 10_000) ** M1;
    return ((C1 + C2 * y) / (1 + C3 * y)) ** M2;
}

function fromPq(signal) {
    const e = signal ** (1 / M2);
    return 10_000 * (Math.max(e - C1, 0) / (C2 - C3 * e)) ** (1 / M1);
}

function fromHlg(signals) {
    const scene = signals.map((e) =>
        e <= 0.5 ? (e * e) / 3 : (Math.exp((e - 0.55991073) / 0.17883277) + 0.28466892) / 12,
    );
    return scene.map((light) => PEAK_NITS * dot(LUMINANCE, scene) ** 0.2 * light);
}

const NITS_BY_TRANSFER = { 16: (signals) => signals.map(fromPq), 18: fromHlg };

function compress(nits) {
    const [signal, top] = [nits, WHITE_NITS].map((each) => toPq(each) / toPq(PEAK_NITS));
    const knee = 1.5 * top - 0.5;
    if (signal < knee) return nits;
    const t = Math.min((signal - knee) / (1 - knee), 1);
    const weights = [2 * t ** 3 - 3 * t * t + 1, t ** 3 - 2 * t * t + t, 3 * t * t - 2 * t ** 3];
    return fromPq(dot(weights, [knee, 1 - knee, top]) * toPq(PEAK_NITS));
}

const srgbLevel = (light) =>
    255 * (light < 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055);

// Null unless the file is a PNG whose code points say BT.2100.
export default async function hdrReference(bytes, { format, width, height }) {
    const at = format === 'png' ? bytes.subarray(0, bytes.indexOf('IDAT')).indexOf('cICP') : -1;
    const nitsOf = at >= 0 && bytes[at + 4] === BT2020 && NITS_BY_TRANSFER[bytes[at + 5]];
    if (!nitsOf) return null;

    const raw = imageMagick('png:- -depth 16 -endian MSB rgb:-'.split(' '), bytes);
    const picture = drawn(width, height, (x, y) => {
        const signals = [0, 2, 4].map((i) => raw.readUInt16BE((y * width + x) * 6 + i) / 0xffff);
        const light = nitsOf(signals).map((nits) => compress(nits) / WHITE_NITS);
        return TO_SRGB.map((row) => srgbLevel(dot(row, light)));
    });
    return decode(await picture.png().toBuffer());
}
