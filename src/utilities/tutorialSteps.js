import times from 'lodash/times';

export const TUTORIAL_PHOTO = require('../../assets/photos/honey-bee.jpg');
export const TUTORIAL_CREDIT = 'Photo by John Severns';

// In the photo's pixels: an arc about the flower's centre, between two clockwise angles.
function arc(fromRadius, toRadius, fromDegrees, toDegrees) {
    return times(8, (i) => {
        const radius = fromRadius + ((toRadius - fromRadius) * i) / 7;
        const angle = ((fromDegrees + ((toDegrees - fromDegrees) * i) / 7) * Math.PI) / 180;
        return { x: 870 + radius * Math.cos(angle), y: 660 + radius * Math.sin(angle) };
    });
}

const FLOWER = times(8, (i) => ({ x: 770 + i * 72, y: 720 - i * 38 }));
const PETALS = arc(335, 400, 39, 135);

const COLOR_PETALS = { mode: 'smart', points: [...PETALS, ...arc(420, 440, 135, -30)] };
const ERASE_PETALS = { mode: 'erase', points: PETALS.slice(0, 4) };

// A step with a `mode` keeps to it. Its `strokes` are painted first, to give it something to work
// on; with `unlessPainted`, a stroke that the user made in the step before serves instead.
export const TUTORIAL_STEPS = [
    {
        title: 'Touch the subject',
        text: 'Put a finger on the ring. Smart Mode picks the color under it: here, the flower’s yellow.',
        mode: 'smart',
        marks: { path: FLOWER.slice(0, 1) },
    },
    {
        title: 'Drag without lifting',
        text: 'Start on the ring and sweep along the dots. Don’t mind the edges: only the yellow comes back.',
        mode: 'smart',
        marks: { path: FLOWER },
    },
    {
        title: 'Lift, then touch a new color',
        text: 'Start on a petal and drag. With All shades on, in the toolbar, one touch follows a color through light and shadow.',
        mode: 'smart',
        marks: { tool: 'All shades', path: PETALS },
    },
    {
        title: 'Erase',
        text: 'Erase is now chosen in the toolbar. Drag over the petals to turn them grey again.',
        mode: 'erase',
        strokes: [COLOR_PETALS],
        marks: { tool: 'Erase', path: ERASE_PETALS.points },
    },
    {
        title: 'Undo',
        text: 'Tap Undo to take back a stroke, or hold it to take back many. There is no limit.',
        strokes: [COLOR_PETALS, ERASE_PETALS],
        unlessPainted: true,
        marks: { tool: 'Undo' },
    },
];
