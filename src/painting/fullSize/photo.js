'worklet';
import { boundsOf, inflate, intersect, splitRect } from '../geometry';
import { SURFACE_SIDE } from '../gpu/graphics';
import { imageInfo, PIXELS, SAMPLING } from '../gpu/pixelFormats';
import { disposing, required } from '../gpu/skiaObjects';
import { MAX_PREVIEW_REDUCTION } from '../gpu/shaders';
import { decodeWhole } from './decodeWhole';

export const BLOCK = SURFACE_SIDE;
// Wide enough for every filter to read across a block's edge, which leaves no seam.
const GUTTER = MAX_PREVIEW_REDUCTION / 2 + 2;

function decodeToPieces(Skia, file) {
    return disposing((own) => {
        const decoded = own(decodeWhole(Skia, file));
        if (!decoded) return null;
        const size = { width: decoded.width(), height: decoded.height() };
        const pieces = splitRect(boundsOf(size), BLOCK).map((core) => {
            const rect = intersect(inflate(core, GUTTER), boundsOf(size));
            const bytes = decoded.readPixels(rect.x, rect.y, imageInfo(rect, PIXELS.rgba));
            return { core, rect, bytes: required(bytes) };
        });
        return { size, pieces };
    });
}

// Decodes a photo into blocks, because a whole one can exceed the GPU's texture limit.
// A block answers for its `core`; its image lies at `rect`, which adds the gutter.
export function decodePhoto(graphics, file) {
    // The whole is freed before the blocks are made, as Skia's heap in a browser never shrinks.
    const decoded = decodeToPieces(graphics.Skia, file);
    const blocks = decoded?.pieces.map(({ core, rect, bytes }) => {
        const image = graphics.makeImage(bytes, rect, PIXELS.rgba);
        return { core, rect, image, shader: graphics.sample(image, SAMPLING.nearest) };
    });
    return decoded && { ...decoded.size, blocks };
}

export function blockAt(photo, { x, y }) {
    const columns = Math.ceil(photo.width / BLOCK);
    return photo.blocks[Math.floor(y / BLOCK) * columns + Math.floor(x / BLOCK)];
}

// The RGBA bytes of an area of the photo that lies within one block's image.
export function readBlock({ image, rect }, area) {
    const info = imageInfo(area, PIXELS.rgba);
    return required(image.readPixels(area.x - rect.x, area.y - rect.y, info));
}

export function disposePhoto({ blocks }) {
    blocks.forEach(({ image, shader }) => [image, shader].forEach((each) => each.dispose()));
}
