import { useEffect } from 'react';
import useNotices from './useNotices';

const NOTICE = {
    title: 'This draft’s undo history was lost',
    message:
        'Your picture was recovered as it last looked. You can keep painting, and undo from here on.',
};

export default function useHistoryLostNotice({ historyLost }) {
    const { ask } = useNotices();
    useEffect(() => {
        if (historyLost) ask(NOTICE);
    }, [historyLost, ask]);
}
