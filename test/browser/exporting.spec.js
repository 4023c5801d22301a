import sharp from 'sharp';
import { centreOf } from '../support/Fingers.js';
import { digest, flat, jpeg, SCENE, sceneJpeg } from '../support/pictures.js';
import { expect, test } from './fixtures.js';

test('a saved picture carries no location or camera data', async ({ app }) => {
    const tags = {
        IFD0: { Make: 'Camera' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    };
    const file = await jpeg(flat(400, 300).withExif(tags));
    expect((await sharp(file).metadata()).exif).toBeDefined();
    await app.importPhoto(file);
    const { exif, xmp } = await sharp(await app.save()).metadata();
    expect([exif, xmp]).toEqual([undefined, undefined]);
});

test('progress rises step by step, and a double tap saves once', async ({ app, page }) => {
    await app.importPhoto(await jpeg(flat(4000, 3000)));
    let downloads = 0;
    page.on('download', () => downloads++);
    const progress = await page.evaluateHandle(() => {
        const values = [];
        const observer = new MutationObserver(([{ target }]) =>
            values.push(Number(target.ariaValueNow)),
        );
        observer.observe(document.body, { subtree: true, attributeFilter: ['aria-valuenow'] });
        return values;
    });
    await app.tap('Save');
    const button = centreOf(await app.button('Save to Photos').boundingBox());
    await app.fingers.drag([button]);
    await app.fingers.drag([button]);
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();

    expect(downloads).toBe(1);
    const values = await progress.jsonValue();
    expect(values.some((value) => value > 0 && value < 100)).toBe(true);
    expect(values).toEqual(values.toSorted((a, b) => a - b));
});

test.describe('Share', () => {
    test.beforeEach(async ({ app }) => {
        await app.importPhoto(await sceneJpeg());
        await app.paint(SCENE.car);
        await app.tap('Share');
    });

    test('hands over the picture that Save makes, and claims no more than that', async ({
        app,
        page,
    }) => {
        const shared = await page.evaluateHandle(() => {
            const files = [];
            navigator.canShare = () => true;
            navigator.share = async (data) => files.push([...(await data.files[0].bytes())]);
            return files;
        });
        await app.tap('Share…');
        await expect(page.getByRole('alert')).toHaveText('Share sheet closed');
        expect(digest(Buffer.from((await shared.jsonValue())[0]))).toBe(digest(await app.save()));
    });

    test('downloads the picture where the browser cannot share files', async ({ app, page }) => {
        await page.evaluate(() => (navigator.canShare = () => false));
        const download = page.waitForEvent('download');
        await app.tap('Share…');
        expect(await sharp(await (await download).path()).metadata()).toMatchObject({
            width: 1200,
            height: 800,
        });
    });
});
