import { ImageFormat } from '@shopify/react-native-skia';
import graphics from '../gpu/mainGraphics';
import { PIXELS } from '../gpu/pixelFormats';
import { THUMBNAIL_QUALITY } from '../outputSize';

// react-native-view-shot captures a WebGL canvas as blank, so Skia takes the picture itself.
export default async function captureThumbnail(draw, pixels) {
    const bytes = graphics.render(pixels, (canvas) => draw(canvas, pixels));
    return graphics.encode(bytes, pixels, PIXELS.rgba, ImageFormat.JPEG, THUMBNAIL_QUALITY);
}
