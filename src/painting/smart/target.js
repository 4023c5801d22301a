'worklet';
import { srgbToLab } from '../color';
import { blockAt } from '../fullSize/photo';
import { inflate, intersect } from '../geometry';
import { imageInfo, PIXELS } from '../gpu/pixelFormats';
import { required } from '../gpu/skiaObjects';

const PATCH_RADIUS = 2;

// The mean sRGB of the 5×5 pixels around a point, clipped at the photo's edges.
function meanColor(photo, point) {
    const { image, rect } = blockAt(photo, point);
    const pixel = { x: Math.floor(point.x), y: Math.floor(point.y), width: 1, height: 1 };
    const patch = intersect(inflate(pixel, PATCH_RADIUS), rect);
    const bytes = required(
        image.readPixels(patch.x - rect.x, patch.y - rect.y, imageInfo(patch, PIXELS.rgba)),
    );
    const sums = [0, 0, 0, 0];
    bytes.forEach((level, i) => {
        sums[i % 4] += level;
    });
    return sums.slice(0, 3).map((sum) => sum / (patch.width * patch.height));
}

// What a Smart stroke that lands on `point` looks for.
export function chooseTarget(photo, point, brush) {
    const color = meanColor(photo, point);
    const match = { rule: 'distance', tolerance: brush.tolerance };
    return { color, targetLab: srgbToLab(color), match };
}
