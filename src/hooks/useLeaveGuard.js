import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { askBeforeUnload } from '../device/browserEvents';
import useNotices from './useNotices';
import useOneAtATime from './useOneAtATime';

const UNSAVED = {
    title: 'Leave without saving?',
    message:
        'Your latest changes could not be saved, and will be lost. Free up some storage to keep them.',
    dismissLabel: 'Keep editing',
    confirm: { label: 'Leave', tone: 'danger' },
};

// However the user leaves the Editor, their strokes are stored first.
export default function useLeaveGuard({ session, journal }, isFailing) {
    const navigation = useNavigation();
    const { ask } = useNotices();
    const runAlone = useOneAtATime();

    usePreventRemove(true, ({ data }) =>
        runAlone(async () => {
            session.input.touches.interrupt();
            if ((await journal.flush()) || (await ask(UNSAVED))) navigation.dispatch(data.action);
        }),
    );

    useEffect(() => (isFailing ? askBeforeUnload() : undefined), [isFailing]);
}
