import bitmapToPng from './browser/bitmapToPng';
import workerFunction from './browser/workerFunction';

// A worker of its own, so that the library loads only now and its memory goes afterwards.
function decodeHeic(bytes, profile) {
    const worker = new Worker(new URL('./browser/heicWorker', window.location.href));
    return workerFunction(worker)(bytes, profile).finally(() => worker.terminate());
}

export default function decodeToPng({ bytes, header }) {
    return header.isHeic ? decodeHeic(bytes, header.profile) : bitmapToPng(new Blob([bytes]));
}
