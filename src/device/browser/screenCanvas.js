const REOPEN_MS = 500;

// Skia's own browser view labels sRGB as Display P3, which oversaturates it, and keeps every
// canvas that it has ever drawn on. Null if the browser has no WebGL context to give.
function openCanvas(parent, { width, height, ratio }, onLost) {
    const { CanvasKit } = globalThis;
    const element = Object.assign(document.createElement('canvas'), {
        width: Math.round(width * ratio),
        height: Math.round(height * ratio),
    });
    // The pixels are kept from frame to frame, so that only what changed is drawn.
    const options = { depth: 0, stencil: 0, preserveDrawingBuffer: 1 };
    const handle = CanvasKit.GetWebGLContext(element, options);
    const context = handle && CanvasKit.MakeWebGLContext(handle);
    if (!context) return null;
    const { SRGB } = CanvasKit.ColorSpace;
    const surface = CanvasKit.MakeOnScreenGLSurface(context, element.width, element.height, SRGB);
    Object.assign(element.style, { width: '100%', height: '100%', pointerEvents: 'none' });
    element.addEventListener('webglcontextlost', onLost);
    parent.append(element);

    return {
        draw(drawing, area = { x: 0, y: 0, width, height }) {
            const canvas = surface.getCanvas();
            const clip = CanvasKit.XYWHRect(area.x, area.y, area.width, area.height);
            canvas.save();
            canvas.scale(ratio, ratio);
            canvas.clipRect(clip, CanvasKit.ClipOp.Intersect, false);
            canvas.clear(CanvasKit.TRANSPARENT);
            canvas.drawPicture(drawing.ref);
            canvas.restore();
            surface.flush();
        },
        close() {
            element.removeEventListener('webglcontextlost', onLost);
            context.releaseResourcesAndAbandonContext();
            surface.delete();
            context.delete();
            CanvasKit.deleteContext(handle);
            element.getContext('webgl2').getExtension('WEBGL_lose_context')?.loseContext();
            element.remove();
        },
    };
}

// A canvas that keeps its last drawing, and shows it on a new one if its WebGL context is lost.
export default function openScreenCanvas(parent, size) {
    let canvas = null;
    let latest = null;
    let timer = null;

    function reopen() {
        canvas?.close();
        canvas = openCanvas(parent, size, reopen);
        if (!canvas) timer = setTimeout(reopen, REOPEN_MS);
        else if (latest) canvas.draw(latest);
    }

    reopen();
    return {
        show(drawing, changed) {
            canvas?.draw(drawing, latest ? changed : undefined);
            latest?.dispose();
            latest = drawing;
        },
        close() {
            clearTimeout(timer);
            canvas?.close();
            latest?.dispose();
        },
    };
}
