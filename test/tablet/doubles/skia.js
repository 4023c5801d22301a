// Real Skia, through CanvasKit, changed where its tablet bindings behave differently.
import { JsiSkApi } from '@shopify/react-native-skia/lib/module/skia/web';
import { BaseHostObject, Host } from '@shopify/react-native-skia/lib/module/skia/web/Host';
import { JsiSkData } from '@shopify/react-native-skia/lib/module/skia/web/JsiSkData';
import './skiaImages';
import './skiaSurfaces';
import { tablet } from './tablet';

export * from '@shopify/react-native-skia/lib/module/skia/types';
export * from './skiaView';

const { CanvasKit } = globalThis;

export const Skia = JsiSkApi(CanvasKit);
globalThis.SkiaApi = Skia;

// Each of these objects is a native one on a tablet, which the garbage collector pays for.
Object.setPrototypeOf(
    BaseHostObject,
    new Proxy(Host, {
        construct(...args) {
            tablet.skiaCounts.objects += 1;
            return Reflect.construct(...args);
        },
    }),
);

// CanvasKit takes a list of colors only in an array of its own realm.
const { constructor: OwnArray } = CanvasKit.Matrix.identity();
const radialGradient = Skia.Shader.MakeRadialGradient.bind(Skia.Shader);
Skia.Shader.MakeRadialGradient = (centre, radius, colors, ...rest) =>
    radialGradient(centre, radius, OwnArray.from(colors), ...rest);

// It copies the whole backing buffer, whatever part of it the view shows.
const fromBytes = Skia.Data.fromBytes.bind(Skia.Data);
Skia.Data.fromBytes = (view) => fromBytes(new Uint8Array(view.buffer).slice());

// Data that one thread has disposed of is gone for all of them.
JsiSkData.prototype.dispose = function () {
    Object.defineProperty(this, 'ref', {
        get() {
            throw new Error('Attempted to access a disposed object.');
        },
    });
};
