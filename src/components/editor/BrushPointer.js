import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../../styles/theme';

const SWATCH = 44;
const FINGER_RADIUS = 44;

// The ring of the brush's reach and, in Smart Mode, the color it picked.
// `pointer` is a shared value: { x, y, radius, color }, or null with no finger down.
export default function BrushPointer({ pointer }) {
    const ring = useAnimatedStyle(() => {
        if (!pointer.value) return { opacity: 0 };
        const { x, y, radius } = pointer.value;
        return {
            opacity: 1,
            width: 2 * radius,
            height: 2 * radius,
            transform: [{ translateX: x - radius }, { translateY: y - radius }],
        };
    });

    const swatch = useAnimatedStyle(() => {
        if (!pointer.value?.color) return { opacity: 0 };
        const { x, y, radius, color } = pointer.value;
        const away = Math.max(radius, FINGER_RADIUS) + SWATCH * 0.75;
        const room = away + SWATCH / 2;
        // Above the finger, or beside it at the top edge: below would be under the hand.
        const centre = y > room ? { x, y: y - away } : { x: x > room ? x - away : x + away, y };
        return {
            opacity: 1,
            backgroundColor: `rgb(${color.map((level) => Math.round(level)).join(', ')})`,
            transform: [
                { translateX: centre.x - SWATCH / 2 },
                { translateY: Math.max(0, centre.y - SWATCH / 2) },
            ],
        };
    });

    return (
        <>
            <Animated.View testID="brush-ring" style={[styles.circle, ring]} />
            <Animated.View testID="target-swatch" style={[styles.circle, styles.swatch, swatch]} />
        </>
    );
}

const styles = StyleSheet.create({
    circle: {
        position: 'absolute',
        borderRadius: 999,
        borderWidth: 1.5,
        borderColor: palette.white,
        outlineWidth: 1,
        outlineStyle: 'solid',
        outlineColor: palette.backdrop,
        pointerEvents: 'none',
    },
    swatch: { width: SWATCH, height: SWATCH, borderWidth: 3 },
});
