// Every tablet test runs on these doubles. Here they show that they catch what a tablet would.
import { flat, jpeg, RED } from '../support/pictures';
import { tablet } from './doubles/tablet';
import { close } from './support/redPhoto';

beforeEach(() => {
    tablet.restart();
    jest.resetModules();
});

function runInBackground(worklet, ...args) {
    const { createWorkletRuntime, runOnRuntimeAsync } = require('react-native-worklets');
    return runOnRuntimeAsync(createWorkletRuntime(), worklet, ...args);
}

function echo(value) {
    'worklet';
    return value;
}

const SIZE = 3;
const plainFunction = () => SIZE;

test('a worklet gets what it captured, and none of the app’s globals', async () => {
    const result = await runInBackground(() => {
        'worklet';
        return [SIZE, typeof globalThis.setTimeout];
    });
    expect(result).toEqual([3, 'undefined']);
});

test('a call to a function that is not a worklet fails', async () => {
    const calling = runInBackground(() => {
        'worklet';
        return plainFunction();
    });
    await expect(calling).rejects.toThrow('non-worklet function plainFunction');
});

test('a value that is out of the worklet’s reach fails', async () => {
    const calling = runInBackground((size = SIZE) => {
        'worklet';
        return size;
    });
    await expect(calling).rejects.toMatchObject({ name: 'ReferenceError' });
});

test('a view crosses with its type, its offset and its whole buffer', async () => {
    const view = await runInBackground(echo, Float32Array.of(1, 2, 3, 4).subarray(1, 3));
    expect(view).toStrictEqual(Float32Array.of(2, 3));
    expect([view.byteOffset, view.buffer.byteLength]).toEqual([4, 16]);
});

test('an array that is sent again arrives as it first was', async () => {
    const bytes = Uint8Array.of(1);
    await runInBackground(echo, bytes);
    expect(await runInBackground(echo, bytes.fill(2))).toEqual(Uint8Array.of(1));
});

test('Maps and Sets cross, and an error’s own fields do not', async () => {
    const collections = new Map([[1, new Set(['a'])]]);
    expect(await runInBackground(echo, collections)).toEqual(collections);
    const error = await runInBackground(() => {
        'worklet';
        throw Object.assign(new RangeError('Too large'), { kind: 'memory' });
    }).catch((thrown) => thrown);
    expect([error.name, error.message, error.kind]).toEqual(['RangeError', 'Too large', undefined]);
});

test('Skia’s data crosses as itself, and cannot be used once it is disposed of', async () => {
    const { Skia } = require('@shopify/react-native-skia');
    const data = Skia.Data.fromBytes(new Uint8Array(await jpeg(flat(8, 8))));
    (await runInBackground(echo, data)).dispose();
    expect(() => Skia.Image.MakeImageFromEncoded(data)).toThrow('disposed');
});

describe('a Display P3 file', () => {
    const RED_IN_P3 = [184, 71, 51];
    let skia;
    let image;

    function colorDrawn(draw) {
        const canvas = skia.Skia.Surface.Make(8, 8).getCanvas();
        draw(canvas);
        const pixels = { colorType: skia.ColorType.RGBA_8888, alphaType: skia.AlphaType.Premul };
        return [...canvas.readPixels(4, 4, { width: 1, height: 1, ...pixels })].slice(0, 3);
    }

    beforeEach(async () => {
        skia = require('@shopify/react-native-skia');
        const file = new Uint8Array(await jpeg(flat(8, 8).withIccProfile('p3')));
        image = skia.Skia.Image.MakeImageFromEncoded(skia.Skia.Data.fromBytes(file));
    });

    test('is converted only by a picture’s shader', () => {
        const { FilterMode, Skia, TileMode } = skia;
        const recorder = Skia.PictureRecorder();
        recorder
            .beginRecording({ x: 0, y: 0, width: 8, height: 8 })
            .drawImage(image.makeNonTextureImage(), 0, 0);
        const picture = recorder.finishRecordingAsPicture();
        const paint = Skia.Paint();
        paint.setShader(picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest));

        expect(colorDrawn((canvas) => canvas.drawImage(image, 0, 0))).toEqual(close(RED_IN_P3));
        expect(colorDrawn((canvas) => canvas.drawPicture(picture))).toEqual(close(RED_IN_P3));
        expect(colorDrawn((canvas) => canvas.drawPaint(paint))).toEqual(close(RED));
    });

    test('is decoded for each use, until it is copied', () => {
        const drawTwice = (source) =>
            [1, 2].forEach(() => colorDrawn((canvas) => canvas.drawImage(source, 0, 0)));
        expect([image.width(), tablet.skiaCounts.decodes]).toEqual([8, 0]);
        drawTwice(image);
        expect(tablet.skiaCounts.decodes).toBe(2);
        drawTwice(image.makeNonTextureImage());
        expect(tablet.skiaCounts.decodes).toBe(3);
    });
});
