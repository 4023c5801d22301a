'worklet';
import { ImageFormat } from '@shopify/react-native-skia/lib/module/skia/types';
import { boundsOf, scaleRect } from '../geometry';
import { PIXELS, SAMPLING } from '../gpu/pixelFormats';
import { disposing } from '../gpu/skiaObjects';
import { copyOverlap } from '../mask';
import { sampleMask } from './sampleMask';

const QUALITY = 95;

// The part of the output that comes from one block of the photo.
function renderBlock(graphics, { image, rect }, mask, piece, reduction) {
    return disposing((own) => {
        const sources = [
            own(graphics.sample(image, SAMPLING.linear)),
            own(sampleMask(graphics, mask, rect)),
        ];
        const x = piece.x * reduction.x - rect.x;
        const y = piece.y * reduction.y - rect.y;
        if (reduction.x === 1 && reduction.y === 1) {
            graphics.fill(own(graphics.shader('splash', [0, 0], sources)), { ...piece, x, y });
        } else {
            const uniforms = [0, 0, x, y, reduction.x, reduction.y];
            graphics.fill(
                own(graphics.shader('reducedSplash', uniforms, sources)),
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
