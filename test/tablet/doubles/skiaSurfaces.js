import { ColorType } from '@shopify/react-native-skia/lib/module/skia/types';
import { JsiSkCanvas } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkCanvas';
import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { JsiSkSurfaceFactory } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurfaceFactory';
import { tablet } from './tablet';

const { CanvasKit } = globalThis;

// Tablets can read one byte a pixel.
const CHANNEL_OF = { [ColorType.Gray_8]: 0, [ColorType.Alpha_8]: 3 };
for (const { prototype } of [JsiSkImage, JsiSkCanvas]) {
    const { readPixels } = prototype;
    prototype.readPixels = function (x, y, info) {
        const channel = CHANNEL_OF[info?.colorType];
        if (channel === undefined) return readPixels.call(this, x, y, info);
        const rgba = readPixels.call(this, x, y, { ...info, colorType: ColorType.RGBA_8888 });
        return new Uint8Array(rgba.length / 4).map((_, i) => rgba[i * 4 + channel]);
    };
}

// Surfaces that were never disposed go with their process.
const memories = (globalThis.surfaceMemories ??= new Set());
memories.forEach(CanvasKit.Free);
memories.clear();

function premultipliedSurface(width, height, startingByte) {
    const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
    memory.toTypedArray().fill(startingByte);
    memories.add(memory);
    const info = {
        width,
        height,
        colorType: CanvasKit.ColorType.RGBA_8888,
        alphaType: CanvasKit.AlphaType.Premul,
        colorSpace: CanvasKit.ColorSpace.SRGB,
    };
    const surface = CanvasKit.MakeRasterDirectSurface(info, memory, width * 4);
    afterEachCall(surface, ['dispose'], () => memories.delete(memory) && CanvasKit.Free(memory));
    return new JsiSkSurface(CanvasKit, surface);
}

function afterEachCall(object, methods, react) {
    for (const method of methods.filter((name) => name in object)) {
        const call = object[method].bind(object);
        object[method] = (...args) => {
            const result = call(...args);
            react(result);
            return result;
        };
    }
}

JsiSkSurfaceFactory.prototype.Make = (width, height) => premultipliedSurface(width, height, 0);

// It starts uncleared. It lives on the GPU, so whoever wants its pixels waits for a read-back.
JsiSkSurfaceFactory.prototype.MakeOffscreen = (width, height) => {
    const surface = premultipliedSurface(width, height, 0xab);
    afterEachCall(surface, ['getCanvas', 'makeImageSnapshot'], (onGpu) =>
        afterEachCall(onGpu, ['readPixels', 'makeNonTextureImage', 'encodeToBytes'], (result) => {
            tablet.skiaCounts.readBacks += 1;
            // A GPU that has dropped the work says nothing of it.
            if (tablet.failsToDraw()) result.fill?.(0);
        }),
    );
    return surface;
};
