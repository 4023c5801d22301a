'worklet';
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
        // For many bytes that only another thread's Skia will read, and only once. Skia's own copy
        // crosses as a pointer, where the bytes would be copied out, in, and then into Skia.
        forSkia: (bytes) => Skia.Data.fromBytes(bytes),
        // The binding has no way to. Skia reuses them for the next photo.
        freeTextures() {},
    };
}
