import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { claimCanvasInput } from '../../device/browserEvents';
import PictureView from '../../device/PictureView';
import TouchSurface from '../../device/TouchSurface';
import useStore from '../../hooks/useStore';
import { common, palette } from '../../styles/theme';
import BrushPointer from './BrushPointer';
import CatchUpNotice from './CatchUpNotice';
import OpeningMessage from './OpeningMessage';
import TouchMark from './TouchMark';

// `markedPath` is a list of image points: where the tutorial says to touch, then to drag.
// The picture keeps within the safe area's `insets`, but a finger that lands in them counts.
export default function PhotoCanvas({ session, insets, markedPath = [] }) {
    const { input } = session;
    const { isBusy, hasPicture } = useStore(session.picture);
    const { scale: ratio } = useWindowDimensions();
    const [size, setSize] = useState(null);
    const area = useRef(null);
    const view = useRef(null);
    const pointer = useSharedValue(null);
    const placement = useSharedValue(null);
    const { left, right, bottom } = insets;
    const readTouches = useCallback(
        (phase, touches) => {
            const onCanvas = touches.map((touch) => ({ ...touch, x: touch.x - left }));
            input.touches[phase](onCanvas, performance.now());
        },
        [input, left],
    );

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
        <TouchSurface onTouches={readTouches} style={common.fill}>
            <View ref={area} onLayout={measure} style={[styles.area, { left, right, bottom }]}>
                <View
                    accessible
                    role="img"
                    aria-label="Photo canvas"
                    aria-busy={isBusy}
                    style={styles.canvas}
                >
                    {size && (
                        <PictureView ref={view} size={size} onFault={session.reportScreenFault} />
                    )}
                </View>
                {hasPicture ? (
                    markedPath.map((point, index) => (
                        <TouchMark
                            key={index}
                            point={point}
                            diameter={index === 0 ? 48 : 10}
                            placement={placement}
                        />
                    ))
                ) : (
                    <OpeningMessage />
                )}
                <CatchUpNotice progress={session.progress} />
                <BrushPointer pointer={pointer} />
            </View>
        </TouchSurface>
    );
}

const styles = StyleSheet.create({
    area: { ...common.cover, overflow: 'hidden' },
    canvas: { ...common.cover, backgroundColor: palette.charcoal },
});
