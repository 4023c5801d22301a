'worklet';
import { hueTurn } from '../color';
import { clamp, smoothstep } from './numbers';

// Guesses which of the colors around a touch belong to the thing touched.
// The constants were fitted together: score a change to any, as docs/smart-mode.md describes.

const RAYS = 32;
const STEPS = 32;
const CELLS_PER_STEP = 1.3;

// A change from step to step is in degrees of hue. One of lightness or chroma is converted to
// those, from its share of the chroma.
const DEGREES_PER_SHARE = 80;
const ADDED_CHROMA = 5;
const CHANGE_IN_SHADING = 13;
const CHANGE_PER_EDGE = 24;

const LEAST_LINK = 0.05;
const FARTHEST_LINKED_TURN = 45;
const SAMPLES_IN_A_GUESS = 14;
const GUESSED_HUE_SPREAD = 5;
const LEAST_CHROMA_SHARE = 0.8;
const TYPICAL_CHROMA = 45;
const WIDTH_PER_SPREAD = 9;
const NARROWEST_WIDTH = 10;
const WIDEST_WIDTH = 65;
const RED_HUE = 30;
const YELLOW_GREEN_NARROWING = 0.5;
const LEAN_FROM_GREEN = 0.3;
const BLUE_CHROMA_DROP = 0.5;
const LEAST_REACH = 3;
const REACH_PER_LINKED_STEP = 5;

// A hue that is one width off counts as a doubt of 1.
const DOUBT_OF_GREY = 1.4;
const DOUBT_OF_LAST_STEP = 0.5;

// Walks outward from the touch. A sample's `link` falls from 1 as its ray crosses edges.
function castRays({ columns, rows, cells }, origin, target) {
    const samples = [];
    for (let ray = 0; ray < RAYS; ray++) {
        const stepX = Math.cos((2 * Math.PI * ray) / RAYS) * CELLS_PER_STEP;
        const stepY = Math.sin((2 * Math.PI * ray) / RAYS) * CELLS_PER_STEP;
        let last = target;
        let edges = 0;
        for (let step = 1; step <= STEPS; step++) {
            const x = origin.x * columns + stepX * step;
            const y = origin.y * rows + stepY * step;
            if (x < 0 || y < 0 || x >= columns || y >= rows) break;
            const cell = cells[Math.floor(y) * columns + Math.floor(x)];
            const shading =
                Math.max(
                    Math.abs(cell.lightness - last.lightness),
                    Math.abs(cell.chroma - last.chroma),
                ) /
                (ADDED_CHROMA + Math.min(cell.chroma, last.chroma));
            const change = Math.abs(hueTurn(last.hue, cell.hue)) + shading * DEGREES_PER_SHARE;
            if (change > CHANGE_IN_SHADING) edges += (change - CHANGE_IN_SHADING) / CHANGE_PER_EDGE;
            const turn = hueTurn(target.hue, cell.hue);
            samples.push({ cell, step, turn, link: 1 / (1 + edges * edges) });
            last = cell;
        }
    }
    return samples;
}

// The color and the size of what is linked to the touch.
function describeLinked(samples, target) {
    const linked = samples.filter(
        ({ turn, link }) => link > LEAST_LINK && Math.abs(turn) < FARTHEST_LINKED_TURN,
    );
    // The guess decides for a subject that is too small for the survey.
    function mean(guess, valueOf) {
        let total = (target.chroma + 1) * SAMPLES_IN_A_GUESS;
        let sum = total * guess;
        linked.forEach((sample) => {
            const weight = sample.cell.chroma * sample.link * sample.link;
            total += weight;
            sum += weight * valueOf(sample);
        });
        return sum / total;
    }
    const turn = mean(0, (sample) => sample.turn);
    const hueSpread = mean(GUESSED_HUE_SPREAD, (sample) => Math.abs(sample.turn - turn));
    const meanChroma = mean(target.chroma, ({ cell }) => cell.chroma);
    const chroma = Math.max(meanChroma, target.chroma * LEAST_CHROMA_SHARE, 1);
    // Lab packs yellow, olive and green into few degrees, and spreads one blue over many.
    const yellowGreen = Math.sin(((target.hue + turn - RED_HUE) * Math.PI) / 180);
    const plainWidth = WIDTH_PER_SPREAD * hueSpread * Math.sqrt(chroma / TYPICAL_CHROMA);
    const width =
        clamp(plainWidth, NARROWEST_WIDTH, WIDEST_WIDTH) *
        (1 - YELLOW_GREEN_NARROWING * yellowGreen);
    return {
        turn: turn - width * LEAN_FROM_GREEN * Math.max(0, yellowGreen),
        width,
        // A pale blue is still sky, whereas a pale red is skin or sand.
        chroma: chroma * (1 + BLUE_CHROMA_DROP * Math.min(0, yellowGreen)),
        chromaSpread: mean(0, ({ cell }) => Math.abs(cell.chroma / chroma - 1)),
        reach: LEAST_REACH + REACH_PER_LINKED_STEP * mean(0, ({ step }) => step),
    };
}

// `belief`, from 0 to 1, is that the sample is part of the subject. `weight` is how much getting
// it wrong would show: the area that it stands for, times its chroma and its nearness.
function judge({ cell, step, turn, link }, subject, target) {
    const light = 0.5 + (0.5 * (cell.lightness + 16)) / (target.lightness + 16);
    const greyness = Math.max(0, 1 - cell.chroma / (subject.chroma * light));
    const apart =
        Math.abs(turn - subject.turn) / subject.width + (DOUBT_OF_LAST_STEP * step) / STEPS;
    const doubt = (apart + DOUBT_OF_GREY * greyness) * (1 - link);
    const nearness = 1 / (1 + (step * step) / (subject.reach * subject.reach));
    const weight = step * cell.chroma * nearness * nearness;
    return { cell, turn, weight, belief: smoothstep(2, 1, doubt) };
}

// `origin` is the touch, as shares of the photo's sides. Each `turn` is a hue, in degrees from the
// target's.
export function findSubject(survey, origin, target) {
    const along = castRays(survey, origin, target);
    const subject = describeLinked(along, target);
    const samples = along.map((sample) => judge(sample, subject, target));
    const weight = samples.reduce((sum, sample) => sum + sample.weight * sample.belief, 1);
    return { ...subject, samples, weight };
}
