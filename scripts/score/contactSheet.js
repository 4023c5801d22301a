import escape from 'lodash/escape.js';
import sharp from 'sharp';
import { fromPixels } from '../../test/support/pictures.js';

const SIDE = 160;
const CAPTION_HEIGHT = 24;
const GAP = 16;
const CASES_A_ROW = 3;

export const thumbnail = (picture) =>
    fromPixels(picture).resize(SIDE, SIDE, { fit: 'contain' }).png().toBuffer();

// Each case is { caption, thumbnails }.
export function writeContactSheet(cases, file) {
    const width = cases[0].thumbnails.length * SIDE + GAP;
    const height = SIDE + CAPTION_HEIGHT;
    const layers = cases.flatMap(({ caption, thumbnails }, i) => {
        const left = (i % CASES_A_ROW) * width;
        const top = Math.floor(i / CASES_A_ROW) * height;
        const label = `<svg width="${width}" height="${CAPTION_HEIGHT}">
            <text y="19" fill="white" font-family="sans-serif" font-size="14">${escape(caption)}</text>
        </svg>`;
        return [
            { input: Buffer.from(label), left, top },
            ...thumbnails.map((input, n) => ({
                input,
                left: left + n * SIDE,
                top: top + CAPTION_HEIGHT,
            })),
        ];
    });
    const create = {
        width: width * CASES_A_ROW,
        height: height * Math.ceil(cases.length / CASES_A_ROW),
        channels: 3,
        background: 'black',
    };
    return sharp({ create }).composite(layers).jpeg({ quality: 90 }).toFile(file);
}
