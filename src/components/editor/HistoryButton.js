import { useEffect, useState } from 'react';
import ToolButton from './ToolButton';

const HOLD_MS = 400;
const REPEAT_MS = 70;

// Undo or Redo. Held, it repeats as soon as the last step is on screen, and so never runs on
// past what the user can see.
export default function HistoryButton({ onStep, cursor, isBusy, disabled, ...buttonProps }) {
    const [isHeld, setIsHeld] = useState(false);
    // A button that is disabled under the finger is not told when the finger lifts.
    if (isHeld && disabled) setIsHeld(false);

    useEffect(() => {
        const timer = isHeld && !isBusy && setTimeout(onStep, REPEAT_MS);
        return () => clearTimeout(timer);
    }, [isHeld, isBusy, cursor, onStep]);

    return (
        <ToolButton
            {...buttonProps}
            disabled={disabled}
            delayLongPress={HOLD_MS}
            onPress={onStep}
            onLongPress={() => {
                onStep();
                setIsHeld(true);
            }}
            onPressOut={() => setIsHeld(false)}
        />
    );
}
