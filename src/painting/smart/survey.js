'worklet';
import { describeColor } from '../color';
import { readBlock } from '../fullSize/photo';
import { clamp } from './numbers';

// For a square photo. Other shapes get as many cells in all.
const CELLS_A_SIDE = 64;
const MOST_CELLS_A_SIDE = 256;
const TAPS_A_SIDE = 4;

// The taps along one side of the photo that fall in a block, as { cell, pixel }.
function tapsWithin(start, length, side, cells) {
    const count = cells * TAPS_A_SIDE;
    return Array.from({ length: count }, (_, tap) => ({
        cell: Math.floor(tap / TAPS_A_SIDE),
        pixel: Math.floor(((tap + 0.5) * side) / count),
    })).filter(({ pixel }) => pixel >= start && pixel < start + length);
}

function sumCells(photo, columns, rows) {
    const sums = Array.from({ length: columns * rows }, () => [0, 0, 0]);
    photo.blocks.forEach((block) => {
        const { x, y, width, height } = block.core;
        const across = tapsWithin(x, width, photo.width, columns);
        tapsWithin(y, height, photo.height, rows).forEach((down) => {
            const bytes = readBlock(block, { x, y: down.pixel, width, height: 1 });
            across.forEach(({ cell, pixel }) => {
                const sum = sums[down.cell * columns + cell];
                for (let c = 0; c < 3; c++) sum[c] += bytes[(pixel - x) * 4 + c];
            });
        });
    });
    return sums;
}

// The photo as a coarse grid of mean colors. It costs the same for any photo, and leaves the GPU
// out, so that it is the same on any screen and any device.
export function surveyPhoto(photo) {
    const cellSide = Math.sqrt(photo.width * photo.height) / CELLS_A_SIDE;
    const [columns, rows] = [photo.width, photo.height].map((side) =>
        clamp(Math.round(side / cellSide), 1, MOST_CELLS_A_SIDE),
    );
    const cells = sumCells(photo, columns, rows).map((sum) =>
        describeColor(sum.map((level) => level / TAPS_A_SIDE ** 2)),
    );
    return { columns, rows, cells };
}
