import meanBy from 'lodash/meanBy.js';
import { readRecords } from '../support/browserStorage.js';
import { PORTRAIT } from '../support/chromium.js';
import { line } from '../support/Fingers.js';
import { chroma, decode, difference, mottled, SCENE } from '../support/pictures.js';
import { AREAS, pointsIn, shadedSceneJpeg } from '../support/shadedScene.js';
import { expect, test } from './fixtures.js';

// Lands on a point, then zigzags over sky, car and road.
const scribbleFrom = (point) => [
    point,
    ...line({ x: 290, y: 90 }, { x: 290, y: 770 }, 6).flatMap((start) => [
        start,
        { ...start, x: 930 },
    ]),
];

async function openWith(app, file, hasAllShades) {
    await app.importPhoto(file);
    await app.switch('All shades').setChecked(hasAllShades);
}

for (const [name, hasAllShades] of [
    ['Auto', false],
    ['All shades', true],
]) {
    test(`${name}: acceptance checks 3 and 4 hold in shade, glare and noise`, async ({ app }) => {
        const file = await shadedSceneJpeg();
        const photo = await decode(file);
        // The share of each part's color that the saved picture has.
        async function expectSaved(shares) {
            const saved = await decode(await app.save());
            for (const [part, share] of Object.entries(shares)) {
                const colorIn = ({ at }) => meanBy(pointsIn(AREAS[part]).map(at), chroma);
                expect(Math.abs(colorIn(saved) / colorIn(photo) - share), part).toBeLessThan(0.03);
            }
        }
        await openWith(app, file, hasAllShades);
        await app.setBrush({ Size: 200 });

        await app.paint(...scribbleFrom(SCENE.car));
        await expectSaved({ car: 1, road: 0, sky: 0 });
        await app.paint(...scribbleFrom(SCENE.sky));
        await expectSaved({ car: 1, road: 0, sky: 1 });
    });

    test(`${name}: what shows under the finger stays after the lift`, async ({ app }) => {
        await openWith(app, await mottled(3000, 2000, 'lift'), hasAllShades);
        const clip = await app.fittedBox();
        const look = async () => (await decode(await app.page.screenshot({ clip }))).data;
        const grey = await look();
        await app.setBrush({ Size: 200 });
        // The finger ends beside the photo, and takes the brush's ring with it.
        const path = await app.toPage([
            ...line({ x: 600, y: 400 }, { x: 2800, y: 1600 }),
            { x: 3600, y: 1600 },
        ]);
        await app.fingers.drag(path);
        await app.settled();
        const lifted = await look();
        await app.tap('Undo');
        await app.settled();

        await app.fingers.trace(path);
        await expect
            .poll(async () => difference(await look(), lifted).mean)
            .toBeLessThan(difference(grey, lifted).mean / 20);
    });

    test(`${name}: a touch stores the same match at any zoom and screen size`, async ({ app }) => {
        await openWith(app, await mottled(300, 200, 'zoom'), hasAllShades);
        const point = { x: 150.5, y: 100.5 };
        await app.paint(point);
        await app.rotate(PORTRAIT);
        await app.settled();
        await app.paint(point);
        const [onPage] = await app.toPage([point]);
        await app.fingers.pinch(onPage, 4);
        await app.fingers.drag([onPage]);

        const key = `strokes:${app.photo.id}`;
        const matches = async () =>
            (await readRecords(app.page, key))[key]?.strokes.flatMap(({ match }) => match ?? []);
        await expect.poll(matches).toHaveLength(3);
        const [first, ...rest] = await matches();
        expect(first.rule).toBe(hasAllShades ? 'shades' : 'distance');
        expect(rest).toEqual([first, first]);
    });
}
