// Android's Back closes the uppermost thing as its Cancel would, and does nothing else.
import { RED } from '../support/pictures';
import { tablet } from './doubles/tablet';
import launchScreens from './support/launchScreens';
import { close, launchWithRedPhoto, LEFT, pickAndPaint, RIGHT } from './support/redPhoto';

let app;

beforeEach(async () => {
    app = await launchWithRedPhoto();
});
afterEach(() => app.kill());

const isInEditor = () =>
    app.screen.queryByLabelText('Photo canvas', { includeHiddenElements: true }) !== null;

async function backOutOf(text) {
    await app.sees(text);
    const wasInEditor = isInEditor();
    expect(await app.pressBackButton()).toBe(true);
    await app.waitFor(() => expect(app.screen.queryAllByText(text).length).toBe(0));
    // Long enough for the Editor to leave, had it been asked to.
    await app.wait(200);
    expect(isInEditor()).toBe(wasInEditor);
}

test('the tutorial offer, the Brush panel, the Save sheet, the Editor and then the app', async () => {
    await app.press('New from Library');
    await backOutOf('New to Smart Mode?');
    await app.layOutCanvas();
    await app.press('Brush');
    expect(app.screen.getByLabelText('Softness')).toBeTruthy();
    await app.pressBackButton();
    expect(app.screen.queryByLabelText('Softness')).toBeNull();
    await app.press('Save');
    await backOutOf('Save to Photos');

    expect(await app.pressBackButton()).toBe(true);
    await app.sees('IMG_1');
    expect(await app.pressBackButton()).toBe(false);
});

test('a notice that offers Settings closes without opening them', async () => {
    tablet.photoAccess = 'none';
    await app.press('New from Library');
    await backOutOf('Open Settings');
    expect(app.openSettings).not.toHaveBeenCalled();
});

test('a Save that is under way is not given up', async () => {
    await pickAndPaint(app);
    await app.press('Save');
    const { Asset } = require('expo-media-library');
    const { create } = Asset;
    let release;
    const released = new Promise((resolve) => (release = resolve));
    Asset.create = (uri) => released.then(() => create(uri));
    await app.press('Save to Photos');
    expect(await app.pressBackButton()).toBe(true);
    expect(app.screen.getByRole('progressbar')).toBeTruthy();
    release();
    await app.sees('Saved to Photos');
    expect(isInEditor()).toBe(true);
});

test('the wait for a photo in the cloud is cancelled', async () => {
    tablet.chosenPhoto = new Promise(() => {});
    await app.press('New from Library');
    await backOutOf('Waiting for your photo…');
});

test('an import that is under way is not given up, and the app is not left', async () => {
    const files = require('../../src/device/files').default;
    let release;
    const released = new Promise((resolve) => (release = resolve));
    jest.spyOn(files, 'freeBytes').mockReturnValue(released);
    await app.press('New from Library');
    await app.sees('Importing photo…');
    expect(await app.pressBackButton()).toBe(true);
    expect(app.screen.getByText('Importing photo…')).toBeTruthy();
    release(Infinity);
    await app.sees('New to Smart Mode?');
    expect(isInEditor()).toBe(true);
});

test('the notice that the picture could not be drawn leaves, with every stroke kept', async () => {
    await pickAndPaint(app);
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    tablet.failsToDraw = () => true;
    await app.finger('down', RIGHT);
    await app.finger('up', RIGHT);
    await app.sees('The picture could not be drawn');
    expect(await app.pressBackButton()).toBe(true);
    await app.waitFor(() => expect(isInEditor()).toBe(false));

    tablet.failsToDraw = () => false;
    await app.press(/^Draft: IMG_1/);
    await app.layOutCanvas();
    expect(await app.colorsAt(LEFT, RIGHT)).toEqual([close(RED), close(RED)]);
});

test('the warning about unsaved strokes keeps them', async () => {
    await pickAndPaint(app);
    await app.press('Undo');
    tablet.fillDisk();
    await app.touch(LEFT);
    await app.pressBackButton();
    await backOutOf('Leave without saving?');
    expect(await app.colorsAt(LEFT)).toEqual([close(RED)]);
});

test('the notice of a repair leaves the draft open', async () => {
    await pickAndPaint(app);
    await app.press('Back');
    await app.sees('IMG_1');
    app.kill();
    tablet.values.delete([...tablet.values.keys()].find((key) => key.startsWith('draft:')));
    app = await launchScreens();
    await app.press(/^Draft/);
    await backOutOf('This draft was repaired');
});

test('a draft’s menu and its question both keep the draft', async () => {
    await pickAndPaint(app);
    await app.press('Back');
    await app.longPress(/^Draft/);
    await app.wait(600);
    await backOutOf('Delete');

    await app.longPress(/^Draft/);
    await app.wait(600);
    await app.press('Delete');
    await backOutOf(/gone for good/);
    await app.press(/^Draft: IMG_1/);
    await app.layOutCanvas();
    expect(await app.colorsAt(LEFT)).toEqual([close(RED)]);
});
