import fs from 'node:fs';
import { Platform } from 'react-native';
import {
    CARD,
    card,
    CARDS,
    fixture,
    HIGHLIGHTS,
    highlightSteps,
    ORIENTED_PNGS,
    PQ_HEIC,
    readCard,
    REFUSALS,
} from '../support/photoKinds';
import { difference } from '../support/pictures';
import { tablet } from './doubles/tablet';
import { draftFile, startApp } from './support/headlessApp';

async function importedOriginal(file) {
    const id = await startApp().importPhoto(await file);
    return fs.readFileSync(draftFile(id, 'original'));
}

async function expectCard(file, expected = CARD, levels = 6) {
    const { size, colors } = await readCard(await importedOriginal(file));
    expect(size).toEqual([240, 160]);
    expect(difference(colors.flat(), expected.flat()).max).toBeLessThanOrEqual(levels);
}

const savedFormats = () => require('expo-image-manipulator').savedFormats;
const filesOnDisk = () =>
    fs
        .readdirSync(tablet.container(), { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile());

test.each(Object.entries({ ...CARDS, ...ORIENTED_PNGS }))(
    '%s is stored upright and in sRGB',
    (_, make) => expectCard(make()),
);

test.each(Object.entries(HIGHLIGHTS))('%s keeps its highlights apart', async (_, make) => {
    const steps = await highlightSteps(await importedOriginal(make()));
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(3);
});

test.each(REFUSALS)(
    '$kind is refused and leaves nothing behind',
    async ({ make, headline, advice }) => {
        await expect(importedOriginal(make())).rejects.toMatchObject({
            message: headline,
            advice: expect.stringContaining(advice),
        });
        expect(filesOnDisk()).toEqual([]);
    },
);

test('a HEIC leaves the system decoder as a JPEG, which is then removed', async () => {
    await importedOriginal(fixture('heic-nclx-p3.heic'));
    expect(savedFormats()).toEqual(['jpeg']);
    expect(fs.readdirSync(tablet.caches('ImageManipulator'))).toEqual([]);
});

test.each(['heic-nclx-before-p3-icc.heic', 'avif-brand-mif1.avif'])(
    'the JPEG of %s is copied once, straight into Skia',
    async (name) => {
        const app = startApp();
        const read = jest.spyOn(require('../../src/device/scratchFiles').default, 'read');
        const fromBytes = jest.spyOn(require('@shopify/react-native-skia').Skia.Data, 'fromBytes');
        await app.importPhoto(fixture(name));
        const made = await read.mock.results.at(-1).value;
        const ending = Buffer.from(made.subarray(-200, -2));
        const copies = fromBytes.mock.calls.filter(([bytes]) =>
            Buffer.from(bytes).includes(ending),
        );
        expect(copies.map(([bytes]) => bytes === made)).toEqual([true]);
    },
);

test('a transparent AVIF leaves it as a PNG, and ends up on white', async () => {
    const paler = CARD.map((color) => color.map((level) => (level + 255) / 2));
    await expectCard(card().ensureAlpha(0.5).avif({ lossless: true }).toBuffer(), paler);
    expect(savedFormats()).toEqual(['png']);
});

test('a TIFF opens if the system reads it, and is not called damaged if not', async () => {
    const tiff = await card().tiff({ compression: 'lzw' }).toBuffer();
    await expectCard(tiff);

    const app = startApp();
    const refuse = () => ({
        renderAsync: () => Promise.reject(new Error('Loading bitmap failed')),
        release() {},
    });
    jest.spyOn(require('expo-image-manipulator').ImageManipulator, 'manipulate').mockImplementation(
        refuse,
    );
    await expect(app.importPhoto(tiff)).rejects.toMatchObject({
        advice: expect.stringContaining('format is not supported'),
    });
});

// What iOS makes of an HDR picture is not in any source that a double could follow.
if (Platform.OS === 'android') {
    test('a PQ HEIC, whose code points Android ignores, keeps its colors', () =>
        expectCard(PQ_HEIC.make(), CARD, PQ_HEIC.levels));
}
