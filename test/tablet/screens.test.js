import fs from 'node:fs';
import { CARD, fixture } from '../support/photoKinds';
import { chroma, decode, difference, flat, greyOf, RED } from '../support/pictures';
import { tablet } from './doubles/tablet';
import launchScreens from './support/launchScreens';
import { close, launchWithRedPhoto, LEFT, pickAndPaint, RIGHT } from './support/redPhoto';

const cacheFiles = () =>
    fs.readdirSync(tablet.caches(), { recursive: true }).filter((name) => name.includes('.'));

let app;

beforeEach(async () => {
    app = await launchWithRedPhoto();
});
afterEach(() => app.kill());

test('pick, paint, reopen after a kill, undo, redo and Save', async () => {
    await pickAndPaint(app);
    expect(await app.colorsAt(LEFT, RIGHT)).toEqual([close(RED), close(greyOf(RED))]);

    app.kill();
    app = await launchScreens();
    await app.press(/^Draft: IMG_1/);
    await app.layOutCanvas();
    await app.press('Undo');
    expect(await app.colorsAt(LEFT)).toEqual([close(greyOf(RED))]);
    await app.press('Redo');

    await app.press('Save');
    await app.press('Save to Photos');
    await app.sees('Saved to Photos');
    const saved = await decode(tablet.library[0]);
    expect([LEFT, RIGHT].map(saved.at)).toEqual([close(RED), close(greyOf(RED))]);
    expect(cacheFiles()).toEqual([]);
});

test('Back captures a thumbnail of the whole photo, and swipe-back is off', async () => {
    await pickAndPaint(app);
    const { descriptors } = app.screen.UNSAFE_root.find(
        ({ props }) => props.descriptors && props.state,
    ).props;
    expect(
        Object.values(descriptors).map(({ route, options }) => [
            route.name,
            options.gestureEnabled,
        ]),
    ).toContainEqual(['Editor', false]);

    await app.press('Back');
    await app.sees('IMG_1');
    const key = [...tablet.values.keys()].find((each) => each.startsWith('draft:'));
    await app.waitFor(async () => {
        const { thumbnailPath } = JSON.parse(tablet.values.get(key));
        const thumbnail = await decode(tablet.documents(thumbnailPath));
        expect(thumbnail.at({ x: 110, y: 190 })).toEqual(close(RED));
        expect(chroma(thumbnail.at({ x: 500, y: 190 }))).toBeLessThan(3);
    });
});

test('Save goes on in the background, but on iOS its GPU work waits for the return', async () => {
    await pickAndPaint(app);
    await app.setAppState('background');
    await app.press('Save');
    await app.press('Save to Photos');
    if (require('react-native').Platform.OS === 'ios') {
        await app.wait(1000);
        expect(tablet.library).toEqual([]);
        await app.setAppState('active');
    }
    await app.sees('Saved to Photos');
});

test('a Save that fails says why and leaves no temporary file', async () => {
    await pickAndPaint(app);
    tablet.fillDisk();
    await app.press('Save');
    await app.press('Save to Photos');
    await app.sees(/not enough space|storage is full/);
    expect([tablet.library, cacheFiles()]).toEqual([[], []]);
});

test('under 100 MB free, no draft is made', async () => {
    tablet.freeBytes = 99_000_000;
    await app.press('New from Library');
    await app.sees('Not enough storage');
    expect([fs.readdirSync(tablet.documents()), cacheFiles()]).toEqual([[], []]);
});

test('an AVIF picked just before the app was destroyed opens through the system decoder', async () => {
    app.kill();
    tablet.parkedPhoto = {
        bytes: await flat(160, 100).avif({ lossless: true }).toBuffer(),
        fileName: null,
    };
    app = await launchScreens();
    await app.press('Not now');
    await app.layOutCanvas();
    await app.touch(LEFT);
    expect(await app.colorsAt(LEFT)).toEqual([close(RED)]);
    expect(cacheFiles()).toEqual([]);
});

test('a Display P3 HEIC opens through the system decoder, and shows its own colors', async () => {
    tablet.chosenPhoto = { bytes: fixture('heic-nclx-before-p3-icc.heic'), fileName: 'IMG_2.HEIC' };
    await app.press('New from Library');
    await app.press('Not now');
    await app.layOutCanvas();
    const quarters = [25, 75].flatMap((y) => [40, 120].map((x) => ({ x, y })));
    for (const point of quarters) await app.touch(point);
    expect(difference((await app.colorsAt(...quarters)).flat(), CARD.flat()).max).toBeLessThan(7);
});
