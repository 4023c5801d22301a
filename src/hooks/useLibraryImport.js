import { useCallback, useEffect, useState } from 'react';
import photoPicker from '../device/photoPicker';
import scratchFiles from '../device/scratchFiles';
import { createDraft } from '../drafts/import/createDraft';
import { CANNOT_OPEN } from '../drafts/problems';
import Problem from '../utilities/Problem';
import useNotices from './useNotices';
import useOneAtATime from './useOneAtATime';

async function pickPhoto() {
    if (await photoPicker.requestAccess()) return photoPicker.pick();
    throw new Problem(
        'Lonehue can’t see your photos',
        'Allow access to your photos in Settings, then try again.',
        { offersSettings: true },
    );
}

async function resumeInterruptedPick() {
    const picked = await photoPicker.pendingPick();
    if (!picked) scratchFiles.clearLeftovers();
    return picked;
}

export default function useLibraryImport(onImported) {
    const [isImporting, setIsImporting] = useState(false);
    const { explain } = useNotices();
    const runAlone = useOneAtATime();

    const importFrom = useCallback(
        (pick) =>
            runAlone(async () => {
                try {
                    const picked = await pick();
                    if (!picked) return;
                    setIsImporting(true);
                    onImported(await createDraft('library', picked));
                } catch (error) {
                    explain(error, CANNOT_OPEN);
                } finally {
                    setIsImporting(false);
                }
            }),
        [explain, onImported, runAlone],
    );

    useEffect(() => {
        importFrom(resumeInterruptedPick);
    }, [importFrom]);

    return { isImporting, startImport: () => importFrom(pickPhoto) };
}
