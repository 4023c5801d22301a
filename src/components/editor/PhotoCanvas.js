import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { claimCanvasInput } from '../../device/browserEvents';
import PictureView from '../../device/PictureView';
import useStore from '../../hooks/useStore';
import { common, palette } from '../../styles/theme';
import BrushPointer from './BrushPointer';
import CatchUpNotice from './CatchUpNotice';
import OpeningMessage from './OpeningMessage';
import TouchMark from './TouchMark';

// A pan with no limit on fingers, used only for its touches: it reports each where it lands,
// and alike on every platform.
function touchGesture(touches) {
    return Gesture.Pan()
        .withTestId('canvas-touches')
        .runOnJS(true)
        .onTouchesDown((event) => touches.down(event.changedTouches, performance.now()))
        .onTouchesMove((event) => touches.move(event.changedTouches, performance.now()))
        .onTouchesUp((event) => touches.up(event.changedTouches, performance.now()))
        .onFinalize(touches.interrupt);
}

// `markedPath` is a list of image points: where the tutorial says to touch, then to drag.
export default function PhotoCanvas({ session, markedPath = [] }) {
    const { input } = session;
    const { isBusy, hasPicture } = useStore(session.picture);
    const { scale: ratio } = useWindowDimensions();
    const [size, setSize] = useState(null);
    const area = useRef(null);
    const view = useRef(null);
    const pointer = useSharedValue(null);
    const placement = useSharedValue(null);
    const gesture = useMemo(() => touchGesture(input.touches), [input]);

    useEffect(() => claimCanvasInput(area.current, input.zoomAt), [input]);
    useEffect(() => {
        if (!size) return;
        return session.attach({
            size: { ...size, ratio },
            requestDraw: (nextFrame) => view.current?.requestDraw(nextFrame),
            showGuides(guides) {
                pointer.set(guides.pointer);
                placement.set(guides.placement);
            },
        });
    }, [session, size, ratio, pointer, placement]);

    function measure({ nativeEvent: { layout } }) {
        const width = Math.floor(layout.width);
        const height = Math.floor(layout.height);
        const isNew = width !== size?.width || height !== size.height;
        if (isNew && width > 0 && height > 0) setSize({ width, height });
    }

    return (
        <View ref={area} onLayout={measure} style={styles.area}>
            <GestureDetector gesture={gesture}>
                <View
                    accessible
                    role="img"
                    aria-label="Photo canvas"
                    aria-busy={isBusy}
                    collapsable={false}
                    style={styles.canvas}
                >
                    {size && <PictureView ref={view} size={size} />}
                </View>
            </GestureDetector>
            {hasPicture ? (
                markedPath.map((point, index) => (
                    <TouchMark
                        key={index}
                        point={point}
                        diameter={index === 0 ? 56 : 10}
                        placement={placement}
                    />
                ))
            ) : (
                <OpeningMessage />
            )}
            <CatchUpNotice progress={session.progress} />
            <BrushPointer pointer={pointer} />
        </View>
    );
}

const styles = StyleSheet.create({
    area: { flex: 1, overflow: 'hidden' },
    canvas: { ...common.cover, backgroundColor: palette.charcoal },
});
