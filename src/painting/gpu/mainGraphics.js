import { Skia } from '@shopify/react-native-skia';
import { createGraphics } from './graphics';

// The main thread's own surface and shaders.
const graphics = createGraphics(Skia);

export const { forSkia } = graphics;
export default graphics;
