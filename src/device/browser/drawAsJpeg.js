// At 1, Chromium also stops halving the color's resolution, which a photo's file has done already.
const QUALITY = 0.99;

// Anything that the browser can make a bitmap of, as an upright sRGB JPEG on white.
export default async function drawAsJpeg(source) {
    const bitmap = await createImageBitmap(source);
    const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
    // This keeps the canvas off the GPU, whose textures a panorama can exceed.
    const context = canvas.getContext('2d', { willReadFrequently: true });
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.imageSmoothingEnabled = false;
    context.drawImage(bitmap, 0, 0);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY });
    return new Uint8Array(await jpeg.arrayBuffer());
}
