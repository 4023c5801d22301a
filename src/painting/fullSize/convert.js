'worklet';
import {
    FilterMode,
    ImageFormat,
    TileMode,
} from '@shopify/react-native-skia/lib/module/skia/types';
import { boundsOf, splitRect } from '../geometry';
import { disposing, required } from '../gpu/skiaObjects';

// Skia resamples a picture shader that is larger than this.
const PIECE = 2048;

// Any picture that Skia reads, as an upright sRGB JPEG on white. Null if Skia cannot read it.
export function toSrgbJpeg(graphics, raster, file, isBareAdobeRgb) {
    return disposing((own) => {
        const image = own(raster.decode(file));
        if (!image) return null;
        const { Skia } = graphics;
        const bounds = boundsOf({ width: image.width(), height: image.height() });
        const surface = own(required(Skia.Surface.Make(bounds.width, bounds.height)));
        const canvas = surface.getCanvas();
        canvas.clear(Skia.Color('white'));

        // On tablets a plain draw keeps a Display P3 photo's numbers as they are.
        // A picture shader renders into sRGB first, and so converts them.
        splitRect(bounds, PIECE).forEach((piece) =>
            disposing((ownPiece) => {
                const local = boundsOf(piece);
                const picture = ownPiece(
                    graphics.makeDrawing(local, (target) =>
                        target.drawImage(image, -piece.x, -piece.y),
                    ),
                );
                const paint = ownPiece(Skia.Paint());
                const shader = ownPiece(
                    picture.makeShader(TileMode.Clamp, TileMode.Clamp, FilterMode.Nearest),
                );
                paint.setShader(
                    isBareAdobeRgb
                        ? ownPiece(graphics.shader('fromAdobeRgb', [], [shader]))
                        : shader,
                );
                canvas.save();
                canvas.translate(piece.x, piece.y);
                canvas.drawRect(local, paint);
                canvas.restore();
            }),
        );
        const jpeg = own(surface.makeImageSnapshot()).encodeToBytes(ImageFormat.JPEG, 100);
        return { jpeg: required(jpeg), width: bounds.width, height: bounds.height };
    });
}
