import { useEffect } from 'react';
import useNotices from './useNotices';

export default function useHistoryLostNotice(loss) {
    const { ask } = useNotices();
    useEffect(() => {
        if (loss) ask({ title: loss.message, message: loss.advice });
    }, [loss, ask]);
}
