'worklet';
import { boundsOf, intersect } from './geometry';

// A mask is { width, height, tiles }. Each tile is TILE × TILE bytes, or null while unpainted.
// Neither is ever changed, so successive masks share every tile that a stroke did not change.
export const TILE = 256;
export const ONE_TILE = { width: TILE, height: TILE };

export function blankMask({ width, height }) {
    const count = Math.ceil(width / TILE) * Math.ceil(height / TILE);
    return { width, height, tiles: new Array(count).fill(null) };
}

export function withTiles(mask, changes) {
    const tiles = mask.tiles.slice();
    changes.forEach(({ index, tile }) => {
        tiles[index] = tile;
    });
    return { width: mask.width, height: mask.height, tiles };
}

// The whole square, which overhangs the mask along its right and bottom edges.
export function tileRect(size, index) {
    const columns = Math.ceil(size.width / TILE);
    const x = (index % columns) * TILE;
    return { x, y: Math.floor(index / columns) * TILE, width: TILE, height: TILE };
}

// The part of a tile's square that is inside the mask.
export function tileArea(size, index) {
    return intersect(tileRect(size, index), boundsOf(size));
}

export function tilesUnder(size, rect) {
    const area = intersect(rect, boundsOf(size));
    const columns = Math.ceil(size.width / TILE);
    const indexes = [];
    if (!area) return indexes;
    for (let row = Math.floor(area.y / TILE); row * TILE < area.y + area.height; row++) {
        for (
            let column = Math.floor(area.x / TILE);
            column * TILE < area.x + area.width;
            column++
        ) {
            indexes.push(row * columns + column);
        }
    }
    return indexes;
}

export function isPainted(mask, rect) {
    return tilesUnder(mask, rect).some((index) => mask.tiles[index]);
}

// Copies the part where two pixel rectangles overlap, or only what lies `within` it.
export function copyOverlap(source, sourceRect, target, targetRect, bytesPerPixel, within) {
    const area = within ?? intersect(sourceRect, targetRect);
    const length = area.width * bytesPerPixel;
    let from = ((area.y - sourceRect.y) * sourceRect.width + area.x - sourceRect.x) * bytesPerPixel;
    let to = ((area.y - targetRect.y) * targetRect.width + area.x - targetRect.x) * bytesPerPixel;
    for (let row = 0; row < area.height; row++) {
        target.set(source.subarray(from, from + length), to);
        from += sourceRect.width * bytesPerPixel;
        to += targetRect.width * bytesPerPixel;
    }
}

// One byte a pixel, row after row.
export function maskBytes(mask, rect) {
    const bytes = new Uint8Array(rect.width * rect.height);
    tilesUnder(mask, rect).forEach((index) => {
        if (mask.tiles[index])
            copyOverlap(mask.tiles[index], tileRect(mask, index), bytes, rect, 1);
    });
    return bytes;
}

export function tilesDiffer(tile, other) {
    if (tile === other) return false;
    const [a, b] = [tile, other].map((it) => new Int32Array(it ? it.buffer : (TILE * TILE) / 4));
    let left = a.length;
    while (left > 0 && a[left - 1] === b[left - 1]) left--;
    return left > 0;
}

// Whether two masks of one size differ in any pixel.
export function differs(mask, other) {
    return mask.tiles.some((tile, index) => tilesDiffer(tile, other.tiles[index]));
}
