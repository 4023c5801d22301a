'worklet';
import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';
import { boundsOf, scaleRect } from '../geometry';
import { disposing, PIXELS, SAMPLING } from '../gpu/graphics';
import { copyOverlap, maskBytes } from '../mask';

const QUALITY = 95;

// The part of the output that comes from one block of the photo.
function renderBlock(graphics, { image, rect }, mask, piece, reduction) {
    return disposing((own) => {
        const maskImage = own(graphics.makeImage(maskBytes(mask, rect), rect, PIXELS.alpha));
        const sources = [image, maskImage].map((each) =>
            own(graphics.sample(each, SAMPLING.linear)),
        );
        const origin = [piece.x * reduction.x - rect.x, piece.y * reduction.y - rect.y];
        const uniforms = [0, 0, ...origin, reduction.x, reduction.y];
        graphics.fill(own(graphics.shader('reducedSplash', uniforms, sources)), boundsOf(piece));
        return graphics.read(piece);
    });
}

// The finished picture as a task: a step for each block, then the JPEG.
export function outputTask(graphics, photo, mask, size) {
    const pixels = new Uint8Array(size.width * size.height * 4);
    const reduction = { x: photo.width / size.width, y: photo.height / size.height };
    return {
        steps: photo.blocks.map((block) => () => {
            const piece = scaleRect(block.core, 1 / reduction.x, 1 / reduction.y);
            if (piece.width === 0 || piece.height === 0) return;
            const rendered = renderBlock(graphics, block, mask, piece, reduction);
            copyOverlap(rendered, piece, pixels, boundsOf(size), 4);
        }),
        finish: () => graphics.encode(pixels, size, PIXELS.rgba, ImageFormat.JPEG, QUALITY),
    };
}
