import { useState } from 'react';
import { requestDuring } from '../api/facebookAccess';
import photoSource from '../api/photoSource';
import scratchFiles from '../device/scratchFiles';
import { requireFreeSpace } from '../drafts/import/createDraft';
import useImport from './useImport';

// `failure` is { message, onRetry } after a download has failed.
export default function useFacebookImport(visit, title) {
    const { status, start } = useImport('facebook');
    const [failure, setFailure] = useState(null);

    async function download(photo, { signal, report }) {
        const onProgress = (progress) => report({ stage: 'downloading', progress });
        setFailure(null);
        await requireFreeSpace();
        onProgress(0);
        const uri = scratchFiles.newUri();
        try {
            await requestDuring(visit, () =>
                photoSource.download(photo, uri, { signal, onProgress }),
            );
            return { uri, ref: photo.id, title };
        } catch ({ message }) {
            if (!signal.aborted) setFailure({ message, onRetry: () => importPhoto(photo) });
            return null;
        }
    }

    function importPhoto(photo) {
        start((controls) => download(photo, controls));
    }

    return { status, failure, importPhoto };
}
