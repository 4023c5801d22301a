'worklet';
import { PIXELS, SAMPLING } from '../gpu/pixelFormats';
import { isPainted, maskBytes } from '../mask';

// A shader of one rectangle of a mask, which filters across its tiles' edges.
export function sampleMask(graphics, mask, rect) {
    const bytes = isPainted(mask, rect) ? maskBytes(mask, rect) : null;
    return graphics.sampleBytes(bytes, rect, PIXELS.alpha, SAMPLING.linear);
}
