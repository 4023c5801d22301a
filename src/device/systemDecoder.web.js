import { transfer } from 'comlink';
import times from 'lodash/times';
import lastingWorker, { callOnce } from './browser/lastingWorker';

const MOST_HEIC_WORKERS = 4;

// Started now, while there is a connection.
const convert = lastingWorker(
    () => new Worker(new URL('./browser/convertWorker', window.location.href)),
);

// In workers of its own, so that libheif loads only when needed and its memory goes afterwards.
async function decodeHeic(bytes, colorSpace, isPlainGrid) {
    const shareCount = isPlainGrid ? Math.min(navigator.hardwareConcurrency, MOST_HEIC_WORKERS) : 1;
    const shares = await Promise.all(
        times(shareCount, (share) => {
            const worker = new Worker(new URL('./browser/heicWorker', window.location.href));
            return callOnce(worker, [bytes, { share, shareCount, colorSpace }]);
        }),
    );
    const pieces = shares.flatMap((share) => share.pieces);
    const bitmaps = pieces.map(({ bitmap }) => bitmap);
    return transfer({ size: shares[0].size, pieces }, bitmaps);
}

// Most browsers can convert loose pixels from Display P3, which spares iPhone photos a second
// JPEG. Any other picture passes through as it is stored, and is converted afterwards.
async function transcodeHeic(bytes, { isDisplayP3, isPlainGrid }) {
    const { colorSpace } = new ImageData(1, 1, { colorSpace: isDisplayP3 ? 'display-p3' : 'srgb' });
    return {
        bytes: await convert(await decodeHeic(bytes, colorSpace, isPlainGrid)),
        mayLoseColor: colorSpace !== 'display-p3',
    };
}

export default {
    async transcode({ bytes }, photo) {
        if (photo.format === 'heic') return transcodeHeic(bytes, photo);
        // Under this brand an animation gives its still picture. Its frames can be miscolored.
        const parts =
            photo.format === 'avif' ? [bytes.subarray(0, 8), 'avif', bytes.subarray(12)] : [bytes];
        return { bytes: await convert(new Blob(parts)), mayLoseColor: false };
    },
    // The browser turns and converts several times as fast as Skia does in WebAssembly.
    convertJpeg: (bytes) => convert(new Blob([bytes])),
};
