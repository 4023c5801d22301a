// A plain red photo as large as the canvas, which tests paint at its left.
import { flat, jpeg } from '../../support/pictures';
import { tablet } from '../doubles/tablet';
import launchScreens from './launchScreens';

export const LEFT = { x: 30, y: 50 };
export const RIGHT = { x: 130, y: 50 };
export const close = (color) => color.map((level) => expect.closeTo(level, -0.7));

export async function launchWithRedPhoto() {
    tablet.chosenPhoto = { bytes: await jpeg(flat(160, 100)), fileName: 'IMG_1.JPG' };
    return launchScreens();
}

export async function pickAndPaint(app) {
    await app.press('New from Library');
    await app.press('Not now');
    await app.layOutCanvas();
    await app.touch(LEFT);
}
