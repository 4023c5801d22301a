// The pixels are kept from frame to frame, so that only what changed is drawn.
const OPTIONS = { depth: 0, stencil: 0, preserveDrawingBuffer: 1 };

// A CanvasKit surface on a canvas. Null if the browser has no WebGL context to give.
export default function openWebGlSurface(canvas) {
    const { CanvasKit } = globalThis;
    const handle = CanvasKit.GetWebGLContext(canvas, OPTIONS);
    const context = handle && CanvasKit.MakeWebGLContext(handle);
    if (!context) return null;
    const { SRGB } = CanvasKit.ColorSpace;
    const surface = CanvasKit.MakeOnScreenGLSurface(context, canvas.width, canvas.height, SRGB);
    return surface && { handle, context, surface };
}
