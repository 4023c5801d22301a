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
    // The picture is begun as the sheet opens, so its steps are held back until after the taps.
    for (const worker of page.workers()) {
        await worker.evaluate(() => {
            const { postMessage } = self;
            const released = new Promise((resolve) => (self.release = resolve));
            self.postMessage = (...args) =>
                released.then(() => setTimeout(postMessage, 60, ...args));
        });
    }
    await app.tap('Save');
    const button = centreOf(await app.button('Save to Photos').boundingBox());
    await app.fingers.drag([button]);
    await app.fingers.drag([button]);
    for (const worker of page.workers()) await worker.evaluate(() => self.release());
    await expect(page.getByRole('alert')).toBeVisible();
    await expect(page.getByRole('alert')).toBeHidden();

    expect(downloads).toBe(1);
    const values = await progress.jsonValue();
    expect(values.some((value) => value > 0 && value < 100)).toBe(true);
    expect(values).toEqual(values.toSorted((a, b) => a - b));
});

test.describe('Share', () => {
    test.beforeEach(async ({ app, page }) => {
        // On a slow machine the real one would run out.
        await page.evaluate(() => {
            Object.defineProperty(navigator, 'userActivation', { value: { isActive: true } });
        });
        await app.importPhoto(await sceneJpeg());
        await app.paint(SCENE.car);
        await app.tap('Share');
    });

    test('hands over the picture that Save makes', async ({ app, page }) => {
        const shared = await page.evaluateHandle(() => {
            const files = [];
            navigator.canShare = () => true;
            navigator.share = async (data) => files.push([...(await data.files[0].bytes())]);
            return files;
        });
        await app.tap('Share…');
        await expect(page.getByRole('alert')).toHaveText('Picture shared');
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
        await expect(page.getByRole('alert')).toContainText('can’t share');
    });

    for (const [name, words] of [
        ['AbortError', 'Sharing cancelled'],
        ['DataError', 'The picture could not be shared'],
    ]) {
        test(`that ends in ${name} says so, and downloads nothing`, async ({ app, page }) => {
            const downloads = [];
            page.on('download', (download) => downloads.push(download));
            await page.evaluate((errorName) => {
                navigator.canShare = () => true;
                navigator.share = () => Promise.reject(new DOMException('No.', errorName));
            }, name);
            await app.tap('Share…');
            await expect(page.getByText(words)).toBeVisible();
            expect(downloads).toEqual([]);
        });
    }

    test('asks for another tap if the first is too old for the browser', async ({ app, page }) => {
        await page.evaluate(() => {
            navigator.canShare = () => true;
            navigator.share = async () => {};
            navigator.userActivation.isActive = false;
        });
        await app.tap('Share…');
        await app.dialog('Your picture is ready').waitFor();
        await page.evaluate(() => (navigator.userActivation.isActive = true));
        await app.tap('Share…');
        await expect(page.getByRole('alert')).toHaveText('Picture shared');
    });
});
