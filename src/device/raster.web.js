import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { imageInfo, PIXELS } from '../painting/gpu/graphics';

export function createRaster(Skia) {
    const { CanvasKit } = globalThis;
    return {
        // Skia's own offscreen surface rebuilds its mipmaps after every draw, which is slow.
        makeSurface(width, height) {
            const options = { preserveDrawingBuffer: 1, depth: 0, stencil: 0 };
            const surface = CanvasKit.MakeWebGLCanvasSurface(
                new OffscreenCanvas(width, height),
                CanvasKit.ColorSpace.SRGB,
                options,
            );
            return surface && new JsiSkSurface(CanvasKit, surface);
        },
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
