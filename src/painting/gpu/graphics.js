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

export const SURFACE_SIZE = { width: 1024, height: 1024 };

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
export function createGraphics(Skia, raster) {
    const effects = {};
    let surface = null;
    let canvas = null;
    let stamp = 0;

    function openSurface() {
        surface = required(raster.makeSurface(SURFACE_SIZE.width, SURFACE_SIZE.height + 1));
        canvas = surface.getCanvas();
    }

    // A GPU that was lost or refused the work gives stale bytes without complaint, and a mask
    // made of them would be stored. So a new stamp is drawn under the pixels, and must come back.
    function read({ width, height }) {
        stamp = (stamp % 255) + 1;
        disposing((own) => {
            const paint = own(Skia.Paint());
            paint.setAntiAlias(false);
            paint.setColor(Skia.Color(`rgb(${stamp}, ${255 - stamp}, 0)`));
            canvas.drawRect({ x: 0, y: height, width: 1, height: 1 }, paint);
        });
        const bytes = canvas.readPixels(
            0,
            0,
            imageInfo({ width, height: height + 1 }, PIXELS.rgba),
        );
        const end = width * height * 4;
        if (bytes?.[end] === stamp && bytes[end + 1] === 255 - stamp) return bytes.subarray(0, end);
        openSurface();
        throw new Error('The graphics were interrupted. Go back and open the draft again.');
    }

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

    openSurface();

    return {
        Skia,
        canvas: () => canvas,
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
        read,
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
