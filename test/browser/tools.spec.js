import { LANDSCAPE, PORTRAIT } from '../support/chromium.js';
import { centreOf, line } from '../support/Fingers.js';
import { decode, greyOf, mostChroma, RED, SCENE, sceneJpeg } from '../support/pictures.js';
import { expect, test } from './fixtures.js';

const carColor = async (app) => (await app.colorsAt(SCENE.car))[0];
const expectCar = (app, color) =>
    expect(async () => expect(await carColor(app)).toBeColor(color)).toPass();

test.beforeEach(async ({ app }) => app.importPhoto(await sceneJpeg()));

test('the toolbar fits from 320 points up, and a change of mode moves nothing', async ({
    app,
    page,
}) => {
    const controls = page.locator('button:visible, [role=radio], [role=switch]');
    const places = () =>
        Promise.all(
            [app.canvas, app.button('Brush'), page.getByRole('radiogroup')].map((part) =>
                part.boundingBox(),
            ),
        );
    for (const size of [320, 375, 640, 740, 1180].map((width) => ({ width, height: 820 }))) {
        await app.rotate(size);
        await app.chooseMode('Erase');
        await expect(app.switch('All shades')).toBeHidden();
        const withoutSwitch = await places();
        await app.chooseMode('Smart');
        expect(await places()).toEqual(withoutSwitch);

        const whole = await controls.evaluateAll(
            (all) =>
                all.filter((control) => {
                    const { left, right, width, height } = control.getBoundingClientRect();
                    const { scrollWidth, clientWidth } = control.lastChild;
                    const isInSight = left >= 0 && right <= window.innerWidth;
                    return isInSight && Math.min(width, height) >= 48 && scrollWidth <= clientWidth;
                }).length,
        );
        expect(whole, `whole controls at ${size.width}`).toBe(11);
    }
});

test.describe('the Brush Panel', () => {
    test('hangs from its button, clear of the middle of the photo', async ({ app }) => {
        await app.tap('Brush');
        for (const size of [PORTRAIT, LANDSCAPE]) {
            await app.rotate(size);
            const { x, y, width } = await app.dialog('Brush settings').boundingBox();
            const button = centreOf(await app.button('Brush').boundingBox());
            expect(Math.abs(x + width / 2 - button.x)).toBeLessThan(width / 2);
            expect(y - button.y).toBeLessThan(60);
            expect(x + width).toBeLessThan(size.width * 0.4);
        }
    });

    test('closes at a stroke or a tap on a tool, and lets it act', async ({ app }) => {
        await app.tap('Brush');
        await app.paint(SCENE.car, SCENE.road);
        await expect(app.dialog('Brush settings')).toBeHidden();
        await expectCar(app, RED);
        await app.tap('Brush');
        await app.tap('Undo');
        await expect(app.dialog('Brush settings')).toBeHidden();
        await expectCar(app, greyOf(RED));
    });

    test('shows the dot at its true size on a phone', async ({ app, page }) => {
        await app.rotate({ width: 375, height: 667 });
        await app.setBrush({ Size: 200, Softness: 0, Hardness: 100 });
        await app.tap('Brush');
        await expect(async () => {
            const { at, width, height } = await decode(
                await page.getByRole('img', { name: 'Brush preview' }).screenshot(),
            );
            const row = Array.from({ length: width }, (_, x) => at({ x, y: height / 2 })[0]);
            expect(row.filter((level) => level > 100)).toHaveLength(200);
        }).toPass();
    });

    test('keeps a drag past a slider’s end from the browser', async ({ app, page }) => {
        await app.tap('Brush');
        const slider = page.getByRole('slider', { name: 'Size' });
        const start = centreOf(await slider.boundingBox());
        await app.fingers.drag(line(start, { ...start, x: 1100 }, 30));
        await app.paint(SCENE.car);
        await expect
            .poll(() => app.newestRecord())
            .toMatchObject({ strokeCount: 1, brush: { sizePx: 200 } });
    });

    test('turns Auto off when Tolerance is moved, and on again at its switch', async ({
        app,
        page,
    }) => {
        await app.tap('Brush');
        await expect(app.switch('Auto')).toBeChecked();
        const start = centreOf(await page.getByRole('slider', { name: 'Tolerance' }).boundingBox());
        await app.fingers.drag(line(start, { ...start, x: 0 }));
        await expect(app.switch('Auto')).not.toBeChecked();
        await expect
            .poll(() => app.newestRecord())
            .toMatchObject({ brush: { tolerance: 5, autoTolerance: false } });
        await app.switch('Auto').press('Space');
        await expect(app.switch('Auto')).toBeChecked();
    });
});

test('All shades starts off, and new drafts start as it was last set', async ({ app }) => {
    for (const isOn of [false, true]) {
        await expect(app.switch('All shades')).toBeChecked({ checked: isOn });
        await app.switch('All shades').tap();
        await expect.poll(() => app.newestRecord()).toMatchObject({ brush: { allShades: !isOn } });
        await app.back();
        await app.importPhoto(await sceneJpeg());
    }
    await expect(app.switch('All shades')).not.toBeChecked();
});

test.describe('Original', () => {
    test('shows every color at the current zoom while held, and changes nothing', async ({
        app,
    }) => {
        const [car, sky] = await app.toPage([SCENE.car, SCENE.sky]);
        await app.fingers.pinch(car, 4);
        await app.fingers.hold(app.button('Original'), async () => {
            await expectCar(app, RED);
            expect((await app.screen()).at(sky)).toBeColor(RED);
        });
        await expectCar(app, greyOf(RED));
        await expect(app.button('Undo')).toBeDisabled();
        expect(mostChroma(await decode(await app.save()))).toBe(0);
    });

    test('says to hold it when it is tapped', async ({ app, page }) => {
        await app.tap('Original');
        await expect(page.getByRole('alert')).toContainText('Hold Original');
        expect(await carColor(app)).toBeColor(greyOf(RED));
    });

    test('is held by a key', async ({ app, page }) => {
        await app.button('Original').focus();
        for (const key of ['Space', 'Enter']) {
            await page.keyboard.down(key);
            await expectCar(app, RED);
            await page.keyboard.up(key);
            await expectCar(app, greyOf(RED));
        }
    });

    test('stays on after a screen reader’s press, until the next press or stroke', async ({
        app,
    }) => {
        const press = () => app.button('Original').evaluate((button) => button.click());
        for (const end of [press, () => app.paint(SCENE.sky)]) {
            await press();
            await expectCar(app, RED);
            await end();
            await expectCar(app, greyOf(RED));
        }
    });
});
