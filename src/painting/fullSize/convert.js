'worklet';
import {
    FilterMode,
    ImageFormat,
    TileMode,
} from '@shopify/react-native-skia/lib/module/skia/types';
import { boundsOf, splitRect } from '../geometry';
import { disposing, required } from '../gpu/skiaObjects';
import { decodeWhole } from './decodeWhole';

// Skia resamples a picture shader that is larger than this.
const PIECE = 2048;

// The size of an image once an Exif orientation is applied, and the matrix that applies it.
function uprightPlacement(image, orientation) {
    const isSideways = orientation >= 5;
    const sides = [image.width(), image.height()];
    const [width, height] = isSideways ? sides.reverse() : sides;
    const [scaleX, shiftX] = [2, 3, 6, 7].includes(orientation) ? [-1, width] : [1, 0];
    const [scaleY, shiftY] = [3, 4, 7, 8].includes(orientation) ? [-1, height] : [1, 0];
    return {
        bounds: boundsOf({ width, height }),
        matrix: isSideways
            ? [0, scaleX, shiftX, scaleY, 0, shiftY, 0, 0, 1]
            : [scaleX, 0, shiftX, 0, scaleY, shiftY, 0, 0, 1],
    };
}

// On tablets a plain draw keeps a Display P3 photo's numbers as they are.
// A picture shader renders into sRGB first, and so converts them.
function drawInSrgb(Skia, canvas, piece, draw) {
    disposing((own) => {
        const recorder = own(Skia.PictureRecorder());
        const recording = recorder.beginRecording(boundsOf(piece));
        recording.translate(-piece.x, -piece.y);
        draw(recording);
        const picture = own(recorder.finishRecordingAsPicture());
        const paint = own(Skia.Paint());
        paint.setShader(
            own(picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest)),
        );
        canvas.save();
        canvas.translate(piece.x, piece.y);
        canvas.drawRect(boundsOf(piece), paint);
        canvas.restore();
    });
}

// Any picture that Skia reads, as an upright sRGB JPEG on white. Null unless all of it decodes.
export function toSrgbJpeg(Skia, file, orientation) {
    return disposing((own) => {
        const image = own(decodeWhole(Skia, file));
        if (!image) return null;
        const { bounds, matrix } = uprightPlacement(image, orientation);
        const surface = own(required(Skia.Surface.Make(bounds.width, bounds.height)));
        const canvas = surface.getCanvas();
        canvas.clear(Skia.Color('white'));
        splitRect(bounds, PIECE).forEach((piece) =>
            drawInSrgb(Skia, canvas, piece, (recording) => {
                recording.concat(matrix);
                recording.drawImage(image, 0, 0);
            }),
        );
        return required(own(surface.makeImageSnapshot()).encodeToBytes(ImageFormat.JPEG, 100));
    });
}
