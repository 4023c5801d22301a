import graphics from '../gpu/mainGraphics';
import { THUMBNAIL_QUALITY } from '../outputSize';
import { onFileThread } from '../threads/threads';

// react-native-view-shot captures a WebGL canvas as blank, so Skia takes the picture itself.
export default async function captureThumbnail(draw, pixels) {
    const bytes = graphics.render(pixels, (canvas) => draw(canvas, pixels));
    return onFileThread('encodeJpeg', bytes, pixels, THUMBNAIL_QUALITY);
}
