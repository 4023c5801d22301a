import { serveCalls } from './lastingWorker';

// At 1, Chromium also stops halving the color's resolution, which a photo's file has done already.
const QUALITY = 0.99;

async function decode(blob) {
    const bitmap = await createImageBitmap(blob);
    return { size: bitmap, pieces: [{ x: 0, y: 0, bitmap }] };
}

// Makes an upright sRGB JPEG, on white, of a file that the browser reads or of { size, pieces }.
async function convert(source) {
    const { size, pieces } = source instanceof Blob ? await decode(source) : source;
    const canvas = new OffscreenCanvas(size.width, size.height);
    // This keeps the canvas off the GPU, whose textures a panorama can exceed.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingEnabled = false;
    pieces.forEach(({ bitmap, x, y }) => {
        context.drawImage(bitmap, x, y);
        bitmap.close();
    });
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
    // This worker lives on, and would hold the pixels until its next garbage collection.
    canvas.width = 0;
    return new Uint8Array(await jpeg.arrayBuffer());
}

serveCalls(async () => convert);
