'worklet';
import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';
import { GREY_WEIGHTS } from '../color';
import { boundsOf, scaleRect } from '../geometry';
import { SAMPLING } from '../gpu/pixelFormats';
import { disposing, required } from '../gpu/skiaObjects';
import { THUMBNAIL_QUALITY } from '../outputSize';

const GREY_ROW = [...GREY_WEIGHTS, 0, 0];
const GREY_MATRIX = [...GREY_ROW, ...GREY_ROW, ...GREY_ROW, 0, 0, 0, 1, 0];
// Drawn this much larger at first, so that each pixel is the mean of four that are well apart.
const OVERSIZE = 2;

// The unpainted photo as a JPEG of `size`. It needs no GPU, so it can be made in the background.
export function greyThumbnail(Skia, photo, size) {
    const { nearest, linear } = SAMPLING;
    const large = boundsOf({ width: size.width * OVERSIZE, height: size.height * OVERSIZE });
    return disposing((own) => {
        function drawn({ width, height }, draw) {
            const surface = own(required(Skia.Surface.Make(width, height)));
            draw(surface.getCanvas());
            return own(surface.makeImageSnapshot());
        }

        const inColor = drawn(large, (canvas) =>
            photo.blocks.forEach(({ image, core, rect }) => {
                const from = { ...core, x: core.x - rect.x, y: core.y - rect.y };
                const to = scaleRect(core, large.width / photo.width, large.height / photo.height);
                canvas.drawImageRectOptions(image, from, to, nearest.filter, nearest.mipmap, null);
            }),
        );
        const greying = own(Skia.Paint());
        greying.setColorFilter(own(Skia.ColorFilter.MakeMatrix(GREY_MATRIX)));
        const inGrey = drawn(size, (canvas) =>
            canvas.drawImageRectOptions(
                inColor,
                large,
                boundsOf(size),
                linear.filter,
                linear.mipmap,
                greying,
            ),
        );
        return required(inGrey.encodeToBytes(ImageFormat.JPEG, THUMBNAIL_QUALITY));
    });
}
