import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { listFiles, readRecords } from './browserStorage.js';
import Fingers, { centreOf, line } from './Fingers.js';
import { decode } from './pictures.js';

// The app in a browser page, worked as a user works it.
export default class Lonehue {
    static async open(page, url) {
        await page.goto(url);
        const app = new Lonehue(page, new Fingers(await page.context().newCDPSession(page)));
        await app.atHome();
        return app;
    }

    constructor(page, fingers) {
        this.page = page;
        this.fingers = fingers;
        this.canvas = page.getByRole('img', { name: 'Photo canvas' });
        this.tiles = page.getByRole('button', { name: /^Draft/ });
    }

    skippedMs = 0;
    button = (name) => this.page.getByRole('button', { name, exact: true });
    switch = (name) => this.page.getByRole('switch', { name });
    dialog = (name) => this.page.getByRole('dialog', { name });
    tap = (name) => this.button(name).tap();
    unshielded = () => this.page.getByTestId('tap-shield').waitFor({ state: 'detached' });
    chooseMode = (name) => this.page.getByRole('radio', { name }).tap();

    // No time passes in the page during `act`, however slow the machine is.
    async atOnce(act) {
        await this.unshielded();
        await this.page.clock.pauseAt(Date.now() + (this.skippedMs += 60_000));
        await act();
        await this.page.clock.resume();
    }

    // The second tap comes as soon as `hasChanged` resolves, a little beside the first.
    async doubleTap(locator, hasChanged) {
        const { x, y } = centreOf(await locator.boundingBox());
        await this.atOnce(async () => {
            await this.page.touchscreen.tap(x, y);
            await hasChanged();
            await this.page.touchscreen.tap(x + 6, y - 5);
        });
        await this.unshielded();
    }

    async atHome() {
        await this.button('New from Library').waitFor();
        await this.page.getByText('Loading drafts…').waitFor({ state: 'hidden' });
    }

    // The photo, file and converting workers each hold a lock once they have loaded.
    async readyToGoOffline() {
        const workersLoaded = async () => (await navigator.locks.query()).held.length;
        await expect.poll(() => this.page.evaluate(workersLoaded)).toBe(3);
    }

    async back() {
        await this.tap('Back');
        await this.atHome();
    }

    settled() {
        return this.page.waitForFunction(() =>
            document.querySelector('[aria-label="Photo canvas"]:not([aria-busy="true"])'),
        );
    }

    // `file` is a path or the file's bytes.
    async pick(file, name = 'photo.jpg') {
        const chooser = this.page.waitForEvent('filechooser');
        await this.tap('New from Library');
        await (
            await chooser
        ).setFiles(typeof file === 'string' ? file : { name, mimeType: '', buffer: file });
    }

    // Declines the tutorial if it is offered.
    async enterEditor() {
        await this.settled();
        if (await this.button('Not now').isVisible()) await this.tap('Not now');
        this.photo = await this.newestRecord();
    }

    async importPhoto(file, name) {
        await this.pick(file, name);
        await this.enterEditor();
    }

    async openDraft(index = 0) {
        await this.tiles.nth(index).tap();
        await this.enterEditor();
    }

    async newestRecord() {
        const records = Object.values(await readRecords(this.page, 'draft:'));
        return records.sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))[0];
    }

    // A draft stores its thumbnail as it closes, which goes on after Home shows.
    async closedRecord() {
        const { id } = await this.newestRecord();
        const locks = () => this.page.evaluate(() => navigator.locks.query().then(JSON.stringify));
        await expect.poll(locks).not.toContain(id);
        return this.newestRecord();
    }

    // Every key and file that belongs to a draft.
    async storedNames() {
        const keys = Object.keys(await readRecords(this.page)).filter((key) => key.includes(':'));
        return [...keys, ...(await listFiles(this.page))];
    }

    async rotate(size) {
        await this.page.setViewportSize(size);
        await this.page.waitForFunction(
            (width) => (document.querySelector('canvas')?.clientWidth ?? width) === width,
            size.width,
        );
    }

    // Swipes up until `target` is near the top of the screen.
    async scrollTo(target) {
        const { width, height } = this.page.viewportSize();
        const swipe = line(
            { x: width / 2, y: height * 0.6 },
            { x: width / 2, y: height * 0.35 },
            3,
        );
        await expect(async () => {
            await this.fingers.trace(swipe);
            // A finger that rests before it lifts leaves no fling.
            await this.page.waitForTimeout(150);
            await this.fingers.lift();
            expect(await target.isVisible()).toBe(true);
            expect((await target.boundingBox()).y).toBeLessThan(height * 0.4);
        }).toPass({ intervals: [0] });
    }

    async askToDelete() {
        await this.fingers.hold(this.tiles.first());
        // The menu ignores taps until it has slid into place.
        await expect(async () => {
            await this.tap('Delete');
            await this.dialog(/^Delete .*\?$/).waitFor({ timeout: 5000 });
        }).toPass();
    }

    // Breaks a built-in that the Brush Panel needs in order to render, and opens the panel.
    async provokeCrash() {
        await this.button('Brush').evaluate(async (button) => {
            const { round } = Math;
            Math.round = null;
            button.click();
            await Promise.resolve();
            Math.round = round;
        });
    }

    setPhotoSourceMode(mode) {
        return this.page.evaluate((value) => (globalThis.photoSourceMode = value), mode);
    }

    // `settings` maps slider names to values.
    async setBrush(settings) {
        await this.tap('Brush');
        for (const [name, value] of Object.entries(settings)) {
            const slider = this.page.getByRole('slider', { name });
            for (let gap; (gap = value - (await slider.getAttribute('aria-valuenow'))) !== 0;) {
                await slider.press(
                    `${Math.abs(gap) >= 10 ? 'Page' : 'Arrow'}${gap > 0 ? 'Up' : 'Down'}`,
                );
            }
        }
        await this.page.keyboard.press('Escape');
    }

    // Where the photo lies on the page at 1×.
    async fittedBox() {
        const box = await this.canvas.boundingBox();
        const scale = Math.min(box.width / this.photo.width, box.height / this.photo.height);
        const [width, height] = [this.photo.width * scale, this.photo.height * scale];
        const { x, y } = centreOf(box);
        return { x: x - width / 2, y: y - height / 2, width, height, scale };
    }

    async toPage(points) {
        const { x, y, scale } = await this.fittedBox();
        return points.map((point) => ({ x: x + point.x * scale, y: y + point.y * scale }));
    }

    // A stroke through image points, at 1×.
    async paint(...points) {
        await this.fingers.drag(await this.toPage(points));
    }

    async revealAll() {
        await this.chooseMode('Color brush');
        await this.setBrush({ Size: 200, Hardness: 100 });
        const { x, y, width, height } = await this.canvas.boundingBox();
        const rows = line({ x: x + 2, y: y + 2 }, { x: x + 2, y: y + height - 2 });
        await this.fingers.drag(rows.flatMap((start) => [start, { ...start, x: x + width - 2 }]));
    }

    async screen() {
        await this.settled();
        return decode(await this.page.screenshot());
    }

    async canvasPicture() {
        await this.settled();
        return decode(await this.page.screenshot({ clip: await this.canvas.boundingBox() }));
    }

    // The colors on screen at image points, at 1×.
    async colorsAt(...points) {
        return (await this.toPage(points)).map((await this.screen()).at);
    }

    // Resolves to the saved file's bytes.
    async save() {
        await this.tap('Save');
        const download = this.page.waitForEvent('download');
        await this.tap('Save to Photos');
        return readFile(await (await download).path());
    }
}
