// The kinds of file that import must open or refuse, alike in the browser and on tablets.
import { readFileSync } from 'node:fs';
import { deflateSync } from 'node:zlib';
import crc32 from 'crc-32';
import sharp from 'sharp';
import { afterStart, hex, withProfile } from './jpegEdits.js';
import { decode, drawn, flat, jpeg, mottled } from './pictures.js';

export const fixture = (name) => readFileSync(`test/fixtures/photos/${name}`);

// The card's four quarters, in reading order.
export const CARD = [
    [220, 40, 40],
    [40, 180, 70],
    [50, 80, 210],
    [150, 150, 150],
];

export const card = (colors = CARD) =>
    drawn(240, 160, (x, y) => colors[(x < 120 ? 0 : 1) + (y < 80 ? 0 : 2)]);

// The stored numbers, with no profile or turn applied.
export async function readCard(stored) {
    const { width, height, at } = await decode(
        await sharp(stored, { ignoreIcc: true, failOn: 'none' }).png().toBuffer(),
    );
    const colors = [40, 120].flatMap((y) => [60, 180].map((x) => at({ x, y })));
    return { size: [width, height], colors };
}

const END = hex('ffd9');
const PROGRESSIVE = { quality: 95, progressive: true };
const STANDARD_TABLES = { quality: 95, optimiseCoding: false };
// The Exif header, then three directories: the first, Exif (uncalibrated color), and R03.
const ADOBE_RGB_EXIF = hex(`ffe1 0052 457869660000 4d4d002a00000008
    0001 8769 0004 00000001 0000001a 00000000
    0002 a001 0003 00000001 ffff0000 a005 0004 00000001 00000038 00000000
    0001 0001 0002 00000004 52303300 00000000`);
const CARD_IN_ADOBE_RGB = [
    [189, 44, 44],
    [106, 179, 79],
    [63, 81, 205],
    [149, 149, 149],
];

const cardJpeg = (options) => card().jpeg(options).toBuffer();
const turnedCard = () => card().rotate(270).withMetadata({ orientation: 6 });
const endedWith = async (file, ...tail) => Buffer.concat([(await file).subarray(0, -2), ...tail]);

// Stored so that this orientation sets it upright.
async function orientedPng(orientation) {
    const inverse = { 6: 8, 8: 6 }[orientation] ?? orientation;
    const marked = await card().withMetadata({ orientation: inverse }).png().toBuffer();
    const stored = await sharp(marked).autoOrient().toBuffer();
    return sharp(stored).withMetadata({ orientation }).toBuffer();
}

function withChunk(png, type, body) {
    const chunk = Buffer.concat([Buffer.from(`....${type}`), body, Buffer.alloc(4)]);
    chunk.writeUInt32BE(body.length);
    chunk.writeInt32BE(crc32.buf(chunk.subarray(4, -4)), chunk.length - 4);
    return Buffer.concat([png.subarray(0, 33), chunk, png.subarray(33)]);
}

async function cardInP3() {
    const file = await card().withIccProfile('p3').png().toBuffer();
    return { numbers: sharp(file, { ignoreIcc: true }), icc: (await sharp(file).metadata()).icc };
}

async function p3NamedSrgb() {
    const { numbers, icc } = await cardInP3();
    const name = (text) => Buffer.from(text, 'utf16le').swap16();
    name('sRGB').copy(icc, icc.indexOf(name('sP3C')));
    return withProfile(await jpeg(numbers), icc);
}

// Each of these must come out as the card.
export const CARDS = {
    'a HEIC with code points and then a P3 profile': () => fixture('heic-nclx-before-p3-icc.heic'),
    'a HEIC with P3 code points alone': () => fixture('heic-nclx-p3.heic'),
    'an Adobe RGB HEIC': () => fixture('heic-adobe-rgb-icc.heic'),
    'a HEIC whose profile is on its tiles': () => fixture('heic-turned-grid.heic'),
    'a HEIC with a cut-off video after it': () =>
        Buffer.concat([fixture('heic-nclx-p3.heic'), hex('00100000'), Buffer.from('mpvd...')]),
    'an AVIF branded mif1': () => fixture('avif-brand-mif1.avif'),
    'a turned P3 AVIF': () => turnedCard().withIccProfile('p3').avif({ lossless: true }).toBuffer(),
    'a P3 JPEG whose profile is named sRGB': p3NamedSrgb,
    'a JPEG marked as Adobe RGB in Exif alone': async () =>
        afterStart(await jpeg(card(CARD_IN_ADOBE_RGB)), ADOBE_RGB_EXIF),
    'a JPEG with an empty Exif block': async () =>
        afterStart(await jpeg(card()), hex('ffe1 0010 457869660000 4d4d002a00000008')),
    'a JPEG with stray bytes in its header': () => fixture('jpeg-stray-bytes.jpg'),
    'a turned P3 JPEG that starts with stray bytes': async () =>
        afterStart(await jpeg(turnedCard().withIccProfile('p3')), hex('0102 ff00 ff03 ffff')),
    'a JPEG with text in place of its end marker': () => fixture('jpeg-no-end-marker.jpg'),
    'a JPEG that stops at its last row': () => endedWith(cardJpeg(STANDARD_TABLES)),
    'a turned JPEG that stops at its last row': () => endedWith(jpeg(turnedCard())),
    'a progressive JPEG that stops at its last row': () => endedWith(cardJpeg(PROGRESSIVE)),
    'a JPEG whose flat areas are coded as zeros': () => jpeg(card()),
    'a JPEG padded with zeros': () => endedWith(cardJpeg(STANDARD_TABLES), Buffer.alloc(900), END),
    'a PNG turned by Exif': () => fixture('png-exif-6.png'),
    'a PNG with P3 code points': async () =>
        withChunk(await (await cardInP3()).numbers.toBuffer(), 'cICP', hex('0c0d0001')),
    'a WebP turned by Exif': () => turnedCard().webp({ lossless: true }).toBuffer(),
};

// This card was coded with one YCbCr matrix and names another, which shifts its hues a little.
// Read as sRGB, it is off by 90 levels.
export const PQ_HEIC = { make: () => fixture('heic-pq.heic'), levels: 30 };

export const ORIENTED_PNGS = Object.fromEntries(
    [2, 3, 4, 5, 7, 8].map((turn) => [`a PNG with orientation ${turn}`, () => orientedPng(turn)]),
);

// Greys at paper white and at about 2, 3 and 5 times that, which would all clip to white.
const PQ_HIGHLIGHTS = [148, 167, 178, 192];
const HLG_HIGHLIGHTS = [191, 219, 235, 255];
const greys = (levels) => card(levels.map((level) => [level, level, level]));

// An ordinary profile, with code points in place of its copyright.
async function hdrProfile(codePoints) {
    const { icc } = await cardInP3();
    const entry = icc.indexOf('cprt');
    icc.write('cicp', entry);
    hex(`63696370 00000000 ${codePoints}`).copy(icc, icc.readUInt32BE(entry + 4));
    return icc;
}

export const HIGHLIGHTS = {
    'a PQ PNG': async () =>
        withChunk(await greys(PQ_HIGHLIGHTS).png().toBuffer(), 'cICP', hex('09100001')),
    'a PNG with an HLG profile': async () =>
        withChunk(
            await greys(HLG_HIGHLIGHTS).png().toBuffer(),
            'iCCP',
            Buffer.concat([Buffer.from('HLG\0\0'), deflateSync(await hdrProfile('09120001'))]),
        ),
    'a JPEG with a PQ profile': async () =>
        withProfile(await jpeg(greys(PQ_HIGHLIGHTS)), await hdrProfile('09100001')),
};

// How far the first highlight is above a light grey, each above the last, and white above them all.
export async function highlightSteps(stored) {
    const levels = [190, ...(await readCard(stored)).colors.map(([, green]) => green), 255];
    return levels.slice(1).map((level, i) => level - levels[i]);
}

const photo = async (encode) => encode(sharp(await mottled(400, 300, 'broken'))).toBuffer();
const photoJpeg = (options) => photo((picture) => picture.jpeg(options));
const P3_JPEG = (picture) => picture.withIccProfile('p3').jpeg();

async function cutOff(making, share = 0.7, ...tail) {
    const file = await making;
    return Buffer.concat([file.subarray(0, file.length * share), ...tail]);
}

// A JPEG's end marker is spared.
async function zeroed(making, from = 0.25, to = 1) {
    const file = await making;
    return file.fill(0, Math.floor(file.length * from), Math.floor(file.length * to) - 2);
}

function withOpenEndedData(heic) {
    heic.writeUInt32BE(0, heic.indexOf('mdat') - 4);
    return heic;
}

const DAMAGED = {
    'an empty file': () => Buffer.alloc(0),
    'a JPEG cut off in its header': () => cutOff(cardJpeg(STANDARD_TABLES), 0.05),
    'a cut-off JPEG': () => cutOff(photoJpeg(), 0.98),
    'a cut-off JPEG that was given an end marker': () => cutOff(photoJpeg(), 0.7, END),
    'a cut-off P3 JPEG': () => cutOff(photo(P3_JPEG)),
    'a progressive JPEG that lacks scans': () => cutOff(photoJpeg(PROGRESSIVE), 0.3),
    'a progressive JPEG cut off in its last scan': () => cutOff(photoJpeg(PROGRESSIVE), 0.95),
    'a JPEG that is mostly zeros': () => zeroed(photoJpeg(STANDARD_TABLES)),
    'a JPEG with more zeros than its rows need': () => zeroed(photoJpeg({ quality: 100 })),
    'a progressive JPEG that is mostly zeros': () => zeroed(photoJpeg(PROGRESSIVE)),
    'a JPEG with zeros in its middle': () => zeroed(photoJpeg({ quality: 100 }), 0.4, 0.5),
    'a cut-off PNG': () => cutOff(photo((picture) => picture.png())),
    'a PNG with its middle overwritten': () =>
        zeroed(
            photo((picture) => picture.png()),
            0.5,
            0.501,
        ),
    'a cut-off WebP': () => fixture('cut-off.webp'),
    'a cut-off GIF': () => fixture('cut-off.gif'),
    'a cut-off HEIC': () => fixture('cut-off-grid.heic'),
    'a cut-off HEIC that states no length': () => withOpenEndedData(fixture('cut-off-grid.heic')),
    'a HEIC that ends in zeros': () => zeroed(fixture('heic-nclx-p3.heic'), 0.7),
    'an AVIF that ends in zeros': () => zeroed(fixture('avif-brand-mif1.avif'), 0.7),
};

const UNSUPPORTED = {
    'a text file': () => Buffer.from('Not a photo'),
    'a Canon raw file': () => Buffer.concat([hex('00000018'), Buffer.from('ftypcrx ....crx isom')]),
};

// Small files whose headers claim 200 MP. Decoding one would take 800 MB.
async function hugeJpeg() {
    const file = await jpeg(flat(16, 16));
    hex('2fd0 3fc0').copy(file, file.indexOf(hex('ffc0')) + 5);
    return afterStart(file, hex('0000'));
}

function hugeHeif(file) {
    hex('00003fc0 00002fd0').copy(file, file.indexOf('ispe') + 8);
    return file;
}

const TOO_LARGE = {
    'a JPEG of 5001×4000': () => jpeg(flat(5001, 4000)),
    'a JPEG of 200 MP with stray bytes': hugeJpeg,
    'a HEIC of 200 MP': () => hugeHeif(fixture('heic-nclx-p3.heic')),
    'an animated AVIF of 200 MP': () => hugeHeif(fixture('avif-animated.avif')),
};

const refusals = (kinds, headline, advice) =>
    Object.entries(kinds).map(([kind, make]) => ({ kind, make, headline, advice }));

export const REFUSALS = [
    ...refusals(DAMAGED, "This photo can't be opened", 'damaged'),
    ...refusals(UNSUPPORTED, "This photo can't be opened", 'format is not supported'),
    ...refusals(TOO_LARGE, 'Photo is larger than 20 MP', 'Crop it'),
    ...refusals(
        { 'a side of 70,000': () => flat(70_000, 2).png().toBuffer() },
        'Photo is too long',
        'Crop it',
    ),
];
