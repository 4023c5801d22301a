import { Skia } from '@shopify/react-native-skia';
import { createGraphics } from './graphics';
import { createRaster } from './raster';

// The main thread's own surface and shaders.
export default createGraphics(Skia, createRaster(Skia));
