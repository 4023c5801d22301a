'worklet';
import { imageInfo, PIXELS } from './pixelFormats';
import { disposing } from './skiaObjects';

// The operations in which Skia differs between tablets and the browser.
export function createRaster(Skia) {
    return {
        makeSurface: (width, height) => Skia.Surface.MakeOffscreen(width, height),
        // Skia's image is lazy here, and would decode the whole file again for every read.
        decode: (file) =>
            disposing((own) => {
                const lazy = own(Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(file))));
                return lazy && lazy.makeNonTextureImage();
            }),
        readGrey: (image, rect) => image.readPixels(rect.x, rect.y, imageInfo(rect, PIXELS.grey)),
    };
}
