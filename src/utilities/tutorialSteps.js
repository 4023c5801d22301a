import times from 'lodash/times';

export const TUTORIAL_PHOTO = require('../../assets/photos/honey-bee.jpg');

// In the photo's pixels.
const FLOWER_CENTRE = { x: 880, y: 690 };
const PETAL = { x: 1130, y: 870 };

const trail = (start, dx, dy) => times(7, (i) => ({ x: start.x + i * dx, y: start.y + i * dy }));

export const TUTORIAL_STEPS = [
    {
        title: 'Touch the subject',
        text: 'Put a finger on the ring. Smart Mode picks the color under it: here, the flower’s yellow. Photo by John Severns.',
        marks: { path: [FLOWER_CENTRE] },
    },
    {
        title: 'Drag without lifting',
        text: 'Start on the ring and sweep along the dots. Don’t mind the edges: only the yellow comes back.',
        marks: { path: trail(FLOWER_CENTRE, -62, 22) },
    },
    {
        title: 'Lift, then touch a new color',
        text: 'Start on a petal and drag around the flower. If a patch stays grey, it is a different shade: lift your finger and touch it to fill it.',
        marks: { path: trail(PETAL, -62, 24) },
    },
    {
        title: 'Erase',
        text: 'Choose Erase in the toolbar, then drag over any color to turn it grey again.',
        marks: { tool: 'Erase', path: [PETAL] },
    },
    {
        title: 'Undo',
        text: 'Tap Undo to take back a stroke, or hold it to take back many. There is no limit.',
        marks: { tool: 'Undo' },
    },
];
