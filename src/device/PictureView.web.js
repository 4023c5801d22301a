import { SkiaPictureView } from '@shopify/react-native-skia';
import { useEffect, useImperativeHandle, useRef } from 'react';

export default function PictureView({ ref, size }) {
    const view = useRef(null);
    const picture = useRef(null);
    const latest = useRef(null);

    useImperativeHandle(
        ref,
        () => ({
            // Browsers already deliver input once a frame, just before the view draws.
            requestDraw(record) {
                latest.current = record;
                queueMicrotask(() => {
                    if (!view.current || latest.current !== record) return;
                    const replaced = picture.current;
                    picture.current = record();
                    view.current.setPicture(picture.current);
                    replaced?.dispose();
                });
            },
        }),
        [],
    );
    useEffect(() => () => picture.current?.dispose(), []);

    // A removed view goes on drawing until its effects end, so its picture is taken away first.
    function holdView(handle) {
        if (!handle) view.current?.setPicture(null);
        view.current = handle;
        handle?.setPicture(picture.current);
    }

    // The view labels its sRGB numbers as Display P3 at every layout, which oversaturates them.
    function restoreSrgb() {
        view.current.canvasRef().getContext('webgl2').drawingBufferColorSpace = 'srgb';
        view.current.redraw();
    }

    // Keyed by size: a resized view never frees its old surface and textures, a removed one does.
    return (
        <SkiaPictureView
            key={`${size.width}x${size.height}`}
            ref={holdView}
            onLayout={restoreSrgb}
            style={{ ...size, pointerEvents: 'none' }}
        />
    );
}
