'worklet';
import { boundsOf, inflate, intersect, scaleRect, splitRect } from '../geometry';
import { SAMPLING } from '../gpu/pixelFormats';
import { disposing } from '../gpu/skiaObjects';
import { renderTileRows } from '../gpu/tileStack';
import { copyOverlap, isPainted, tileArea, tilesUnder } from '../mask';
import { BLOCK } from './photo';
import { sampleMask } from './sampleMask';

// Uniforms that map `piece`, in the scaled photo, onto a source image that lies at `sourceRect`.
function placeOn(sourceRect, piece, scale) {
    return [piece.x / scale - sourceRect.x, piece.y / scale - sourceRect.y, 1 / scale];
}

// The photo's RGBA pixels within a frame.
export function previewPhoto(graphics, photo, frame) {
    const pixels = new Uint8Array(frame.width * frame.height * 4);
    // A sliver of a photo still fills one row or column of the frame.
    const scaleX = Math.max(frame.scale, 1 / photo.width);
    const scaleY = Math.max(frame.scale, 1 / photo.height);
    photo.blocks.forEach(({ core, rect, image }) => {
        const area = intersect(scaleRect(core, scaleX, scaleY), frame);
        if (!area) return;
        splitRect(area, BLOCK).forEach((piece) =>
            disposing((own) => {
                const source = own(graphics.sample(image, SAMPLING.linear));
                const uniforms = placeOn(rect, piece, frame.scale);
                graphics.fill(
                    own(graphics.shader('previewPhoto', uniforms, [source])),
                    boundsOf(piece),
                );
                copyOverlap(graphics.read(piece), piece, pixels, frame, 4);
            }),
        );
    });
    return pixels;
}

// The tiles of a frame's mask that differ between two full-size masks, as [{ index, tile }].
export function previewMaskChanges(graphics, mask, earlier, frame) {
    const cleared = [];
    const jobs = [];
    // A strong reduction reads nothing beyond the pixels it covers, which can fill a GPU texture.
    const margin = frame.scale > 0.25 ? 1 : 0;
    tilesUnder(frame, boundsOf(frame)).forEach((index) => {
        const area = tileArea(frame, index);
        const piece = { ...area, x: frame.x + area.x, y: frame.y + area.y };
        const covered = inflate(scaleRect(piece, 1 / frame.scale, 1 / frame.scale), margin);
        const rect = intersect(covered, boundsOf(mask));
        if (tilesUnder(mask, rect).every((i) => mask.tiles[i] === earlier.tiles[i])) return;
        if (!isPainted(mask, rect)) {
            cleared.push({ index, tile: null });
            return;
        }
        const makeShader = (own) => {
            const source = own(sampleMask(graphics, mask, rect));
            return graphics.shader('previewMask', placeOn(rect, piece, frame.scale), [source]);
        };
        jobs.push({ index, top: 0, count: area.height, width: area.width, tile: null, makeShader });
    });
    const drawn = renderTileRows(graphics, jobs);
    return cleared.concat(jobs.map(({ index }, i) => ({ index, tile: drawn[i] })));
}
