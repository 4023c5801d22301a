import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import PictureSurface from './PictureSurface';

// Shows Skia pictures without a React render. `ref.requestDraw(record)` draws, at most once a
// frame, the picture that `record` returns.
export default function PictureView({ ref, size }) {
    const surface = useRef(null);
    const frame = useRef(null);
    const latest = useRef(null);

    useImperativeHandle(ref, () => ({
        requestDraw(record) {
            latest.current = record;
            frame.current ??= requestAnimationFrame(() => {
                frame.current = null;
                surface.current.showAndDispose(latest.current());
            });
        },
    }));
    useLayoutEffect(() => () => cancelAnimationFrame(frame.current), []);

    return <PictureSurface ref={surface} size={size} />;
}
