'worklet';
import { imageInfo, PIXELS } from '../gpu/pixelFormats';
import { dataOf, disposing } from '../gpu/skiaObjects';

const JPEG_BLOCK = 8;

// A file's first picture, or null unless all of it decodes. Skia's plain images fill in whatever
// is missing. Its animated ones do not, and take still pictures too.
export function decodeWhole(Skia, file) {
    return disposing((own) => {
        const data = own(dataOf(Skia, file));
        const frames = own(Skia.AnimatedImage.MakeAnimatedImageFromEncoded(data));
        return frames && frames.getCurrentFrame();
    });
}

export function decodesWhole(Skia, file) {
    return disposing((own) => Boolean(own(decodeWhole(Skia, file))));
}

// Whether two JPEGs of one size give the same picture, going by one row of every block.
export function decodeAlike(Skia, ...files) {
    return disposing((own) => {
        const images = files.map((file) => own(decodeWhole(Skia, file)));
        if (images.includes(null)) return false;
        const row = imageInfo({ width: images[0].width(), height: 1 }, PIXELS.rgba);
        const lastRow = Math.floor((images[0].height() - 1) / JPEG_BLOCK) * JPEG_BLOCK;
        for (let y = lastRow; y >= 0; y -= JPEG_BLOCK) {
            const [a, b] = images.map(
                (image) => new Int32Array(image.readPixels(0, y, row).buffer),
            );
            if (a.some((pixel, x) => pixel !== b[x])) return false;
        }
        return true;
    });
}
