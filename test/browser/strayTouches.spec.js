import { setTimeout as sleep } from 'node:timers/promises';
import { PORTRAIT } from '../support/chromium.js';
import { centreOf, line } from '../support/Fingers.js';
import { flat, greyOf, jpeg, mostChroma, RED } from '../support/pictures.js';
import { expect, test } from './fixtures.js';

const LEFT = { x: 100, y: 200 };
const RIGHT = { x: 1100, y: 200 };
const HAND = { x: 900, y: 650 };
// On the page, under the photo.
const MARGIN = { x: 60, y: 1050 };
const STRIP = { x: 300, y: PORTRAIT.height - 10 };

const rest = () => sleep(350);
const shifted = ({ x, y }, dx) => ({ x: x + dx, y });

test.use({ viewport: PORTRAIT });
test.beforeEach(async ({ app }) => {
    await app.fingers.devTools.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { bottom: 24, left: 20 },
    });
    await app.importPhoto(await jpeg(flat(1200, 800)));
});

const STRAY = {
    async 'a trembling finger that goes on to pinch'({ fingers }, spot) {
        await fingers.trace(Array.from({ length: 30 }, (_, i) => shifted(spot, i % 2)));
        await rest();
        await fingers.down(spot, shifted(spot, -100));
        await fingers.lift();
    },
    async 'a touch that the system cancels'({ fingers }, spot) {
        await fingers.down(spot);
        await rest();
        await fingers.send('touchCancel', []);
    },
    async 'a pan with one finger in the strip under the canvas'({ fingers, canvas }, spot) {
        const { y, height } = await canvas.boundingBox();
        expect(y + height).toBeLessThan(STRIP.y);
        await fingers.pinch(spot, 4);
        await fingers.down(STRIP);
        await rest();
        await fingers.down(STRIP, spot);
        await rest();
        for (let dx = 15; dx < 150; dx += 15)
            await fingers.move(shifted(STRIP, dx), shifted(spot, dx));
        await fingers.lift();
    },
    async 'a tap in that strip, with the photo zoomed past it'({ fingers }, spot) {
        await fingers.pinch(spot, 8);
        await fingers.drag([STRIP]);
    },
};
for (const [touch, act] of Object.entries(STRAY)) {
    test(`${touch} leaves no mark, and keeps Redo`, async ({ app }) => {
        await app.paint(LEFT);
        await app.tap('Undo');
        await act(app, (await app.toPage([HAND]))[0]);
        expect(mostChroma(await app.canvasPicture())).toBe(0);
        await expect(app.button('Redo')).toBeEnabled();
    });
}

async function penAlong(fingers, path, meanwhile) {
    await fingers.pen('mousePressed', path[0]);
    await meanwhile();
    for (const point of path) await fingers.pen('mouseMoved', point);
    await fingers.pen('mouseReleased', path.at(-1));
}

const MEANT = {
    async 'a finger, after a thumb has come to rest in the margin'(fingers, path) {
        await fingers.down(MARGIN);
        await rest();
        await fingers.down(MARGIN, path[0]);
        for (const [i, point] of path.entries()) await fingers.move(shifted(MARGIN, i % 3), point);
        await fingers.lift();
    },
    async 'a finger, though a thumb lands in the margin halfway'(fingers, path) {
        await fingers.trace(path.slice(0, 4));
        await fingers.down(path[3], MARGIN);
        for (const point of path.slice(4)) await fingers.move(point, MARGIN);
        await fingers.lift();
    },
    async 'a pen, after the hand has landed'(fingers, path, hand) {
        await fingers.down(hand);
        await penAlong(fingers, path, () => fingers.move(shifted(hand, 40)));
        await fingers.lift();
    },
    async 'a pen, though the hand lands after it'(fingers, path, hand) {
        await penAlong(fingers, path, () => fingers.pinch(hand, 3));
    },
    async 'a pen, though the system rejects the palm'(fingers, path, hand) {
        await fingers.down(hand);
        await penAlong(fingers, path, () => fingers.send('touchCancel', []));
    },
};
for (const [tool, act] of Object.entries(MEANT)) {
    test(`one whole stroke is painted by ${tool}`, async ({ app }) => {
        const [hand, ...path] = await app.toPage([HAND, ...line(LEFT, RIGHT)]);
        await act(app.fingers, path, hand);
        // The last of these is just out of the brush's reach.
        expect((await app.colorsAt(LEFT, RIGHT, HAND, shifted(RIGHT, 75))).flat()).toBeColor(
            [RED, RED, greyOf(RED), greyOf(RED)].flat(),
        );
        await expect.poll(() => app.newestRecord()).toMatchObject({ strokeCount: 1 });
    });
}

test('the toolbar answers while a thumb rests in the margin', async ({ app }) => {
    for (const dot of [LEFT, RIGHT]) await app.paint(dot);
    const undo = centreOf(await app.button('Undo').boundingBox());
    await app.fingers.down(MARGIN);
    await app.fingers.down(MARGIN, undo);
    await app.fingers.send('touchEnd', [{ id: 1, ...undo }]);
    await expect.poll(() => app.newestRecord()).toMatchObject({ cursor: 1, strokeCount: 2 });
});
