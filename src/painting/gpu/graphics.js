'worklet';
import {
    AlphaType,
    BlendMode,
    ColorType,
    FilterMode,
    MipmapMode,
    TileMode,
} from '@shopify/react-native-skia/lib/module/skia/types';
import { SHADERS } from './shaders';

export const SURFACE_SIZE = { width: 1024, height: 2048 };

export const PIXELS = {
    rgba: { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul },
    alpha: { colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul },
    grey: { colorType: ColorType.Gray_8, alphaType: AlphaType.Opaque },
};

export const SAMPLING = {
    nearest: { filter: FilterMode.Nearest, mipmap: MipmapMode.None },
    linear: { filter: FilterMode.Linear, mipmap: MipmapMode.None },
    reducing: { filter: FilterMode.Linear, mipmap: MipmapMode.Linear },
};

export function imageInfo(size, pixels) {
    return { width: size.width, height: size.height, ...pixels };
}

// Runs `work(own)`, then disposes every Skia object that it passed through `own`.
export function disposing(work) {
    const owned = [];
    try {
        return work((object) => {
            if (object) owned.push(object);
            return object;
        });
    } finally {
        owned.forEach((object) => object.dispose());
    }
}

// On tablets Skia answers null where it runs out of memory or loses the GPU.
export function required(result) {
    if (!result) throw new Error('There is not enough memory to work on this photo.');
    return result;
}

// One for each thread's whole life: in a browser, every offscreen surface holds a WebGL context.
export function createGraphics(Skia) {
    const surface = required(Skia.Surface.MakeOffscreen(SURFACE_SIZE.width, SURFACE_SIZE.height));
    const canvas = surface.getCanvas();
    const effects = {};

    function paintWith(shader) {
        const paint = Skia.Paint();
        paint.setAntiAlias(false);
        paint.setBlendMode(BlendMode.Src);
        paint.setShader(shader);
        return paint;
    }

    const makeImage = (bytes, size, pixels) =>
        disposing((own) => {
            const data = own(Skia.Data.fromBytes(bytes));
            const rowBytes = bytes.length / size.height;
            return required(Skia.Image.MakeImage(imageInfo(size, pixels), data, rowBytes));
        });

    return {
        Skia,
        canvas,
        paintWith,
        makeImage,
        sample: (image, { filter, mipmap }) =>
            image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, mipmap),
        shader(name, uniforms, children) {
            effects[name] = effects[name] ?? required(Skia.RuntimeEffect.Make(SHADERS[name]));
            return effects[name].makeShaderWithChildren(uniforms, children);
        },
        // Draws `rect` of a shader at the surface's left edge, from `row` down.
        fill(shader, rect, row = 0) {
            disposing((own) => {
                canvas.save();
                canvas.translate(-rect.x, row - rect.y);
                canvas.drawRect(rect, own(paintWith(shader)));
                canvas.restore();
            });
        },
        read: (size) => required(canvas.readPixels(0, 0, imageInfo(size, PIXELS.rgba))),
        snapshot: ({ width, height }) => surface.makeImageSnapshot({ x: 0, y: 0, width, height }),
        record: (rect, draw) =>
            disposing((own) => {
                const recorder = own(Skia.PictureRecorder());
                draw(recorder.beginRecording(rect));
                return recorder.finishRecordingAsPicture();
            }),
        encode: (bytes, size, pixels, format, quality) =>
            disposing((own) =>
                required(own(makeImage(bytes, size, pixels)).encodeToBytes(format, quality)),
            ),
    };
}
