'worklet';
import { boundsOf, scaleRect } from '../geometry';
import { SAMPLING } from '../gpu/pixelFormats';
import { disposing } from '../gpu/skiaObjects';
import { copyOverlap } from '../mask';
import { sampleMask } from './reduce';
import { stepThrough } from './tasks';

// The part of the output that comes from one block of the photo.
function renderBlock(graphics, { image, rect }, mask, piece, reduction) {
    return disposing((own) => {
        const sources = [
            own(graphics.sample(image, SAMPLING.linear)),
            own(sampleMask(graphics, mask, rect)),
        ];
        const x = piece.x * reduction.x - rect.x;
        const y = piece.y * reduction.y - rect.y;
        const isReduced = reduction.x !== 1 || reduction.y !== 1;
        const shader = own(
            isReduced
                ? graphics.shader('reducedSplash', [x, y, reduction.x, reduction.y], sources)
                : graphics.shader('splash', [], sources),
        );
        const area = isReduced ? boundsOf(piece) : { ...piece, x, y };
        return graphics.render(piece, () => graphics.fill(shader, area));
    });
}

// A task that gives the finished picture's RGBA pixels, with a step for each block.
export function outputTask(graphics, photo, mask, size) {
    const pixels = new Uint8Array(size.width * size.height * 4);
    const reduction = { x: photo.width / size.width, y: photo.height / size.height };
    return {
        advance: stepThrough(photo.blocks, 1, ([block]) => {
            const piece = scaleRect(block.core, 1 / reduction.x, 1 / reduction.y);
            if (piece.width === 0 || piece.height === 0) return;
            const rendered = renderBlock(graphics, block, mask, piece, reduction);
            copyOverlap(rendered, piece, pixels, boundsOf(size), 4);
        }),
        finish: () => graphics.forSkia(pixels),
    };
}
