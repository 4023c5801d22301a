'worklet';
import {
    BlendMode,
    ColorType,
    ImageFormat,
    TileMode,
} from '@shopify/react-native-skia/lib/module/skia/types';
import { imageInfo, PIXELS } from './pixelFormats';
import { createRaster } from './raster';
import { SHADERS } from './shaders';
import { dataOf, disposing, required } from './skiaObjects';

export const SURFACE_SIDE = 1024;

// One for each thread's whole life: in a browser, every offscreen surface holds a WebGL context.
export function createGraphics(Skia) {
    const raster = createRaster(Skia);
    const effects = {};
    let surface = null;
    let canvas = null;
    let stamp = 0;

    function paintWith(shader) {
        const paint = Skia.Paint();
        paint.setAntiAlias(false);
        paint.setShader(shader);
        return paint;
    }

    const replacing = paintWith(null);
    replacing.setBlendMode(BlendMode.Src);

    // A GPU that was lost or refused the work gives stale bytes without complaint, and a mask
    // made of them would be stored. So a new stamp is drawn under the pixels, and must come back.
    function tryToRender({ width, height }, draw) {
        if (!surface) {
            surface = required(raster.makeSurface(SURFACE_SIDE, SURFACE_SIDE + 1));
            canvas = surface.getCanvas();
        }
        draw(canvas);
        stamp = (stamp % 255) + 1;
        replacing.setColor(Skia.Color(`rgb(${stamp}, ${255 - stamp}, 0)`));
        canvas.drawRect({ x: 0, y: height, width: 1, height: 1 }, replacing);
        const info = imageInfo({ width, height: height + 1 }, PIXELS.rgba);
        const bytes = canvas.readPixels(0, 0, info);
        const end = width * height * 4;
        if (bytes?.[end] === stamp && bytes[end + 1] === 255 - stamp) return bytes.subarray(0, end);
        surface.dispose();
        surface = null;
        return null;
    }

    const makeImage = (bytes, size, pixels) =>
        disposing((own) => {
            const data = own(dataOf(Skia, bytes));
            const rowBytes = size.width * (pixels.colorType === ColorType.RGBA_8888 ? 4 : 1);
            return required(Skia.Image.MakeImage(imageInfo(size, pixels), data, rowBytes));
        });

    const encode = (bytes, size, pixels, format, quality) =>
        disposing((own) =>
            required(own(makeImage(bytes, size, pixels)).encodeToBytes(format, quality)),
        );

    const sample = (image, { filter, mipmap }) =>
        image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, filter, mipmap);

    return {
        Skia,
        paintWith,
        makeImage,
        sample,
        decode: raster.decode,
        forSkia: raster.forSkia,
        freeTextures: raster.freeTextures,
        // Null stands for an unpainted area, of which one pixel is enough to upload.
        sampleBytes: (bytes, size, pixels, sampling) =>
            disposing((own) => {
                const image = bytes
                    ? makeImage(bytes, size, pixels)
                    : makeImage(new Uint8Array(4), { width: 1, height: 1 }, pixels);
                return sample(own(image), sampling);
            }),
        shader(name, uniforms, children) {
            effects[name] = effects[name] ?? required(Skia.RuntimeEffect.Make(SHADERS[name]));
            return effects[name].makeShaderWithChildren(uniforms, children);
        },
        // The RGBA bytes that `draw(canvas)` leaves. If the GPU drops the work, it is done again.
        render(size, draw) {
            const bytes = tryToRender(size, draw) ?? tryToRender(size, draw);
            if (!bytes) throw new Error('The graphics processor is not responding.');
            return bytes;
        },
        // Within `render`: draws `rect` of a shader along the surface's top edge, from `column` on.
        fill(shader, rect, column = 0) {
            replacing.setShader(shader);
            canvas.save();
            canvas.translate(column - rect.x, -rect.y);
            canvas.drawRect(rect, replacing);
            canvas.restore();
            replacing.setShader(null);
        },
        // What `draw(canvas)` does, as an SkPicture to be played elsewhere.
        makeDrawing: (rect, draw) =>
            disposing((own) => {
                const recorder = own(Skia.PictureRecorder());
                draw(recorder.beginRecording(rect));
                return recorder.finishRecordingAsPicture();
            }),
        encodeJpeg: (rgba, size, quality) =>
            encode(rgba, size, PIXELS.rgba, ImageFormat.JPEG, quality),
        encodeGreyPng: (grey, size) => encode(grey, size, PIXELS.grey, ImageFormat.PNG, 100),
    };
}
