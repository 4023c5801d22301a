import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { CANNOT_OPEN } from '../drafts/problems';
import Problem from '../utilities/Problem';
import useNotices from './useNotices';

const cannotDraw = (fault) => ({
    title: 'The picture could not be drawn',
    message: `${fault.message} None of your strokes are lost.`,
    dismissLabel: 'Leave',
    confirm: { label: 'Retry' },
});

// Keeps what `open()` resolves to, a draft or the practice photo, open for as long as the screen
// is. Null until then. If the photo cannot be shown, the user is told and `leave` called.
export default function useOpenPhoto(open, leave) {
    const [opened, setOpened] = useState(null);
    const [fault, setFault] = useState(null);
    const { ask, explain } = useNotices();

    const report = useEffectEvent(async (error) => {
        if (!opened || error instanceof Problem) explain(error, CANNOT_OPEN);
        else if (await ask(cannotDraw(error))) return opened.session.catchUp();
        leave();
    });

    useEffect(() => {
        if (fault) report(fault);
    }, [fault]);

    useEffect(() => {
        const opening = open();
        opening.then(setOpened, setFault);
        return () => {
            opening.then(({ close }) => close(), setFault);
        };
    }, [open]);

    useEffect(() => {
        if (!opened) return;
        const { picture, catchUp, storeCaches } = opened.session;
        const unsubscribe = picture.subscribe(() => setFault(picture.get().fault));
        const subscription = AppState.addEventListener('change', (state) =>
            state === 'active' ? catchUp() : storeCaches(),
        );
        return () => {
            unsubscribe();
            subscription.remove();
        };
    }, [opened]);

    return opened;
}
