import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import plugShaderLeak from '../../device/browser/plugShaderLeak';
import openWebGlSurface from '../../device/browser/webGlSurface';

// Skia's own limit, which CanvasKit cannot be asked for.
const CACHE_BYTES = 256 * 2 ** 20;

export function createRaster(Skia) {
    const { CanvasKit } = globalThis;
    let opened = null;
    plugShaderLeak(CanvasKit);
    return {
        // Skia's own offscreen surface rebuilds its mipmaps after every draw, which is slow.
        makeSurface(width, height) {
            opened = openWebGlSurface(new OffscreenCanvas(width, height));
            return opened && new JsiSkSurface(CanvasKit, opened.surface);
        },
        decode: (file) => Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(file)),
        // Each worker has a Skia of its own.
        forSkia: (bytes) => bytes,
        freeTextures: () =>
            [0, CACHE_BYTES].forEach((bytes) => opened?.context.setResourceCacheLimitBytes(bytes)),
    };
}
