import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import TopLayer from '../device/TopLayer';
import whenTouched from '../device/whenTouched';
import useStore from '../hooks/useStore';
import { common } from '../styles/theme';
import { lastTouch, shielded } from '../utilities/lastTouch';

const DOUBLE_TAP_MS = 400;
const RADIUS = 32;

const noteTouch = (point) => lastTouch.set({ point, time: performance.now() });

function Disc({ spot }) {
    const [isTouched, setIsTouched] = useState(false);
    // Without a gesture of its own, Android would pass its touches on to the canvas.
    const gesture = useMemo(
        () =>
            Gesture.Pan()
                .runOnJS(true)
                .onBegin(() => setIsTouched(true))
                .onFinalize(() => setIsTouched(false)),
        [],
    );

    useEffect(() => {
        const timer = !isTouched && setTimeout(() => shielded.set({ spot: null }), DOUBLE_TAP_MS);
        return () => clearTimeout(timer);
    }, [spot, isTouched]);

    return (
        <GestureDetector gesture={gesture}>
            <View
                testID="tap-shield"
                collapsable={false}
                style={[styles.disc, { left: spot.x - RADIUS, top: spot.y - RADIUS }]}
            />
        </GestureDetector>
    );
}

// Wraps the app. After a tap that changed the screen, an unseen disc lies on that spot for as long
// as a double tap takes. The rest of the screen answers at once.
export default function TapShield({ children }) {
    const { spot } = useStore(shielded);
    return (
        <View style={common.fill} {...whenTouched(noteTouch)}>
            {children}
            <TopLayer>{spot && <Disc spot={spot} />}</TopLayer>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { position: 'absolute', width: 2 * RADIUS, height: 2 * RADIUS, borderRadius: RADIUS },
});
