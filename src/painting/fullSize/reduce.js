'worklet';
import { boundsOf, inflate, intersect, scaleRect, splitRect } from '../geometry';
import { renderTiles } from '../gpu/packedTiles';
import { PIXELS, reusableSize, SAMPLING } from '../gpu/pixelFormats';
import { disposing } from '../gpu/skiaObjects';
import { copyOverlap, isPainted, maskBytes, tileArea, tilesUnder } from '../mask';
import { BLOCK } from './photo';
import { stepThrough } from './tasks';

const MOST_TILES_PER_STEP = 4;
// The smaller the window, the more of the full-size mask lies under each tile.
const SOURCE_TILES_PER_STEP = 24;
const SOURCE_SIZE_STEP = 64;

// A shader of one rectangle of a mask, which filters across its tiles' edges.
export function sampleMask(graphics, mask, rect) {
    const bytes = isPainted(mask, rect) ? maskBytes(mask, rect) : null;
    return graphics.sampleBytes(bytes, rect, PIXELS.alpha, SAMPLING.linear);
}

// Uniforms that map `piece`, in the scaled photo, onto a source image that lies at `sourceRect`.
function placeOn(sourceRect, piece, scale) {
    return [piece.x / scale - sourceRect.x, piece.y / scale - sourceRect.y, 1 / scale];
}

// A task that gives the photo's RGBA pixels within a frame, at the corner of an image of `size`.
export function reducePhotoTask(graphics, photo, frame, size) {
    const pixels = new Uint8Array(size.width * size.height * 4);
    // A sliver of a photo still fills one row or column of the frame.
    const scaleX = Math.max(frame.scale, 1 / photo.width);
    const scaleY = Math.max(frame.scale, 1 / photo.height);
    const pieces = photo.blocks.flatMap((block) => {
        const area = intersect(scaleRect(block.core, scaleX, scaleY), frame);
        return area ? splitRect(area, BLOCK).map((piece) => ({ block, piece })) : [];
    });
    const reduce = ([{ block, piece }]) =>
        disposing((own) => {
            const source = own(graphics.sample(block.image, SAMPLING.linear));
            const uniforms = placeOn(block.rect, piece, frame.scale);
            const shader = own(graphics.shader('previewPhoto', uniforms, [source]));
            const bytes = graphics.render(piece, () => graphics.fill(shader, boundsOf(piece)));
            copyOverlap(bytes, piece, pixels, { ...frame, ...size }, 4);
        });
    return { advance: stepThrough(pieces, 1, reduce), finish: () => graphics.forSkia(pixels) };
}

// A rectangle of a reusable size that holds `rect`, and still lies inside the mask.
function widen(rect, mask) {
    const size = intersect(boundsOf(reusableSize(rect, SOURCE_SIZE_STEP)), boundsOf(mask));
    const x = Math.min(rect.x, mask.width - size.width);
    return { ...size, x, y: Math.min(rect.y, mask.height - size.height) };
}

// A task that gives the tiles of a frame's mask that differ between two full-size masks, as
// [{ index, tile }].
export function reduceMaskTask(graphics, mask, earlier, frame) {
    const changes = [];
    const jobs = [];
    // A strong reduction reads nothing beyond the pixels it covers, which can fill a GPU texture.
    const margin = frame.scale > 0.25 ? 1 : 0;
    tilesUnder(frame, boundsOf(frame)).forEach((index) => {
        const area = tileArea(frame, index);
        const piece = { ...area, x: frame.x + area.x, y: frame.y + area.y };
        const covered = inflate(scaleRect(piece, 1 / frame.scale, 1 / frame.scale), margin);
        if (tilesUnder(mask, covered).every((i) => mask.tiles[i] === earlier.tiles[i])) return;
        if (!isPainted(mask, covered)) {
            changes.push({ index, tile: null });
            return;
        }
        const rect = widen(intersect(covered, boundsOf(mask)), mask);
        const makeShader = (own) => {
            const source = own(sampleMask(graphics, mask, rect));
            return graphics.shader('previewMask', placeOn(rect, piece, frame.scale), [source]);
        };
        jobs.push({ index, tile: null, area: boundsOf(area), makeShader });
    });
    const reduce = (some) =>
        renderTiles(graphics, some).forEach((tile, i) =>
            changes.push({ index: some[i].index, tile }),
        );
    const perStep = Math.min(
        MOST_TILES_PER_STEP,
        Math.ceil(SOURCE_TILES_PER_STEP * frame.scale ** 2),
    );
    return { advance: stepThrough(jobs, perStep, reduce), finish: () => changes };
}

export function compileReducingShaders(graphics) {
    const pixel = boundsOf({ width: 1, height: 1 });
    Object.entries({ previewPhoto: PIXELS.rgba, previewMask: PIXELS.alpha }).forEach(
        ([name, pixels]) =>
            disposing((own) => {
                const source = own(graphics.sampleBytes(null, pixel, pixels, SAMPLING.linear));
                const shader = own(graphics.shader(name, placeOn(pixel, pixel, 1), [source]));
                graphics.render(pixel, () => graphics.fill(shader, pixel));
            }),
    );
}
