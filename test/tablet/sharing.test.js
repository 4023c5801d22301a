import { decode, digest, RED } from '../support/pictures';
import { tablet } from './doubles/tablet';
import { close, launchWithRedPhoto, LEFT, pickAndPaint, RIGHT } from './support/redPhoto';

// The system does not say whether the picture was sent.
const CLOSED = 'Share sheet closed';

let app;

beforeEach(async () => {
    app = await launchWithRedPhoto();
    await pickAndPaint(app);
});
afterEach(() => app.kill());

async function share() {
    await app.press('Share');
    await app.press('Share…');
}

test('the sheet points at Share, and its file is what Save makes and outlasts it', async () => {
    await app.press('Save');
    await app.press('Save to Photos');
    await app.sees('Saved to Photos');
    await share();
    await app.sees(CLOSED);
    expect(tablet.shared).toMatchObject([
        { mimeType: 'image/jpeg', anchor: { x: 700, y: 30, width: 60, height: 56 } },
    ]);
    expect(digest(tablet.shared[0].read())).toBe(digest(tablet.library[0]));
});

test('a share through another app is reported on return, and painting goes on', async () => {
    const opened = new Promise((resolve) => {
        tablet.answerShareSheet = () => new Promise((closeSheet) => resolve(closeSheet));
    });
    await share();
    await app.waitFor(() => expect(tablet.shared).toHaveLength(1));
    await app.setAppState('background');
    expect(app.screen.queryByText(CLOSED)).toBeNull();
    expect((await decode(tablet.shared[0].read())).at(LEFT)).toEqual(close(RED));

    await app.setAppState('active');
    (await opened)();
    await app.sees(CLOSED);
    await app.touch(RIGHT);
    expect(await app.colorsAt(LEFT, RIGHT)).toEqual([close(RED), close(RED)]);
});

test('a sheet that fails is explained, and the next one opens', async () => {
    tablet.answerShareSheet = jest
        .fn()
        .mockRejectedValueOnce(new Error('Failed to share the file'));
    await share();
    await app.sees('The picture could not be shared');
    await app.press('OK');
    await share();
    await app.sees(CLOSED);
});
