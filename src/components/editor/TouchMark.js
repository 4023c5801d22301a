import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { palette } from '../../styles/theme';

// A circle that stays over one point of the photo. `placement` is a shared value.
export default function TouchMark({ point, diameter, placement }) {
    const position = useAnimatedStyle(() => {
        if (!placement.value) return { opacity: 0 };
        const { x, y, scale } = placement.value;
        return {
            opacity: 1,
            transform: [
                { translateX: x + point.x * scale - diameter / 2 },
                { translateY: y + point.y * scale - diameter / 2 },
                // Smaller on a small photo, or the marks would hide it.
                { scale: Math.min(1, 0.3 + 2 * scale) },
            ],
        };
    });
    return (
        <Animated.View
            testID="touch-mark"
            style={[styles.mark, { width: diameter, height: diameter }, position]}
        />
    );
}

const styles = StyleSheet.create({
    mark: {
        position: 'absolute',
        borderRadius: 999,
        borderWidth: 5,
        borderColor: palette.pollen,
        boxShadow: `0 0 0 2px ${palette.ink}, inset 0 0 0 2px ${palette.ink}`,
        pointerEvents: 'none',
    },
});
