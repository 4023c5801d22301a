import { imageInfo, PIXELS } from '../painting/gpu/graphics';

export function createRaster(Skia) {
    return {
        decode: (file) => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(file)),
        // CanvasKit reads nothing narrower than RGBA.
        readGrey(image, rect) {
            const rgba = image.readPixels(rect.x, rect.y, imageInfo(rect, PIXELS.rgba));
            const grey = new Uint8Array(rect.width * rect.height);
            for (let i = 0; i < grey.length; i++) grey[i] = rgba[i * 4];
            return grey;
        },
    };
}
