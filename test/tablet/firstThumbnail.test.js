// An import stores a thumbnail by itself, so a draft has one though it is never opened.
import sharp from 'sharp';
import { decode, drawn, flat, greyOf, jpeg, RED } from '../support/pictures';
import { tablet } from './doubles/tablet';
import { startApp } from './support/headlessApp';
import { close } from './support/redPhoto';

const YELLOW = [240, 220, 40];
const quarters = (width, height) =>
    jpeg(drawn(width, height, (x, y) => (x < width / 2 === y < height / 2 ? RED : YELLOW)));

test.each([
    [1500, 1100, [600, 440]],
    [40, 60, [400, 600]],
    [12_000, 160, [600, 8]],
])('a photo of %i × %i gets a grey one of all of it', async (width, height, expectedSize) => {
    await startApp().importPhoto(await quarters(width, height));
    const [{ record, isThumbnailStale }] = await startApp().list();
    expect(isThumbnailStale).toBe(false);

    const thumbnail = await decode(tablet.documents(record.thumbnailPath));
    expect([thumbnail.width, thumbnail.height]).toEqual(expectedSize);
    const corners = [0, thumbnail.height - 1].flatMap((y) =>
        [0, thumbnail.width - 1].map((x) => thumbnail.at({ x, y })),
    );
    expect(corners).toEqual([RED, YELLOW, YELLOW, RED].map(greyOf).map(close));
});

test('wherever an import is killed, no draft is left without one', async () => {
    const photo = await jpeg(flat(60, 4));
    const found = [];
    for (let doomed = 0, isKilled = true; isKilled; doomed++) {
        tablet.wipe();
        const app = startApp();
        isKilled = await new Promise((resolve) => {
            let writes = 0;
            tablet.fateOfWrite = () =>
                writes++ < doomed ? 'done' : (resolve(true), 'killedDuring');
            app.importPhoto(photo).then(() => resolve(false), resolve);
        });
        tablet.makeRoom();
        for (const { record } of await startApp().list())
            found.push((await sharp(tablet.documents(record.thumbnailPath)).metadata()).width);
    }
    expect(found.length).toBeGreaterThan(1);
    expect(new Set(found)).toEqual(new Set([600]));
});

test('it is made in the background too, and without the GPU', async () => {
    tablet.failsToDraw = () => true;
    const app = startApp();
    app.setAppState('background');
    const id = await app.importPhoto(await jpeg(flat(60, 40)));
    expect(await app.list()).toMatchObject([{ id, isThumbnailStale: false }]);
});
