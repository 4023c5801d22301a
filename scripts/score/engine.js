// The app's full-size engine and its shaders, in Node, with CanvasKit drawing on the CPU.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb.js';
import { createJiti } from 'jiti';
import once from 'lodash/once.js';

const skiaModule = {};
const load = createJiti(import.meta.url, {
    virtualModules: { '@shopify/react-native-skia': skiaModule },
}).import;

await LoadSkiaWeb();
// CanvasKit's own CPU surface is not premultiplied, which would garble a packed mask.
await load('../../test/tablet/doubles/skiaSurfaces.js');
const { JsiSkApi } = await load('@shopify/react-native-skia/lib/module/skia/web');
skiaModule.Skia = JsiSkApi(globalThis.CanvasKit);
// An engine keeps its surface for life, so all of them share one.
const { Surface } = skiaModule.Skia;
Surface.MakeOffscreen = once(Surface.MakeOffscreen);

export const { DEFAULT_BRUSH } = await load('../../src/painting/brush.js');
export const { default: openEngine } = await load('../../test/tablet/support/bareEngine.js');
