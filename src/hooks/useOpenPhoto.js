import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { CANNOT_OPEN } from '../drafts/problems';
import useNotices from './useNotices';

// Keeps what `open()` resolves to, a draft or the practice photo, open for as long as the screen
// is. Null until then. If the photo cannot be shown at all, the user is told and `leave` called.
export default function useOpenPhoto(open, leave) {
    const [opened, setOpened] = useState(null);
    const { explain } = useNotices();

    const report = useEffectEvent((error, canGoOn) => {
        explain(error, canGoOn ? 'That step could not be shown' : CANNOT_OPEN);
        if (!canGoOn) leave();
    });

    useEffect(() => {
        let isWanted = true;
        const onFault = (error, canGoOn) => isWanted && report(error, canGoOn);
        const opening = open(onFault);
        opening.then(setOpened, onFault);
        return () => {
            isWanted = false;
            opening.then(({ close }) => close(), onFault);
        };
    }, [open]);

    useEffect(() => {
        if (!opened) return;
        const { suspend, resume } = opened.session;
        const subscription = AppState.addEventListener('change', (state) =>
            state === 'active' ? resume() : suspend(),
        );
        return () => subscription.remove();
    }, [opened]);

    return opened;
}
