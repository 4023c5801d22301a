import { spawnSync } from 'node:child_process';
import { readRecords } from '../support/browserStorage.js';
import { LANDSCAPE, PORTRAIT } from '../support/chromium.js';
import { expect, test } from './fixtures.js';

test.use({ build: 'build/local' });

const album = (page) => page.getByRole('button', { name: 'Album: Balloon festival. 60 photos' });

const isSignedIn = async (page) => (await readRecords(page)).settings?.facebookSignedIn;

async function openAlbum(app) {
    await app.tap('New from Facebook');
    await album(app.page).tap();
    await app.button('Photo 1').waitFor();
}

test('a photo from the last page of an album becomes a draft', async ({ app, page }) => {
    await openAlbum(app);
    await app.button('Photo 1').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        expect(await app.button('Photo 60').isVisible()).toBe(true);
    }).toPass();
    await app.tap('Photo 60');
    await app.enterEditor();
    expect(app.photo).toMatchObject({
        source: 'facebook',
        sourceRef: 'festival-59',
        title: 'Balloon festival',
        width: 960,
    });

    const balloon = { x: 480, y: 250 };
    await app.paint(balloon);
    expect((await app.colorsAt(balloon))[0]).toBeColor([40, 160, 90], 4);
    await app.back();
    await expect(app.tiles).toHaveCount(1);
});

for (const [mode, message] of [
    ['offline', 'can’t be reached'],
    ['refused', 'refused the request'],
]) {
    test(`when ${mode}, a banner offers Retry and nothing is created`, async ({ app, page }) => {
        for (const target of [
            app.button('New from Facebook'),
            album(page),
            app.button('Photo 1'),
        ]) {
            await target.waitFor();
            await app.setPhotoSourceMode(mode);
            await target.tap();
            await expect(page.getByRole('alert')).toContainText(message);
            expect(await app.storedNames()).toEqual([]);
            await app.setPhotoSourceMode(null);
            await app.tap('Retry');
        }
        await expect(app.canvas).toBeVisible();
    });
}

test('Sign out is in the header, and is remembered', async ({ app, page }) => {
    await app.tap('New from Facebook');
    await expect.poll(() => isSignedIn(page)).toBe(true);
    await app.tap('Sign out');
    await app.atHome();
    expect(await isSignedIn(page)).toBe(false);
});

for (const [way, buttons] of [
    ['Sign out', ['Sign out']],
    ['leaving', ['Back', 'Back']],
]) {
    test(`after ${way}, a late answer that the token expired opens no sign-in`, async ({
        app,
        page,
    }) => {
        await app.tap('New from Facebook');
        await album(page).waitFor();
        await app.setPhotoSourceMode('stalled');
        await album(page).tap();
        await page.getByText('Loading…').waitFor();
        for (const name of buttons) await app.tap(name);
        await app.atHome();
        await app.setPhotoSourceMode('expired');
        await page.waitForTimeout(1000);
        expect(await isSignedIn(page)).toBe(way === 'leaving');

        // A sign-in meanwhile would have been the second account's.
        await app.setPhotoSourceMode(null);
        await app.tap('New from Facebook');
        await expect(album(page)).toBeVisible();
    });
}

test('after an expiry and someone else’s sign-in, only their albums show', async ({
    app,
    page,
}) => {
    await openAlbum(app);
    await app.setPhotoSourceMode('expired');
    await app.tap('Photo 1');
    await expect(page.getByRole('button', { name: /^Album/ })).toHaveText([/St. Ives fair/]);
    await expect(page.getByText('Balloon festival')).toHaveCount(0);

    await page.getByText('St. Ives fair').tap();
    await app.tap('Photo 1');
    await app.enterEditor();
    expect(app.photo.title).toBe('St. Ives fair');
});

test('after a cancelled sign-in the button says Sign in', async ({ app, page }) => {
    await app.setPhotoSourceMode('cancelled');
    await app.tap('New from Facebook');
    await app.button('Sign in').waitFor();
    await expect(page.getByRole('button', { name: /Retry|Sign out/ })).toHaveCount(0);
    await app.setPhotoSourceMode(null);
    await app.tap('Sign in');
    await expect(album(page)).toBeVisible();
});

test('a slow download shows its progress, and Cancel ends it', async ({ app, page }) => {
    await openAlbum(app);
    // The download is held, and reports a part. Chromium's own throttling can deliver none in time.
    await page.route(
        '**/red-balloon*',
        (route, request) => request.resourceType() === 'xhr' || route.continue(),
    );
    await page.evaluate(() => {
        const { send } = XMLHttpRequest.prototype;
        XMLHttpRequest.prototype.send = function (body) {
            XMLHttpRequest.prototype.send = send;
            send.call(this, body);
            this.dispatchEvent(
                new ProgressEvent('progress', { lengthComputable: true, loaded: 4, total: 10 }),
            );
        };
    });
    await app.tap('Photo 1');
    await expect(page.getByRole('progressbar', { name: 'Downloading photo…' })).toHaveAttribute(
        'aria-valuenow',
        '40',
    );
    const ended = page.waitForEvent('requestfailed');
    await app.tap('Cancel');
    await ended;
    await expect(page.getByRole('alert')).toHaveCount(0);
    expect(await app.storedNames()).toEqual([]);

    await app.tap('Photo 2');
    await app.enterEditor();
    expect(app.photo.sourceRef).toBe('festival-1');
});

test('a refused link and a failed page share one banner, which blames no connection', async ({
    app,
    page,
}) => {
    await page.setViewportSize({ width: 375, height: 667 });
    await openAlbum(app);
    await page.route('**/red-balloon*', (route) => route.fulfill({ status: 403 }));
    await app.tap('Photo 1');
    await expect(page.getByRole('alert')).toContainText('Facebook did not send this photo');

    await app.setPhotoSourceMode('refused');
    await app.scrollTo(app.button('Photo 19'));
    await expect(app.button('Photo 25')).toHaveCount(0);
    await expect(app.button('Retry')).toHaveCount(1);
    await app.setPhotoSourceMode(null);
    await app.tap('Retry');
    await expect(page.getByLabel('Photo 25')).toBeAttached();
});

test('an album keeps its place through rotation, and a moment offline', async ({
    app,
    page,
    context,
}) => {
    const photo = app.button('Photo 25');
    await openAlbum(app);
    await app.scrollTo(photo);
    for (const size of [PORTRAIT, LANDSCAPE]) {
        const { width } = await photo.boundingBox();
        await app.rotate(size);
        await expect.poll(async () => (await photo.boundingBox())?.width).not.toBe(width);
        await expect(photo).toBeInViewport();
    }

    await context.setOffline(true);
    await expect(page.getByRole('alert')).toContainText('You’re offline');
    await expect(photo).toBeDisabled();
    await context.setOffline(false);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await expect(photo).toBeInViewport();
});

test('the release check refuses this build, which holds dev/', () => {
    const { status, stderr } = spawnSync('node', ['scripts/checkBundles.js', 'build/local']);
    expect(status).toBe(1);
    expect(String(stderr)).toContain('web: holds /dev/testLogin.js');
});
