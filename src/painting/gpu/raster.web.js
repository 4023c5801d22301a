import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import plugShaderLeak from '../../device/browser/plugShaderLeak';

export function createRaster(Skia) {
    const { CanvasKit } = globalThis;
    plugShaderLeak(CanvasKit);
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
        // CanvasKit reads one byte a pixel only into memory that it is handed.
        readGrey(image, { x, y, width, height }) {
            const memory = CanvasKit.Malloc(Uint8Array, width * height);
            const info = {
                width,
                height,
                colorType: CanvasKit.ColorType.Gray_8,
                alphaType: CanvasKit.AlphaType.Opaque,
                colorSpace: CanvasKit.ColorSpace.SRGB,
            };
            const grey = image.ref.readPixels(x, y, info, memory, width)?.slice();
            CanvasKit.Free(memory);
            return grey;
        },
    };
}
