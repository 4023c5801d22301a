// npm run check:photos -- FOLDER
// Puts every photo under a folder through import, a full reveal and Save in the browser build,
// and compares the saved file with what libvips makes of the photo.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { launchOptions, TABLET } from '../test/support/chromium.js';
import imageMagick from '../test/support/imageMagick.js';
import Lonehue from '../test/support/Lonehue.js';
import { decode, difference, fromPixels } from '../test/support/pictures.js';
import { serveFolder } from '../test/support/server.js';

const PHOTO = /\.(jpe?g|png|webp|avif|gif|hei[cf])$/i;
// Ignoring a Display P3 profile is enough to exceed these.
const MOST_DIFFERENCE = { mean: 1, max: 6 };

// sharp ships without a HEIC decoder, and gives CMYK that has no profile a printer's.
async function reference(file) {
    const { compression, space, icc } = await sharp(file)
        .metadata()
        .catch(() => ({ compression: 'hevc' }));
    if (compression !== 'hevc' && (space !== 'cmyk' || icc)) return decode(file);
    return decode(
        imageMagick([
            file,
            '-orient',
            'TopLeft',
            '-colorspace',
            'sRGB',
            '-compress',
            'none',
            'tiff:-',
        ]),
    );
}

function savedSize({ width, height }) {
    const scale = Math.min(1, Math.sqrt(7e6 / (width * height)));
    return [width, height].map((side) => Math.max(1, Math.floor(side * scale))).join('×');
}

// Coarse enough to ignore compression, fine enough to show a turn or a mirror.
const coarse = (picture) => fromPixels(picture).resize(24, 24, { fit: 'fill' }).raw().toBuffer();

async function check(app, file) {
    const expected = await reference(file);
    await app.pick(file);
    await app.canvas.or(app.button('OK')).waitFor();
    const isTooLarge = expected.width * expected.height > 20e6;
    if (isTooLarge || (await app.button('OK').isVisible())) {
        const message = await app.page.getByRole('dialog').getAttribute('aria-label');
        return { isRight: isTooLarge && message === 'Photo is larger than 20 MP', detail: message };
    }

    await app.enterEditor();
    await app.revealAll();
    const bytes = await app.save();
    const saved = await decode(bytes);
    const size = `${saved.width}×${saved.height}`;
    const { mean, max } = difference(await coarse(saved), await coarse(expected));
    const isAlike = mean <= MOST_DIFFERENCE.mean && max <= MOST_DIFFERENCE.max;
    return {
        isRight: size === savedSize(expected) && isAlike && !(await sharp(bytes).metadata()).exif,
        detail: `${size}, color off by ${mean.toFixed(2)} levels on average and ${max} at most`,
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
