import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { listDrafts } from '../drafts/listDrafts';
import { editing } from '../drafts/openDraft';

// `drafts` is null until they are first listed.
export default function useDrafts() {
    const [listing, setListing] = useState({ drafts: null });
    const newest = useRef(null);

    const refresh = useCallback(() => {
        const reading = listDrafts().then(
            (drafts) => ({ drafts }),
            () => ({ drafts: null, hasFailed: true }),
        );
        newest.current = reading;
        // An earlier reading can finish later, and names thumbnails that are gone.
        reading.then((result) => newest.current === reading && setListing(result));
    }, []);

    useFocusEffect(
        useCallback(() => {
            refresh();
            // Another tab may have changed them meanwhile.
            const subscription = AppState.addEventListener(
                'change',
                (state) => state === 'active' && refresh(),
            );
            const unsubscribe = editing.subscribe(refresh);
            return () => {
                subscription.remove();
                unsubscribe();
            };
        }, [refresh]),
    );

    return { ...listing, refresh };
}
