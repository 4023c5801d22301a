import { chroma, decode, flat, jpeg } from '../support/pictures';
import { tablet } from './doubles/tablet';
import { flipBit } from './support/damage';
import launchScreens from './support/launchScreens';

const SPOT = { x: 40, y: 50 };
const record = () => JSON.parse([...tablet.values].find(([key]) => key.startsWith('draft:'))[1]);
let app;

async function waitFor(isReached) {
    for (let tries = 0; tries < 1000 && !isReached(); tries++) await app.wait(20);
    expect(isReached()).toBe(true);
}

async function expectPaintedThumbnail() {
    await waitFor(() => record().thumbnailPosition === 1);
    const thumbnail = await decode(tablet.documents(record().thumbnailPath));
    expect(thumbnail.width / thumbnail.height).toBeCloseTo(1.6, 1);
    expect(chroma(thumbnail.at({ x: 150, y: 187 }))).toBeGreaterThan(150);
}

beforeEach(async () => {
    tablet.chosenPhoto = { bytes: await jpeg(flat(160, 100)), fileName: 'IMG_1.JPG' };
    app = await launchScreens();
    await app.press('New from Library');
    await app.press('Not now');
    await app.layOutCanvas();
    await waitFor(() => record().thumbnailPosition === 0);
    await app.finger('down', SPOT);
});
afterEach(() => {
    app.kill();
    Date.now.mockRestore?.();
});

test('the mask is stored on going to the background, without the usual pause', async () => {
    await app.finger('up', SPOT);
    await waitFor(() => /mask-\d+-1-/.test(record().maskPath));
    // While the clock stands still, the pause never ends.
    jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    await app.press('Undo');
    await app.wait(1000);
    expect(record().maskPath).toMatch(/mask-\d+-1-/);
    await app.setAppState('background');
    await waitFor(() => /mask-\d+-0-/.test(record().maskPath));
});

test('the thumbnail is captured as the app turns inactive, while it can still draw', async () => {
    await app.setAppState('inactive');
    await expectPaintedThumbnail();
});

test('a thumbnail that the background and a kill left stale is repaired by Home', async () => {
    await app.setAppState('background');
    await waitFor(() => record().cursor === 1);
    app.kill();
    expect(record().thumbnailPosition).toBe(0);
    app = await launchScreens();
    await expectPaintedThumbnail();
});

test('a thumbnail with one bit flipped is repaired by Home', async () => {
    await app.setAppState('inactive');
    await expectPaintedThumbnail();
    app.kill();
    const { thumbnailPath } = record();
    flipBit(tablet.documents(thumbnailPath));
    app = await launchScreens();
    await waitFor(() => record().thumbnailPath !== thumbnailPath);
    await expectPaintedThumbnail();
});
