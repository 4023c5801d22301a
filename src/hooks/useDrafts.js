import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { listDrafts } from '../drafts/listDrafts';

// `drafts` is null until they are first listed.
export default function useDrafts() {
    const [listing, setListing] = useState({ drafts: null });

    const refresh = useCallback(() => {
        listDrafts().then(
            (drafts) => setListing({ drafts }),
            () => setListing({ drafts: null, hasFailed: true }),
        );
    }, []);

    useFocusEffect(
        useCallback(() => {
            refresh();
            // Another tab may have changed them meanwhile.
            const subscription = AppState.addEventListener(
                'change',
                (state) => state === 'active' && refresh(),
            );
            return () => subscription.remove();
        }, [refresh]),
    );

    return { ...listing, refresh };
}
