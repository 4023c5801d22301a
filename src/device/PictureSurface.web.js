import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';

// Skia's own browser view labels sRGB as Display P3, which oversaturates it, and keeps every
// canvas that it has ever drawn on.
function openCanvas(parent, width, height, ratio) {
    const { CanvasKit } = globalThis;
    const element = parent.appendChild(document.createElement('canvas'));
    Object.assign(element, {
        width: Math.round(width * ratio),
        height: Math.round(height * ratio),
    });
    Object.assign(element.style, { width: '100%', height: '100%', pointerEvents: 'none' });
    const handle = CanvasKit.GetWebGLContext(element, { depth: 0, stencil: 0 });
    const context = CanvasKit.MakeWebGLContext(handle);
    const surface = CanvasKit.MakeOnScreenGLSurface(
        context,
        element.width,
        element.height,
        CanvasKit.ColorSpace.SRGB,
    );

    return {
        draw(picture) {
            const canvas = surface.getCanvas();
            canvas.clear(CanvasKit.TRANSPARENT);
            canvas.save();
            canvas.scale(ratio, ratio);
            canvas.drawPicture(picture.ref);
            canvas.restore();
            surface.flush();
        },
        close() {
            context.releaseResourcesAndAbandonContext();
            surface.delete();
            context.delete();
            CanvasKit.deleteContext(handle);
            element.getContext('webgl2').getExtension('WEBGL_lose_context')?.loseContext();
            element.remove();
        },
    };
}

export default function PictureSurface({ ref, size: { width, height } }) {
    const { scale } = useWindowDimensions();
    const parent = useRef(null);
    const canvas = useRef(null);

    useLayoutEffect(() => {
        canvas.current = openCanvas(parent.current, width, height, scale);
        return canvas.current.close;
    }, [width, height, scale]);

    useImperativeHandle(ref, () => ({
        showAndDispose(picture) {
            canvas.current.draw(picture);
            picture.dispose();
        },
    }));

    return <View ref={parent} style={{ width, height, pointerEvents: 'none' }} />;
}
