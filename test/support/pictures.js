import { createHash } from 'node:crypto';
import seedrandom from 'seedrandom';
import sharp from 'sharp';

export const RED = [200, 60, 40];
const SKY = [80, 150, 230];
const ROAD = [126, 116, 104];

export const greyOf = ([r, g, b]) => new Array(3).fill(0.299 * r + 0.587 * g + 0.114 * b);
export const chroma = (rgb) => Math.max(...rgb) - Math.min(...rgb);

// Decoded by libvips, which shares no code with the app: upright, sRGB and on white.
export async function decode(input) {
    const { data, info } = await sharp(input)
        .autoOrient()
        .flatten({ background: 'white' })
        .toColorspace('srgb')
        .raw()
        .toBuffer({ resolveWithObject: true });
    const { width, height } = info;
    const at = ({ x, y }) => {
        const start = (Math.floor(y) * width + Math.floor(x)) * 3;
        return [...data.subarray(start, start + 3)];
    };
    return { data, width, height, at };
}

export const fromPixels = ({ data, width, height }) =>
    sharp(data, { raw: { width, height, channels: 3 } });

export function drawn(width, height, colorAt) {
    const data = new Uint8ClampedArray(width * height * 3);
    for (let i = 0; i < width * height; i++)
        data.set(colorAt(i % width, Math.floor(i / width)), i * 3);
    return fromPixels({ data, width, height });
}

export function flat(width, height, [r, g, b] = RED) {
    return sharp({ create: { width, height, channels: 3, background: { r, g, b } } });
}

export const jpeg = (picture) =>
    picture.jpeg({ quality: 100, chromaSubsampling: '4:4:4' }).toBuffer();

// A red car on a road under a blue sky. The road is a warm grey, so that revealing it would show.
export const SCENE = {
    colors: { sky: SKY, road: ROAD },
    car: { x: 600, y: 500 },
    road: { x: 600, y: 720 },
    sky: { x: 600, y: 150 },
    svg: `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
        <rect width="1200" height="420" fill="rgb(${SKY})"/>
        <rect y="420" width="1200" height="380" fill="rgb(${ROAD})"/>
        <path d="M300 580V470L420 450 490 350H740L820 450 920 480V580Z" fill="rgb(${RED})"/>
        <circle cx="430" cy="590" r="52"/><circle cx="790" cy="590" r="52"/></svg>`,
};

export const sceneJpeg = () => jpeg(sharp(Buffer.from(SCENE.svg)));

// Soft patches of color with fine grain, which compress and match much as a photo does.
export async function mottled(width, height, seed) {
    const random = seedrandom(seed);
    const noise = (side, low, range) =>
        drawn(side, side, () => [0, 0, 0].map(() => low + random() * range));
    const patches = await noise(9, 0, 256).resize(width, height, { fit: 'fill' }).raw().toBuffer();
    const grain = await noise(Math.min(width, height, 251), 116, 24)
        .png()
        .toBuffer();
    return fromPixels({ data: patches, width, height })
        .composite([{ input: grain, tile: true, blend: 'overlay' }])
        .jpeg({ quality: 92 })
        .toBuffer();
}

// The mean and the largest difference between two equally long runs of levels.
export function difference(a, b) {
    if (a.length !== b.length) throw new Error(`Lengths differ: ${a.length} and ${b.length}`);
    let sum = 0;
    let max = 0;
    for (let i = 0; i < a.length; i++) {
        const gap = Math.abs(a[i] - b[i]);
        sum += gap;
        if (gap > max) max = gap;
    }
    return { mean: sum / a.length, max };
}

export function mostChroma({ data }) {
    let most = 0;
    for (let i = 0; i < data.length; i += 3) {
        most = Math.max(most, Math.abs(data[i] - data[i + 1]), Math.abs(data[i + 1] - data[i + 2]));
    }
    return most;
}

// For comparing bytes exactly, without a failure printing them all.
export const digest = (bytes) => createHash('sha1').update(bytes).digest('hex');

export const maskLevels = (png) => sharp(Buffer.from(png)).extractChannel(0).raw().toBuffer();
