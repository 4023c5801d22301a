// On a tablet each Skia object is a native one to collect, and each read-back stalls the frame.
import mapValues from 'lodash/mapValues';
import meanBy from 'lodash/meanBy';
import { line } from '../support/Fingers';
import { flat, jpeg } from '../support/pictures';
import { tablet } from './doubles/tablet';
import launchScreens from './support/launchScreens';

// A 13-inch iPad shows a 4:3 photo at 2440×1830 pixels.
const CANVAS = { width: 1366, height: 915 };
const STROKE = line({ x: 300, y: 200 }, { x: 940, y: 680 }, 40);

let app;
afterEach(() => app.kill());

async function countsOf(work) {
    const before = { ...tablet.skiaCounts };
    await work();
    return mapValues(before, (count, name) => tablet.skiaCounts[name] - count);
}

// The budgets are under half of release 1.0.0's means, 48 and 114.
test.each([
    { size: 80, objects: 23 },
    { size: 200, objects: 56 },
])(
    'a frame at size $size makes $objects Skia objects at most, and one read-back',
    async (budget) => {
        tablet.chosenPhoto = { bytes: await jpeg(flat(2440, 1830)), fileName: 'IMG_1.JPG' };
        app = await launchScreens();
        expect(require('react-native').PixelRatio.get()).toBe(2);
        await app.press('New from Library');
        await app.press('Not now');
        await app.layOutCanvas(CANVAS);
        await app.press('Brush');
        app.slide('Size', budget.size);
        await app.pressBackButton();

        const [landing, ...moves] = STROKE;
        await app.finger('down', landing);
        const frames = [];
        for (const point of moves) frames.push(await countsOf(() => app.finger('move', point)));

        expect(meanBy(frames, 'objects')).toBeLessThanOrEqual(budget.objects);
        expect(Math.max(...frames.map(({ readBacks }) => readBacks))).toBe(1);
    },
);
