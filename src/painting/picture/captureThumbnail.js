import { captureDrawing } from '../../device/ViewCamera';
import { boundsOf } from '../geometry';
import graphics from '../gpu/mainGraphics';
import { THUMBNAIL_QUALITY } from '../outputSize';

// A JPEG, `pixels` in size, of what `draw(canvas, size)` draws. Null if the app is in the background.
export default function captureThumbnail(draw, pixels) {
    const makeDrawing = (size) =>
        graphics.makeDrawing(boundsOf(size), (canvas) => draw(canvas, size));
    return captureDrawing(makeDrawing, pixels, THUMBNAIL_QUALITY);
}
