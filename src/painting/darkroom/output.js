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
        const colored = own(
            graphics.shader('splash', [0, 0], [nearest(image), nearest(maskImage)]),
        );
        const left = piece.x * reduction.x - rect.x;
        const top = piece.y * reduction.y - rect.y;
        if (reduction.x === 1 && reduction.y === 1) {
            graphics.fill(colored, { ...piece, x: left, y: top });
        } else {
            const narrowed = boundsOf({ width: piece.width, height: rect.height });
            graphics.fill(
                own(graphics.shader('cubic', [1, 0, left, reduction.x], [colored])),
                narrowed,
            );
            const halfway = nearest(own(graphics.snapshot(narrowed)));
            graphics.fill(
                own(graphics.shader('cubic', [0, 1, top, reduction.y], [halfway])),
                boundsOf(piece),
            );
        }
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
