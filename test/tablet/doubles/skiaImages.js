// On tablets an image from a file is decoded anew for each use, and no surface has a color space.
// So a Display P3 photo keeps its own numbers, unless it is drawn through a picture's shader.
import { JsiSkAnimatedImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkAnimatedImage';
import { JsiSkImage } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImage';
import { JsiSkImageFactory } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkImageFactory';
import { JsiSkPictureRecorder } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkPictureRecorder';
import { tablet } from './tablet';

const { CanvasKit } = globalThis;
const WHOLE_PLANE = { x: 0, y: 0, width: 2e6, height: 2e6 };

// CanvasKit always converts to sRGB, so it is given the file's numbers labelled as sRGB.
// This maps such an image to the one that has the file's profile.
const profiled = new WeakMap();

function withoutProfile(image) {
    const info = { ...image.getImageInfo(), colorType: CanvasKit.ColorType.RGBA_8888 };
    const pixels = image.readPixels(0, 0, { ...info, colorSpace: image.getColorSpace() });
    const labelled = { ...info, colorSpace: CanvasKit.ColorSpace.SRGB };
    return CanvasKit.MakeImage(labelled, pixels, info.width * 4);
}

function deleteTogether(object, companion) {
    const deleteObject = object.delete.bind(object);
    object.delete = () => {
        deleteObject();
        companion.delete();
    };
}

function decodedImage(image) {
    const space = image.getColorSpace();
    if (!space || CanvasKit.ColorSpace.Equals(space, CanvasKit.ColorSpace.SRGB))
        return new JsiSkImage(CanvasKit, image);
    const plain = withoutProfile(image);
    profiled.set(plain, image);
    deleteTogether(plain, image);
    return new JsiSkImage(CanvasKit, plain);
}

JsiSkImageFactory.prototype.MakeImageFromEncoded = function lazyImage(data) {
    const image = CanvasKit.MakeImageFromEncoded(data.ref);
    if (!image) return null;
    const decoded = decodedImage(image);
    const lazy = Object.create(decoded, {
        ref: {
            get() {
                tablet.skiaCounts.decodes += 1;
                return decoded.ref;
            },
        },
    });
    for (const needsNoPixels of ['width', 'height', 'getImageInfo', 'dispose'])
        lazy[needsNoPixels] = () => decoded[needsNoPixels]();
    return lazy;
};

JsiSkImage.prototype.makeNonTextureImage = function () {
    const { ref } = this;
    return decodedImage((profiled.get(ref) ?? ref).clone());
};

JsiSkAnimatedImage.prototype.getCurrentFrame = function () {
    const image = this.ref.makeImageAtCurrentFrame();
    return image && decodedImage(image);
};

// A picture is recorded twice. The second, with the images' profiles, serves for its shader.
const { beginRecording, finishRecordingAsPicture } = JsiSkPictureRecorder.prototype;

JsiSkPictureRecorder.prototype.beginRecording = function (bounds = WHOLE_PLANE) {
    const { x, y, width, height } = bounds;
    this.converting = new CanvasKit.PictureRecorder();
    const converting = this.converting.beginRecording(CanvasKit.XYWHRect(x, y, width, height));
    const canvas = beginRecording.call(this, bounds);
    canvas.ref = new Proxy(canvas.ref, {
        get:
            (plain, method) =>
            (...args) => {
                converting[method](...args.map((each) => profiled.get(each) ?? each));
                return plain[method](...args);
            },
    });
    return canvas;
};

JsiSkPictureRecorder.prototype.finishRecordingAsPicture = function () {
    const picture = finishRecordingAsPicture.call(this);
    const converted = this.converting.finishRecordingAsPicture();
    this.converting.delete();
    picture.ref.makeShader = (...args) => converted.makeShader(...args);
    deleteTogether(picture.ref, converted);
    return picture;
};
