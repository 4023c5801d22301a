import { SkiaPictureView } from '@shopify/react-native-skia';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';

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
                    const picture = latest.current();
                    // What the `picture` prop does. The view keeps its own reference.
                    globalThis.SkiaViewApi.setJsiProperty(
                        view.current.nativeId,
                        'picture',
                        picture,
                    );
                    picture.dispose();
                });
            },
        }),
        [],
    );
    useLayoutEffect(() => () => cancelAnimationFrame(frame.current), []);

    return <SkiaPictureView ref={view} colorSpace="srgb" pointerEvents="none" style={size} />;
}
