import debounce from 'lodash/debounce';
import scratchFiles from '../device/scratchFiles';
import graphClient from './graphClient';
import SourceError from './SourceError';

// A slow download may take as long as it needs; one that falls silent is given up.
export default async function downloadFile(url, destPath, { signal, onProgress }) {
    if (signal.aborted) throw new SourceError('unreachable');
    const transfer = new AbortController();
    const abort = () => transfer.abort();
    const abortIfSilent = debounce(abort, graphClient.defaults.timeout);
    signal.addEventListener('abort', abort);
    abortIfSilent();

    function noteProgress(bytes, totalBytes) {
        abortIfSilent();
        if (totalBytes > 0) onProgress(bytes / totalBytes);
    }

    try {
        await scratchFiles.download(url, destPath, {
            signal: transfer.signal,
            onProgress: noteProgress,
        });
    } catch {
        scratchFiles.remove(destPath);
        // The link has only just come from Facebook, so only silence points to the connection.
        throw new SourceError(transfer.signal.aborted ? 'unreachable' : 'notSent');
    } finally {
        abortIfSilent.cancel();
    }
}
