import openWebGlSurface from './webGlSurface';

const REOPEN_MS = 500;
const QUIET_TRIES = 5;
const NO_GRAPHICS = new Error('The browser’s graphics have stopped. Reloading the page may help.');

// Skia's own browser view labels sRGB as Display P3, which oversaturates it, and keeps every
// canvas that it has ever drawn on. Null if the browser has no WebGL context to give.
function openCanvas(parent, { width, height, ratio }, onLost) {
    const { CanvasKit } = globalThis;
    const element = Object.assign(document.createElement('canvas'), {
        width: Math.round(width * ratio),
        height: Math.round(height * ratio),
    });
    const opened = openWebGlSurface(element);
    if (!opened) return null;
    const { handle, context, surface } = opened;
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
// While no new one is to be had, it keeps trying, and calls any `onFault` every few tries.
export default function openScreenCanvas(parent, size, onFault) {
    let canvas = null;
    let latest = null;
    let timer = null;
    let failures = 0;

    function reopen() {
        canvas?.close();
        canvas = openCanvas(parent, size, reopen);
        if (latest) canvas?.draw(latest);
        failures = canvas ? 0 : failures + 1;
        if (canvas) return;
        timer = setTimeout(reopen, REOPEN_MS);
        if (failures % QUIET_TRIES === 0) onFault?.(NO_GRAPHICS);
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
