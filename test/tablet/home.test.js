import fs from 'node:fs';
import { Platform } from 'react-native';
import { flat, jpeg } from '../support/pictures';
import { tablet } from './doubles/tablet';
import launchScreens from './support/launchScreens';

const WAITING = 'Waiting for your photo…';

const photo = async (fileName) => ({ bytes: await jpeg(flat(160, 100)), fileName });

let app;

// Gives the two ways in which the photo's download can end.
async function pickFromCloud() {
    const download = {};
    tablet.chosenPhoto = new Promise((finish, fail) => Object.assign(download, { finish, fail }));
    await app.press('New from Library');
    await app.sees(WAITING);
    return download;
}

beforeEach(async () => {
    app = await launchScreens();
});
afterEach(() => app.kill());

test('Home says that it waits for a photo in the cloud, and then opens it', async () => {
    (await pickFromCloud()).finish(await photo('Slow.jpg'));
    await app.press('Not now');
    await app.layOutCanvas();
    await app.press('Back');
    await app.sees('Slow');
    expect(app.screen.queryByText(WAITING)).toBeNull();
});

test('after Cancel another photo can be picked, and the late one is thrown away', async () => {
    const late = await photo('Late.jpg');
    const first = await pickFromCloud();
    await app.press('Cancel');
    expect(app.screen.queryByText(WAITING)).toBeNull();

    if (Platform.OS === 'android') {
        await app.press('New from Library');
        await app.sees('The last photo is still downloading');
        await app.press('OK');
        first.finish(late);
        await app.wait(100);
    }
    const second = await pickFromCloud();
    first.finish(late);
    await app.wait(100);
    expect(app.screen.getByText(WAITING)).toBeTruthy();
    second.finish(await photo('Wanted.jpg'));
    await app.press('Not now');
    await app.layOutCanvas();
    await app.press('Back');
    await app.sees('Wanted');
    expect(app.screen.queryByText('Late')).toBeNull();
    expect(fs.readdirSync(tablet.caches('ImagePicker'))).toEqual([]);
});

test('a photo that cannot be downloaded is explained', async () => {
    (await pickFromCloud()).fail(new Error('Failed to read picked image'));
    await app.sees(/kept in the cloud, check your connection/);
    expect(app.screen.queryByText(WAITING)).toBeNull();
});

test('the licences are those of the tablet’s bundle', async () => {
    require('@testing-library/react-native').fireEvent.press(app.screen.getByRole('link'));
    await app.press(/DM Sans/);
    await app.sees(/licensed under the SIL Open Font License/);
    expect(app.screen.queryByText(/libheif/)).toBeNull();
});
