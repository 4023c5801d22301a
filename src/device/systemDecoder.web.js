import { wrap } from 'comlink';
import Problem from '../utilities/Problem';
import bitmapToPng from './browser/bitmapToPng';

// A worker of its own, so that the library loads only now and its memory goes afterwards.
async function decodeHeic(bytes, profile) {
    const worker = new Worker(new URL('./browser/heicWorker', window.location.href));
    try {
        return await new Promise((resolve, reject) => {
            worker.onerror = () =>
                reject(
                    new Problem(
                        'HEIC support could not be loaded',
                        'Check your connection and try again.',
                    ),
                );
            wrap(worker)(bytes, profile).then(resolve, reject);
        });
    } finally {
        worker.terminate();
    }
}

export default function decodeToPng({ bytes, header }) {
    return header.isHeic ? decodeHeic(bytes, header.profile) : bitmapToPng(new Blob([bytes]));
}
