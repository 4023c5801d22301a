// A mask that fails to load is quietly replayed, so no test through the screens would notice.
import seedrandom from 'seedrandom';
import sharp from 'sharp';
import { boundsOf } from '../../src/painting/geometry';
import { blankMask, maskBytes, withTiles } from '../../src/painting/mask';
import { createFileJobs } from '../../src/painting/encoding/fileJobs';
import { createCodecs } from '../../src/painting/encoding/codecs.web';
import { digest, maskLevels } from '../support/pictures';

const { encodePng, decodeTiles } = createFileJobs(createCodecs());

function levelsIn(png, size) {
    const blank = blankMask(size);
    const changes = decodeTiles(new Uint8Array(png), size, [...blank.tiles.keys()]);
    return changes && maskBytes(withTiles(blank, changes), boundsOf(size));
}

describe.each([
    { width: 1, height: 1 },
    { width: 256, height: 256 },
    { width: 515, height: 300 },
])('a mask of $width × $height', (size) => {
    const random = seedrandom('levels');
    const levels = Uint8Array.from({ length: size.width * size.height }, () => random() * 256);

    test('is written as a grey PNG that libvips reads back', async () => {
        const png = await encodePng(levels, size);
        expect(await sharp(png).metadata()).toMatchObject({ ...size, channels: 1, depth: 'uchar' });
        expect(digest(await maskLevels(png))).toBe(digest(levels));
    });

    test('is read from another encoder’s PNG, unless that is cut off or of another size', async () => {
        const png = await sharp(levels, { raw: { ...size, channels: 1 } })
            .toColourspace('b-w')
            .png({ adaptiveFiltering: true })
            .toBuffer();
        expect(digest(levelsIn(png, size))).toBe(digest(levels));
        expect(levelsIn(png.subarray(0, png.length / 2), size)).toBeNull();
        expect(levelsIn(png, { ...size, width: size.width + 1 })).toBeNull();
    });
});
