import { StyleSheet, View } from 'react-native';

// Unlike the gesture library's, a browser's own events tell each pointer's type, and cancel a palm
// without the pen.
export default function TouchSurface({ onTouches, style, ...viewProps }) {
    function report(phase, { currentTarget, pointerId, pointerType, clientX, clientY }) {
        const { left, top } = currentTarget.getBoundingClientRect();
        const isPen = pointerType === 'pen';
        onTouches(phase, [{ id: pointerId, x: clientX - left, y: clientY - top, isPen }]);
    }

    function land(event) {
        if (event.button !== 0) return;
        event.currentTarget.setPointerCapture(event.pointerId);
        report('down', event);
    }

    return (
        <View
            {...viewProps}
            style={[styles.surface, style]}
            onPointerDown={land}
            onPointerMove={(event) => report('move', event)}
            onPointerUp={(event) => report('up', event)}
            onPointerCancel={(event) => report('cancel', event)}
            onLostPointerCapture={(event) => report('cancel', event)}
        />
    );
}

const styles = StyleSheet.create({
    surface: { touchAction: 'none', userSelect: 'none' },
});
