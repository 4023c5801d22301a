import { decode, RED } from '../support/pictures';
import { tablet } from './doubles/tablet';
import launchScreens from './support/launchScreens';
import { close, launchWithRedPhoto, LEFT, pickAndPaint } from './support/redPhoto';

let app;

beforeEach(async () => {
    app = await launchWithRedPhoto();
});
afterEach(() => app.kill());

async function save() {
    await app.press('Save');
    await app.press('Save to Photos');
}

async function savedColor() {
    await save();
    await app.sees('Saved to Photos');
    expect(tablet.library).toHaveLength(1);
    return (await decode(tablet.library[0])).at(LEFT);
}

async function allowInSettings(access) {
    await app.press('Open Settings');
    expect(app.openSettings).toHaveBeenCalledTimes(1);
    await app.setAppState('background');
    tablet.photoAccess = access;
    if (require('react-native').Platform.OS === 'android') return app.setAppState('active');
    // iOS ends an app whose access to photos has changed.
    app.kill();
    app = await launchScreens();
}

test('limited access is enough to import and to Save', async () => {
    tablet.photoAccess = 'limited';
    await pickAndPaint(app);
    expect(await savedColor()).toEqual(close(RED));
});

test('add-only access is enough to Save', async () => {
    await pickAndPaint(app);
    tablet.photoAccess = 'addOnly';
    expect(await savedColor()).toEqual(close(RED));
});

test.each(['none', 'addOnly'])('with access at %s, import works after Settings', async (access) => {
    tablet.photoAccess = access;
    await app.press('New from Library');
    await app.sees('Lonehue can’t see your photos');
    await allowInSettings('all');
    await pickAndPaint(app);
    expect(await app.colorsAt(LEFT)).toEqual([close(RED)]);
});

test('a denied Save keeps the draft, and works after Settings', async () => {
    await pickAndPaint(app);
    tablet.photoAccess = 'none';
    await save();
    await app.sees('Lonehue can’t add to your photos');
    await allowInSettings('addOnly');
    if (!app.screen.queryByLabelText('Photo canvas')) {
        await app.press(/^Draft: IMG_1/);
        await app.layOutCanvas();
    }
    expect(await savedColor()).toEqual(close(RED));
});
