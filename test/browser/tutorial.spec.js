import { readRecords } from '../support/browserStorage.js';
import { centreOf, line } from '../support/Fingers.js';
import { chroma, RED, SCENE, sceneJpeg } from '../support/pictures.js';
import { expect, test } from './fixtures.js';

const settingsOf = async (page) => (await readRecords(page)).settings;
const colorAt = async (app, point) => (await app.screen()).at(point);
const yellowness = ([red, , blue]) => red - blue;
const violetness = ([, green, blue]) => blue - green;

async function markedPath(app) {
    await app.screen();
    const marks = await app.page.getByTestId('touch-mark').all();
    return Promise.all(marks.map(async (mark) => centreOf(await mark.boundingBox())));
}

// Resolves to the ring's place.
async function followMarks(app, title) {
    await expect(app.page.getByRole('heading', { name: title })).toBeVisible();
    const path = await markedPath(app);
    await app.fingers.drag(path);
    return path[0];
}

test.describe('the tutorial', () => {
    test.beforeEach(async ({ app }) => {
        await app.tap('Tutorial');
        await app.settled();
    });

    test('is really painted, says that it has finished, and makes no draft', async ({
        app,
        page,
    }) => {
        await expect(page.getByText('Photo by John Severns', { exact: true }).last()).toBeVisible();
        const flower = await followMarks(app, 'Touch the subject');
        expect(yellowness(await colorAt(app, flower))).toBeGreaterThan(80);
        await app.tap('Next');
        await followMarks(app, 'Drag without lifting');
        await app.tap('Next');

        await expect(page.getByText('With All shades on')).toBeVisible();
        await expect(app.switch('All shades')).not.toHaveCSS('box-shadow', 'none');
        const petal = await followMarks(app, 'Lift, then touch a new color');
        expect(violetness(await colorAt(app, petal))).toBeGreaterThan(20);
        await app.tap('Next');

        await followMarks(app, 'Erase');
        await app.tap('Next');
        expect(chroma(await colorAt(app, petal))).toBe(0);
        await app.tap('Undo');
        expect(violetness(await colorAt(app, petal))).toBeGreaterThan(20);

        await app.tap('Next');
        await expect(page.getByRole('alert')).toContainText('Tutorial finished');
        await expect(page.getByText('No drafts yet')).toBeVisible();
        await expect.poll(() => settingsOf(page)).toMatchObject({ tutorialDone: true });
        expect(await app.storedNames()).toEqual([]);
    });

    test('brings the promised color after an early tap on Erase', async ({ app, page }) => {
        await app.chooseMode('Erase');
        await expect(page.getByRole('alert')).toHaveText('This step uses Smart');
        const flower = await followMarks(app, 'Touch the subject');
        expect(yellowness(await colorAt(app, flower))).toBeGreaterThan(80);
    });

    test('starts each step with the whole photo in sight and a plain brush', async ({ app }) => {
        const [ring] = await markedPath(app);
        await app.setBrush({ Opacity: 10 });
        await app.fingers.pinch({ x: 400, y: 150 }, 8);
        await app.tap('Next');
        expect(await followMarks(app, 'Drag without lifting')).toEqual(ring);
        expect(yellowness(await colorAt(app, ring))).toBeGreaterThan(80);
    });

    test('has something to erase and to undo after skipping ahead', async ({ app }) => {
        for (let i = 0; i < 3; i++) await app.tap('Next');
        const [petal] = await markedPath(app);
        expect(violetness(await colorAt(app, petal))).toBeGreaterThan(20);
        await app.tap('Undo');
        await app.tap('Next');
        expect(chroma(await colorAt(app, petal))).toBe(0);
        await app.tap('Undo');
        expect(violetness(await colorAt(app, petal))).toBeGreaterThan(20);
    });
});

test('only its buttons dismiss the offer for good', async ({ app, page }) => {
    const offer = app.dialog('New to Smart Mode?');
    await app.pick(await sceneJpeg());
    await offer.waitFor();
    await app.fingers.drag(line({ x: 100, y: 200 }, { x: 200, y: 600 }));
    await app.fingers.drag([{ x: 100, y: 200 }]);
    await expect(offer).toBeVisible();

    await page.keyboard.press('Escape');
    await app.back();
    await app.tiles.first().tap();
    await app.tap('Not now');
    await expect.poll(() => settingsOf(page)).toMatchObject({ tutorialOffered: true });
});

test('the tutorial is offered once, and leads back to the user’s own photo', async ({
    app,
    page,
}) => {
    await app.pick(await sceneJpeg());
    await app.tap('Show me');
    await app.tap('Skip');
    await expect(app.button('Skip')).toBeHidden();
    await app.settled();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    expect(await settingsOf(page)).toMatchObject({ tutorialDone: false });

    await app.enterEditor();
    await app.paint(SCENE.car);
    expect((await app.colorsAt(SCENE.car))[0]).toBeColor(RED);
    await app.back();
    await expect(app.tiles).toHaveCount(1);
});
