'worklet';
import { imageInfo, PIXELS } from '../gpu/pixelFormats';
import { disposing, required } from '../gpu/skiaObjects';

// A PNG here has one byte a pixel, and a JPEG is made from four.
export function createCodecs(graphics) {
    return {
        encodeJpeg: graphics.encodeJpeg,
        encodePng: graphics.encodeGreyPng,
        // The bytes of each area of a PNG. Null unless it decodes to a picture of `size`.
        decodeAreas: (png, size, areas) =>
            disposing((own) => {
                const image = own(graphics.decode(png));
                if (image?.width() !== size.width || image.height() !== size.height) return null;
                return areas.map((area) =>
                    required(image.readPixels(area.x, area.y, imageInfo(area, PIXELS.grey))),
                );
            }),
    };
}
