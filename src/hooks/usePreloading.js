import { useEffect } from 'react';
import { preloadImport } from '../drafts/import/prepareOriginal';
import warmUp from '../painting/warmUp';

// Gets ready for the first photo while the user chooses it. Whatever fails is tried again then.
export default function usePreloading(isIdle) {
    useEffect(() => {
        if (!isIdle) return;
        preloadImport();
        warmUp().catch(() => {});
    }, [isIdle]);
}
