import { SkiaPictureView } from '@shopify/react-native-skia';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { scheduleOnUI } from 'react-native-worklets';

const { SkiaViewApi } = globalThis;

// What the `picture` prop does, but on the thread that draws: from any other, a picture that is
// set during a draw is not shown. The view keeps its own reference.
function showPicture(nativeId, picture) {
    'worklet';
    SkiaViewApi.setJsiProperty(nativeId, 'picture', picture);
    picture.dispose();
}

// Shows Skia pictures without a React render. `ref.requestDraw(record)` draws, at most once a
// frame, the picture that `record` returns, and disposes of it.
export default function PictureView({ ref, size }) {
    const view = useRef(null);
    const frame = useRef(null);
    const latest = useRef(null);

    useImperativeHandle(
        ref,
        () => ({
            requestDraw(record) {
                latest.current = record;
                frame.current ??= requestAnimationFrame(() => {
                    frame.current = null;
                    scheduleOnUI(showPicture, view.current.nativeId, latest.current());
                });
            },
        }),
        [],
    );
    useLayoutEffect(() => () => cancelAnimationFrame(frame.current), []);

    return <SkiaPictureView ref={view} colorSpace="srgb" pointerEvents="none" style={size} />;
}
