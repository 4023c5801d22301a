import graphics from './gpu/mainGraphics';
import { compileStrokeShaders } from './gpu/strokeTask';
import { onPhotoThread } from './threads/threads';

// A preview that is smaller than its photo has a shader of its own.
const PREVIEW_SCALES = [0.5, 1];

// Starts both threads' GPUs and compiles their shaders, so that neither the first photo nor the
// first touch waits for that.
export default async function warmUp() {
    await onPhotoThread('compileReducingShaders');
    await onPhotoThread('compileStrokeShaders');
    PREVIEW_SCALES.forEach((scale) => compileStrokeShaders(graphics, scale));
}
