import { useCallback, useRef } from 'react';

// Gives a function that runs a task unless one is still running, so a double tap acts once.
export default function useOneAtATime() {
    const isRunning = useRef(false);
    return useCallback(async (task) => {
        if (isRunning.current) return;
        isRunning.current = true;
        try {
            await task();
        } finally {
            isRunning.current = false;
        }
    }, []);
}
