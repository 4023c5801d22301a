// The system's decoder. It turns a picture upright and converts no color, and it shows what it
// can of a broken file.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { TextDecoder } from 'node:util';
import { Platform } from 'react-native';
import sharp from 'sharp';
import { withProfile } from '../../support/jpegEdits';
import { flat } from '../../support/pictures';
import { tablet } from './tablet';

const DISPLAY_P3 = 12;

// iOS reads a HEIC's profile, or else its code points. Android reads only the profile.
async function profileOf(heic) {
    const at = heic.indexOf('colrprof');
    if (at >= 0) return heic.subarray(at + 8, at - 4 + heic.readUInt32BE(at - 4));
    if (Platform.OS === 'android' || heic[heic.indexOf('colrnclx') + 9] !== DISPLAY_P3) return null;
    return (await sharp(await flat(1, 1).withIccProfile('p3').png().toBuffer()).metadata()).icc;
}

// As it loads, it asks for UTF-16, which Expo's TextDecoder lacks.
function loadLibheif() {
    const { TextDecoder: expoDecoder } = globalThis;
    globalThis.TextDecoder = TextDecoder;
    const libheif = require('libheif-js/wasm-bundle');
    globalThis.TextDecoder = expoDecoder;
    return libheif;
}

// sharp ships without a HEIC decoder.
async function decodeHeic(file) {
    const [image] = new (loadLibheif().HeifDecoder)().decode(new Uint8Array(file));
    const raw = { width: image.get_width(), height: image.get_height(), channels: 4 };
    const data = Buffer.alloc(raw.width * raw.height * 4);
    await new Promise((resolve) => image.display({ data }, resolve));
    return { picture: sharp(data, { raw }), profile: await profileOf(file) };
}

async function decode(file) {
    if (file.includes('hvcC')) return decodeHeic(file);
    const picture = sharp(file).autoOrient().keepIccProfile();
    await picture.metadata();
    return { picture };
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

async function encode({ picture, profile }, { format, compress = 1 }) {
    if (format === SaveFormat.PNG) return picture.png().toBuffer();
    const jpeg = await picture
        .flatten({ background: 'black' })
        .jpeg({ quality: compress * 100 })
        .toBuffer();
    return profile ? withProfile(jpeg, profile) : jpeg;
}

// The format of each file that was saved.
export const savedFormats = [];

export const ImageManipulator = {
    manipulate: (uri) => ({
        release() {},
        async renderAsync() {
            const image = await decode(fs.readFileSync(fileURLToPath(uri)));
            return {
                release() {},
                async saveAsync(options) {
                    savedFormats.push(options.format);
                    return {
                        uri: tablet.copyToCache('ImageManipulator', await encode(image, options)),
                    };
                },
            };
        },
    }),
};
