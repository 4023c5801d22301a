'worklet';
import { describeColor } from '../color';
import { readBlock } from '../fullSize/photo';
import { stepThrough } from '../fullSize/tasks';
import { clamp } from './numbers';

// For a square photo. Other shapes get as many cells in all.
const CELLS_A_SIDE = 64;
const MOST_CELLS_A_SIDE = 256;
const TAPS_A_SIDE = 4;
const STEPS = 4;

// The taps along one side of the photo that fall in a block, as { cell, pixel }.
function tapsWithin(start, length, side, cells) {
    const count = cells * TAPS_A_SIDE;
    return Array.from({ length: count }, (_, tap) => ({
        cell: Math.floor(tap / TAPS_A_SIDE),
        pixel: Math.floor(((tap + 0.5) * side) / count),
    })).filter(({ pixel }) => pixel >= start && pixel < start + length);
}

// The photo as a coarse grid of mean colors. It costs the same for any photo, and leaves the GPU
// out, so that it is the same on any screen and any device. It is a task whose `finish` does any
// steps that are left, and can be called again.
export function createSurvey(photo) {
    const cellSide = Math.sqrt(photo.width * photo.height) / CELLS_A_SIDE;
    const [columns, rows] = [photo.width, photo.height].map((side) =>
        clamp(Math.round(side / cellSide), 1, MOST_CELLS_A_SIDE),
    );
    const sums = Array.from({ length: columns * rows }, () => [0, 0, 0]);
    let cells = null;

    function addBlock(block) {
        const { x, y, width, height } = block.core;
        const across = tapsWithin(x, width, photo.width, columns);
        tapsWithin(y, height, photo.height, rows).forEach((down) => {
            const bytes = readBlock(block, { x, y: down.pixel, width, height: 1 });
            across.forEach(({ cell, pixel }) => {
                const sum = sums[down.cell * columns + cell];
                for (let c = 0; c < 3; c++) sum[c] += bytes[(pixel - x) * 4 + c];
            });
        });
    }

    const perStep = Math.ceil(photo.blocks.length / STEPS);
    const addSome = stepThrough(photo.blocks, perStep, (blocks) => blocks.forEach(addBlock));
    const meanOf = (sum) => describeColor(sum.map((level) => level / TAPS_A_SIDE ** 2));

    function advance() {
        const done = addSome();
        if (done === 1) cells ??= sums.map(meanOf);
        return done;
    }

    return {
        advance,
        finish() {
            while (advance() < 1);
            return { columns, rows, cells };
        },
    };
}
