// What `draw(context)` draws, as the browser's own JPEG. `quality` is out of 100.
export default async function drawJpeg({ width, height }, quality, draw) {
    const canvas = new OffscreenCanvas(width, height);
    // This keeps the canvas off the GPU, whose textures a panorama can exceed.
    draw(canvas.getContext('2d', { willReadFrequently: true }));
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
    // A worker would hold the pixels until its next garbage collection.
    canvas.width = 0;
    return new Uint8Array(await jpeg.arrayBuffer());
}
