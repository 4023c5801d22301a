import { useEffect, useRef, useState } from 'react';
import useNotices from '../../hooks/useNotices';
import ToolButton from './ToolButton';

const TAP_MS = 250;

// A screen reader presses without a touch or a mouse click.
const isUntouched = ({ nativeEvent }) => !nativeEvent?.changedTouches && !nativeEvent?.detail;

// Shows the photo in full color while a finger or a key holds it. A screen reader cannot hold it,
// so its press leaves the photo showing until the next press or edit.
export default function OriginalButton({ session, ...buttonProps }) {
    const [isHeld, setIsHeld] = useState(false);
    const [isLeftOn, setIsLeftOn] = useState(false);
    const heldSince = useRef(0);
    const { toast } = useNotices();
    const isShown = isHeld || isLeftOn;

    useEffect(() => {
        session.showOriginal(isShown);
    }, [session, isShown]);
    useEffect(() => session.history.subscribe(() => setIsLeftOn(false)), [session]);

    function hold({ timeStamp }) {
        heldSince.current = timeStamp;
        setIsHeld(true);
    }

    function release({ timeStamp }) {
        setIsHeld(false);
        if (timeStamp - heldSince.current < TAP_MS) toast('Hold Original to see every color');
    }

    function toggle() {
        setIsLeftOn(!isLeftOn);
        toast(isLeftOn ? 'Showing your picture' : 'Showing the original. Press again to go back.');
    }

    return (
        <ToolButton
            {...buttonProps}
            isLit={isShown}
            aria-pressed={isShown}
            delayPressIn={0}
            onPressIn={hold}
            onPressOut={release}
            onBlur={() => setIsHeld(false)}
            onPress={(event = {}) => (isUntouched(event) ? toggle() : setIsLeftOn(false))}
            // Having this also keeps a browser from opening its menu under the finger.
            onLongPress={() => setIsLeftOn(false)}
            onAccessibilityTap={toggle}
            // A browser would turn the key into a click as well.
            onKeyDown={(event) => ['Enter', ' '].includes(event.key) && event.preventDefault()}
        />
    );
}
