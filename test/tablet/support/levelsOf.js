import { boundsOf } from '../../../src/painting/geometry';
import { maskBytes } from '../../../src/painting/mask';

// A tiled mask as one byte a pixel.
export default function levelsOf(mask) {
    return maskBytes(mask, boundsOf(mask));
}
