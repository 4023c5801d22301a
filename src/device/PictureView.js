import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import PictureSurface from './PictureSurface';

// Shows Skia drawings without a React render. `ref.requestDraw(nextFrame)` calls `nextFrame` at
// most once a frame. That gives null if nothing is new, or { drawing, changed }, where the
// optional `changed` is the rectangle in which it differs from the last. In a browser, `onFault` is
// told if nothing can be shown.
export default function PictureView({ ref, size, onFault }) {
    const surface = useRef(null);
    const request = useRef(null);
    const latest = useRef(null);

    useImperativeHandle(ref, () => ({
        requestDraw(nextFrame) {
            latest.current = nextFrame;
            request.current ??= requestAnimationFrame(() => {
                request.current = null;
                const frame = latest.current();
                if (frame) surface.current.show(frame.drawing, frame.changed);
            });
        },
    }));
    useLayoutEffect(() => () => cancelAnimationFrame(request.current), []);

    return <PictureSurface ref={surface} size={size} onFault={onFault} />;
}
