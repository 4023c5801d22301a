'worklet';
import { copyOverlap, ONE_TILE, TILE, tileArea, tileRect } from '../mask';
import { splitSnapshot } from './snapshotFile';

// A snapshot starts with its count of tiles, which is never this large.
const PNG_FIRST_BYTE = 0x89;

function toTile(bytes, size, index) {
    if (bytes.length === TILE * TILE) return bytes;
    const tile = new Uint8Array(TILE * TILE);
    copyOverlap(bytes, tileArea(size, index), tile, tileRect(size, index), 1);
    return tile;
}

// All that the file thread can be asked to do. It holds nothing between jobs.
export function createFileJobs(codecs) {
    function decodePng(png, size, indexes) {
        const areas = indexes.map((index) => tileArea(size, index));
        const decoded = codecs.decodeAreas(png, size, areas);
        return (
            decoded && indexes.map((index, i) => ({ index, tile: toTile(decoded[i], size, index) }))
        );
    }

    function decodeSnapshot(file, indexes) {
        const changes = splitSnapshot(file, indexes).map(({ index, png }) => {
            const decoded = png.length > 0 ? decodePng(png, ONE_TILE, [0]) : [{ tile: null }];
            return decoded && { index, tile: decoded[0].tile };
        });
        return changes.includes(null) ? null : changes;
    }

    return {
        encodeJpeg: codecs.encodeJpeg,
        encodePng: codecs.encodePng,
        // Those of the tiles at `indexes` that a mask or a snapshot holds, as [{ index, tile }].
        // Null if it does not decode.
        decodeTiles: (file, size, indexes) =>
            file[0] === PNG_FIRST_BYTE
                ? decodePng(file, size, indexes)
                : decodeSnapshot(file, indexes),
    };
}
