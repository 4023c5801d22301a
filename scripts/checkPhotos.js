// npm run check:photos -- FOLDER
// Puts every photo under a folder through import, a full reveal and Save in the browser build,
// and compares the saved file with what libvips makes of the photo, or an HDR PNG with ITU-R's
// rendering of it.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions, TABLET } from '../test/support/chromium.js';
import imageMagick from '../test/support/imageMagick.js';
import Lonehue from '../test/support/Lonehue.js';
import { decode, difference, fromPixels } from '../test/support/pictures.js';
import { serveFolder } from '../test/support/server.js';
import hdrReference from './hdrReference.js';

const PHOTO = /\.(jpe?g|png|webp|avif|gif|hei[cf])$/i;
// Ignoring a Display P3 profile is enough to exceed these.
const MOST_DIFFERENCE = { mean: 1, max: 6 };
// Tone curves differ: Chromium's own is twice this far from the reference. A clipped picture can
// be nearer, so the share of levels at 255 is held to about the reference's too.
const MOST_HDR_DIFFERENCE = { mean: 15, max: 30 };
const MOST_HDR_WHITE = 0.005;
const JPEG_BLOCK = 16;

// sharp ships without a HEIC decoder, and gives CMYK that has no profile a printer's. It also
// works on 16-bit pictures in Display P3. ImageMagick unpacks those three for it.
function unpack(file, { compression, space, icc }) {
    if (compression !== 'hevc' && space !== 'rgb16' && (space !== 'cmyk' || icc)) return file;
    // Its -colorspace drops the profile without applying it, so the profile is attached again.
    const profile = icc ? ['-profile', 'icc:-'] : [];
    const options = '-orient TopLeft -depth 8 -compress none -colorspace sRGB'.split(' ');
    return imageMagick([file, ...options, ...profile, 'tiff:-'], icc);
}

async function savedByLibvips(photo) {
    const scale = Math.min(1, Math.sqrt(7e6 / (photo.width * photo.height)));
    const sides = [photo.width, photo.height].map((side) => Math.floor(side * scale));
    return decode(
        await fromPixels(photo)
            .resize(...sides, { fit: 'fill' })
            .jpeg({ quality: 95 })
            .toBuffer(),
    );
}

const sizeOf = ({ width, height }) => `${width}×${height}`;

const whiteShare = ({ data }) => data.filter((level) => level === 255).length / data.length;

// Coarse enough to ignore compression, fine enough to show a turn or a mirror.
function coarse(picture) {
    const cells = [picture.width, picture.height].map((side) =>
        Math.min(24, Math.ceil(side / JPEG_BLOCK)),
    );
    return fromPixels(picture)
        .resize(...cells, { fit: 'fill' })
        .raw()
        .toBuffer();
}

async function check(app, file) {
    const header = await sharp(file, { unlimited: true }).metadata();
    await app.pick(file);
    await app.canvas.or(app.button('OK')).waitFor();
    const isTooLarge = header.width * header.height > 20e6;
    if (isTooLarge || (await app.button('OK').isVisible())) {
        const message = await app.page.getByRole('dialog').getAttribute('aria-label');
        return { isRight: isTooLarge && message === 'Photo is larger than 20 MP', detail: message };
    }

    await app.enterEditor();
    await app.revealAll();
    const bytes = await app.save();
    const saved = await decode(bytes);
    const hdr = await hdrReference(readFileSync(file), header);
    const expected = await savedByLibvips(hdr ?? (await decode(unpack(file, header))));
    const size = sizeOf(saved);
    const { mean, max } = difference(await coarse(saved), await coarse(expected));
    const most = hdr ? MOST_HDR_DIFFERENCE : MOST_DIFFERENCE;
    const white = hdr ? whiteShare(saved) : 0;
    const isAlike = mean <= most.mean && max <= most.max && white <= MOST_HDR_WHITE;
    const clipping = hdr ? `, ${(white * 100).toFixed(2)} % clipped` : '';
    return {
        isRight: size === sizeOf(expected) && isAlike && !(await sharp(bytes).metadata()).exif,
        detail: `${size}, color off by ${mean.toFixed(2)} levels on average and ${max} at most${clipping}`,
    };
}

const folder = process.argv[2];
const names = readdirSync(folder, { recursive: true })
    .filter((name) => PHOTO.test(name))
    .sort();
const server = await serveFolder('dist');
const browser = await chromium.launch(launchOptions);
let rightCount = 0;

for (const name of names) {
    const page = await browser.newPage(TABLET);
    const { isRight, detail } = await check(
        await Lonehue.open(page, server.url),
        path.join(folder, name),
    ).catch((error) => ({ isRight: false, detail: error.message }));
    console.log(`${isRight ? 'right' : 'WRONG'}  ${name}: ${detail}`);
    if (isRight) rightCount += 1;
    await page.close();
}

console.log(`${rightCount} of ${names.length} right`);
process.exitCode = names.length > 0 && rightCount === names.length ? 0 : 1;
await browser.close();
server.close();
