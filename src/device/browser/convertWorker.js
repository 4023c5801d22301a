import drawJpeg from './drawJpeg';
import { serveCalls } from './lastingWorker';

// At 100, Chromium also stops halving the color's resolution, which a photo's file has done already.
const QUALITY = 99;

async function decode(blob) {
    const bitmap = await createImageBitmap(blob);
    return { size: bitmap, pieces: [{ x: 0, y: 0, bitmap }] };
}

// Makes an upright sRGB JPEG, on white, of a file that the browser reads or of { size, pieces }.
async function convert(source) {
    const { size, pieces } = source instanceof Blob ? await decode(source) : source;
    return drawJpeg(size, QUALITY, (context) => {
        context.fillStyle = 'white';
        context.fillRect(0, 0, size.width, size.height);
        context.imageSmoothingEnabled = false;
        pieces.forEach(({ bitmap, x, y }) => {
            context.drawImage(bitmap, x, y);
            bitmap.close();
        });
    });
}

serveCalls(async () => convert);
