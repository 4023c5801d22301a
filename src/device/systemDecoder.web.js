import lastingWorker, { callOnce } from './browser/lastingWorker';

// Started now, while there is a connection.
const convertBlob = lastingWorker(
    () => new Worker(new URL('./browser/convertWorker', window.location.href)),
);
const convert = (...parts) => convertBlob(new Blob(parts));

// A worker of its own, so that the library loads only when needed and its memory goes afterwards.
const transcodeHeic = (...args) =>
    callOnce(new Worker(new URL('./browser/heicWorker', window.location.href)), args);

export default {
    async transcode({ bytes }, { format, isDisplayP3 }) {
        if (format === 'heic') return transcodeHeic(bytes, isDisplayP3);
        // Under this brand an animation gives its still picture. Its frames can be miscolored.
        const parts =
            format === 'avif' ? [bytes.subarray(0, 8), 'avif', bytes.subarray(12)] : [bytes];
        return { bytes: await convert(...parts), mayLoseColor: false };
    },
    // The browser turns and converts several times as fast as Skia does in WebAssembly.
    convertJpeg: convert,
};
