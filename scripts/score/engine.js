// The app's full-size engine and its shaders, in Node, with CanvasKit drawing on the CPU.
import skiaForWeb from '@shopify/react-native-skia/lib/commonjs/skia/web/index.js';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb.js';
import { createJiti } from 'jiti';
import once from 'lodash/once.js';

await LoadSkiaWeb();
const Skia = skiaForWeb.JsiSkApi(globalThis.CanvasKit);
// An engine keeps its surface for life, so all of them share one.
Skia.Surface.MakeOffscreen = once(Skia.Surface.MakeOffscreen);

const jiti = createJiti(import.meta.url, {
    virtualModules: { '@shopify/react-native-skia': { Skia } },
});

export const { DEFAULT_BRUSH } = await jiti.import('../../src/painting/brush.js');
export const openEngine = await jiti.import('../../test/tablet/support/bareEngine.js', {
    default: true,
});
