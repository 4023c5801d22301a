import { readRecords } from '../support/browserStorage.js';
import { centreOf } from '../support/Fingers.js';
import { chroma, RED, SCENE, sceneJpeg } from '../support/pictures.js';
import { expect, test } from './fixtures.js';

const settingsOf = async (page) => (await readRecords(page)).settings;

test('the whole tutorial is really painted, and makes no draft', async ({ app, page }) => {
    const colorAt = async (point) => (await app.screen()).at(point);
    async function followMarks(title) {
        await expect(page.getByRole('heading', { name: title })).toBeVisible();
        await expect(app.button('Skip')).toBeVisible();
        await app.screen();
        const marks = await page.getByTestId('touch-mark').all();
        const path = await Promise.all(
            marks.map(async (mark) => centreOf(await mark.boundingBox())),
        );
        await app.fingers.drag(path);
        await app.tap('Next');
        return path[0];
    }

    await app.tap('Tutorial');
    const [red, , blue] = await colorAt(await followMarks('Touch the subject'));
    expect(red - blue).toBeGreaterThan(80);
    await followMarks('Drag without lifting');

    await expect(page.getByText('lift your finger and touch it to fill it')).toBeVisible();
    const petal = await followMarks('Lift, then touch a new color');
    const violet = await colorAt(petal);
    expect(violet[2] - violet[1]).toBeGreaterThan(20);

    await app.chooseMode('Erase');
    await followMarks('Erase');
    expect(chroma(await colorAt(petal))).toBe(0);
    await app.tap('Undo');
    expect(await colorAt(petal)).toEqual(violet);

    await app.tap('Next');
    await expect(page.getByText('No drafts yet')).toBeVisible();
    await expect.poll(() => settingsOf(page)).toMatchObject({ tutorialDone: true });
    expect(await app.storedNames()).toEqual([]);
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
