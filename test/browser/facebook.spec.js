import { spawnSync } from 'node:child_process';
import { readRecords } from '../support/browserStorage.js';
import { expect, test } from './fixtures.js';

test.use({ build: 'build/local' });

const album = (page) => page.getByRole('button', { name: 'Album: Balloon festival. 60 photos' });

test('a photo from the last page of an album becomes a draft', async ({ app, page }) => {
    await app.tap('New from Facebook');
    await album(page).tap();
    await app.button('Photo 1').hover();
    await expect(async () => {
        await page.mouse.wheel(0, 2000);
        expect(await app.button('Photo 60').isVisible()).toBe(true);
    }).toPass();
    await app.tap('Photo 60');
    await app.enterEditor();
    expect(app.photo).toMatchObject({ source: 'facebook', sourceRef: 'festival-59', width: 960 });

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
    const isSignedIn = async () => (await readRecords(page)).settings?.facebookSignedIn;
    await app.tap('New from Facebook');
    await expect.poll(isSignedIn).toBe(true);
    await app.tap('Sign out');
    await app.atHome();
    expect(await isSignedIn()).toBe(false);
});

test('the release check refuses this build, which holds dev/', () => {
    const { status, stderr } = spawnSync('node', ['scripts/checkBundles.js', 'build/local']);
    expect(status).toBe(1);
    expect(String(stderr)).toContain('web: holds /dev/testLogin.js');
});
