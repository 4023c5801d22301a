import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

// A pan with no limit on fingers, used only for its touches: it reports each where it lands.
function touchGesture(onTouches) {
    // There is one type for the whole event: the first touch's on Android, any touch's on iOS.
    const report =
        (phase) =>
        ({ changedTouches, pointerType }) => {
            const isPen = pointerType === PointerType.STYLUS;
            onTouches(
                phase,
                changedTouches.map(({ id, x, y }) => ({ id, x, y, isPen })),
            );
        };
    return Gesture.Pan()
        .withTestId('canvas-touches')
        .runOnJS(true)
        .onTouchesDown(report('down'))
        .onTouchesMove(report('move'))
        .onTouchesUp(report('up'))
        .onTouchesCancelled(report('cancel'));
}

// Calls `onTouches(phase, touches)` with 'down', 'move', 'up' or 'cancel', and the touches that
// changed as { id, x, y, isPen }.
export default function TouchSurface({ onTouches, ...viewProps }) {
    const gesture = useMemo(() => touchGesture(onTouches), [onTouches]);
    return (
        <GestureDetector gesture={gesture}>
            <View collapsable={false} {...viewProps} />
        </GestureDetector>
    );
}
