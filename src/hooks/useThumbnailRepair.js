import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { editing, openDraft } from '../drafts/openDraft';
import useStore from './useStore';

// Keeps Home's thumbnails true. A draft stores its own as it closes, so a stale one is opened
// and closed again, once for each visit to Home, while nothing else is going on.
export default function useThumbnailRepair({ drafts, isImporting }) {
    const { openPhotos } = useStore(editing);
    const isFocused = useIsFocused();
    const tried = useRef(new Set());

    // A tablet captures nothing in the background.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', () => tried.current.clear());
        return () => subscription.remove();
    }, []);

    useEffect(() => {
        if (!isFocused) tried.current.clear();
        if (!isFocused || isImporting || openPhotos > 0) return;
        const draft = drafts?.find((it) => it.isThumbnailStale && !tried.current.has(it.id));
        if (!draft) return;
        tried.current.add(draft.id);
        openDraft(draft.id)
            .then(({ close }) => close())
            .then(({ gaveWay }) => gaveWay && tried.current.delete(draft.id))
            // A draft that cannot be opened says why when the user taps it.
            .catch(() => {});
    }, [drafts, isFocused, isImporting, openPhotos]);
}
