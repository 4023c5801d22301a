import { readdirSync } from 'node:fs';
import * as fc from 'fast-check';
import { readPhotoFile } from '../../src/drafts/import/readPhotoFile';
import { fixture } from '../support/photoKinds';

const HEADER_BYTES = 1200;

test.each(readdirSync('test/fixtures/photos'))(
    'no damage to %s makes its reading throw',
    (name) => {
        const whole = new Uint8Array(fixture(name));
        expect(readPhotoFile(whole).format).toBe(name.match(/jpeg|png|webp|gif|heic|avif/)[0]);

        const changes = fc.array(fc.tuple(fc.nat(HEADER_BYTES), fc.nat(255)), { maxLength: 20 });
        const reads = fc.property(changes, fc.nat(whole.length * 2), (edits, length) => {
            const bytes = whole.slice(0, length);
            edits.forEach(([at, value]) => (bytes[at] = value));
            expect(() => readPhotoFile(bytes)).not.toThrow();
        });
        fc.assert(reads, { seed: 1, numRuns: 100 });
    },
);
