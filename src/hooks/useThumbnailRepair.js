import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { editing, openDraft } from '../drafts/openDraft';
import useStore from './useStore';

const versionOf = ({ id, record }) => `${id} ${record.updatedAt}`;

// Keeps Home's thumbnails true. A draft stores its own as it closes, so a stale one is opened
// and closed again, once, while nothing else is going on.
export default function useThumbnailRepair({ drafts, refresh, isImporting }) {
    const { openPhotos, storedThumbnails } = useStore(editing);
    const isFocused = useIsFocused();
    const isFree = isFocused && !isImporting && openPhotos === 0;
    const tried = useRef(new Set());
    const isRepairing = useRef(false);

    const showNewThumbnail = useEffectEvent(() => isFocused && storedThumbnails > 0 && refresh());
    useEffect(() => {
        showNewThumbnail();
    }, [storedThumbnails]);

    useEffect(() => {
        // One that was cut short by the user is tried again on their return.
        if (!isFocused) tried.current.clear();
        const isWanting = (draft) => draft.isThumbnailStale && !tried.current.has(versionOf(draft));
        const draft = isFree && !isRepairing.current && drafts?.find(isWanting);
        if (!draft) return;
        tried.current.add(versionOf(draft));
        isRepairing.current = true;
        openDraft(draft.id)
            .then(({ close }) => close())
            // A draft that cannot be opened says why when the user taps it.
            .catch(() => {})
            .then(() => {
                isRepairing.current = false;
                refresh();
            });
    }, [drafts, isFocused, isFree, refresh]);
}
