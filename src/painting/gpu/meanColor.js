'worklet';
import { inflate, intersect } from '../geometry';
import { imageInfo, PIXELS } from './pixelFormats';
import { required } from './skiaObjects';

export const TARGET_PATCH_RADIUS = 2;

// The mean sRGB of the square around a point, clipped to an image that lies at `rect`.
export function meanColor({ image, rect }, point, radius) {
    const pixel = {
        x: Math.min(Math.max(Math.floor(point.x), rect.x), rect.x + rect.width - 1),
        y: Math.min(Math.max(Math.floor(point.y), rect.y), rect.y + rect.height - 1),
        width: 1,
        height: 1,
    };
    const patch = intersect(inflate(pixel, radius), rect);
    const bytes = required(
        image.readPixels(patch.x - rect.x, patch.y - rect.y, imageInfo(patch, PIXELS.rgba)),
    );
    const sums = [0, 0, 0, 0];
    bytes.forEach((level, i) => {
        sums[i % 4] += level;
    });
    return sums.slice(0, 3).map((sum) => sum / (patch.width * patch.height));
}
