import { hasText, numberAt, textAt, textBytes } from '../../../utilities/bytes';
import { readExif } from './exif';

const FIRST_CHUNK_AT = 12;

// Skia turns a WebP by its Exif in only one of the two ways that this is written. So the chunk
// is hidden from it, and the turn is left to us.
export function takeOrientation(bytes) {
    for (let at = FIRST_CHUNK_AT; /^[\w ]{4}$/.test(textAt(bytes, at));) {
        const length = numberAt(bytes.slice(at + 4, at + 8).reverse(), 0, 4);
        const end = at + 8 + length;
        if (hasText(bytes, 'EXIF', at)) {
            const file = bytes.slice();
            file.set(textBytes('JUNK'), at);
            return { file, orientation: readExif(bytes.subarray(at + 8, end)).orientation };
        }
        at = end + (length % 2);
    }
    return { file: bytes };
}
