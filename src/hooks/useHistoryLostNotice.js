import { useEffect } from 'react';
import useNotices from './useNotices';

export default function useHistoryLostNotice(loss, onTold) {
    const { ask } = useNotices();
    useEffect(() => {
        if (loss) ask({ title: loss.message, message: loss.advice }).then(onTold);
    }, [loss, ask, onTold]);
}
