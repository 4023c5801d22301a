// Real Skia, through CanvasKit, changed where its tablet bindings behave differently.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import { JsiSkSurface } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkSurface';
import { ColorType } from '@shopify/react-native-skia/lib/module/skia/types';
import { Component } from 'react';
import { PixelRatio, View } from 'react-native';

export * from '@shopify/react-native-skia/lib/module/skia/types';

const { CanvasKit } = globalThis;

export const Skia = JsiSkApi(CanvasKit);
globalThis.SkiaApi = Skia;

// CanvasKit takes a list of colors only in an array of its own realm.
const { constructor: OwnArray } = CanvasKit.Matrix.identity();
const radialGradient = Skia.Shader.MakeRadialGradient.bind(Skia.Shader);
Skia.Shader.MakeRadialGradient = (centre, radius, colors, ...rest) =>
    radialGradient(centre, radius, OwnArray.from(colors), ...rest);

// It copies the whole backing buffer, whatever part of it the view shows.
const fromBytes = Skia.Data.fromBytes.bind(Skia.Data);
Skia.Data.fromBytes = (view) => fromBytes(new Uint8Array(view.buffer).slice());

// It can copy and read an image of one byte a pixel.
JsiSkImage.prototype.makeNonTextureImage = function () {
    return new JsiSkImage(CanvasKit, this.ref.clone());
};
const { readPixels } = JsiSkImage.prototype;
JsiSkImage.prototype.readPixels = function (x, y, info) {
    if (info.colorType !== ColorType.Gray_8) return readPixels.call(this, x, y, info);
    const rgba = readPixels.call(this, x, y, { ...info, colorType: ColorType.RGBA_8888 });
    return rgba.filter((_, i) => i % 4 === 0);
};

// An offscreen surface is premultiplied and starts uncleared. Its memory goes with its process.
globalThis.offscreenMemory?.forEach(CanvasKit.Free);
globalThis.offscreenMemory = [];
Skia.Surface.MakeOffscreen = (width, height) => {
    const memory = CanvasKit.Malloc(Uint8Array, width * height * 4);
    memory.toTypedArray().fill(0xab);
    globalThis.offscreenMemory.push(memory);
    const info = {
        width,
        height,
        colorType: CanvasKit.ColorType.RGBA_8888,
        alphaType: CanvasKit.AlphaType.Premul,
        colorSpace: CanvasKit.ColorSpace.SRGB,
    };
    return new JsiSkSurface(CanvasKit, CanvasKit.MakeRasterDirectSurface(info, memory, width * 4));
};

export const mountedViews = [];
let lastId = 0;

globalThis.SkiaViewApi = {
    setJsiProperty(nativeId, name, picture) {
        const view = mountedViews.find((each) => each.nativeId === nativeId);
        if (!view) return;
        view[name]?.delete();
        view[name] = picture.ref.clone();
    },
};

export class SkiaPictureView extends Component {
    nativeId = ++lastId;

    componentDidMount() {
        mountedViews.push(this);
    }

    componentWillUnmount() {
        mountedViews.splice(mountedViews.indexOf(this), 1);
    }

    // What the view shows, in device pixels.
    encode(format) {
        const ratio = PixelRatio.get();
        const { width, height } = this.props.style;
        const surface = Skia.Surface.Make(Math.round(width * ratio), Math.round(height * ratio));
        const canvas = surface.getCanvas();
        canvas.clear(Skia.Color('black'));
        canvas.scale(ratio, ratio);
        if (this.picture) canvas.ref.drawPicture(this.picture);
        const bytes = surface.makeImageSnapshot().encodeToBytes(format);
        surface.dispose();
        return Buffer.from(bytes);
    }

    render() {
        return <View {...this.props} />;
    }
}
