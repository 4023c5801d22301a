import { useState } from 'react';
import photoSource from '../api/photoSource';
import SourceError from '../api/SourceError';
import scratchFiles from '../device/scratchFiles';
import { createDraft, requireFreeSpace } from '../drafts/import/createDraft';
import { CANNOT_OPEN } from '../drafts/problems';
import useNotices from './useNotices';
import useOneAtATime from './useOneAtATime';

async function importPhoto(photo) {
    await requireFreeSpace();
    const uri = scratchFiles.newUri();
    await photoSource.download(photo, uri);
    return createDraft('facebook', { uri, ref: photo.id });
}

// `failure` is { message, onRetry } after a download has failed.
export default function useFacebookImport(onImported) {
    const [status, setStatus] = useState({});
    const { explain } = useNotices();
    const runAlone = useOneAtATime();

    function startImport(photo) {
        return runAlone(async () => {
            setStatus({ isImporting: true });
            let failure = null;
            try {
                onImported(await importPhoto(photo));
            } catch (error) {
                if (error instanceof SourceError)
                    failure = { message: error.message, onRetry: () => startImport(photo) };
                else explain(error, CANNOT_OPEN);
            }
            setStatus({ failure });
        });
    }

    return { ...status, startImport };
}
