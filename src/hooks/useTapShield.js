import { useLayoutEffect } from 'react';
import { shieldLastTouch } from '../utilities/lastTouch';

// Shields the last touch in the very frame that the component appears, goes, or changes `content`.
export default function useTapShield(content) {
    useLayoutEffect(() => {
        shieldLastTouch();
        return shieldLastTouch;
    }, [content]);
}
