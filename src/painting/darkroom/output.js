'worklet';
import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';
import { boundsOf, scaleRect } from '../geometry';
import { disposing, PIXELS, SAMPLING } from '../gpu/graphics';
import { copyOverlap, maskBytes } from '../mask';

const QUALITY = 95;

// Colors one block at full size, then reduces it across and down to `piece` of the output.
function renderBlock(graphics, { image, rect }, mask, piece, reduction) {
    return disposing((own) => {
        const nearest = (source) => own(graphics.sample(source, SAMPLING.nearest));
        const maskImage = own(graphics.makeImage(maskBytes(mask, rect), rect, PIXELS.alpha));
        let shader = own(graphics.shader('splash', [0, 0], [nearest(image), nearest(maskImage)]));
        if (reduction.x > 1 || reduction.y > 1) {
            const narrowed = { width: piece.width, height: rect.height };
            const across = [1, 0, piece.x * reduction.x - rect.x, reduction.x];
            const down = [0, 1, piece.y * reduction.y - rect.y, reduction.y];
            graphics.fill(own(graphics.shader('cubic', across, [shader])), boundsOf(narrowed));
            shader = own(
                graphics.shader('cubic', down, [nearest(own(graphics.snapshot(narrowed)))]),
            );
        }
        graphics.fill(shader, boundsOf(piece));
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
