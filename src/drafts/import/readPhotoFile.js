import { imageSize } from 'image-size';
import attempt from 'lodash/attempt';
import { isPng } from '../../utilities/pngChunks';
import { isHeif, readHeif } from './formats/heif';
import { isJpeg, readJpeg } from './formats/jpeg';
import { readPng } from './formats/png';
import { takeOrientation } from './formats/webp';

function readOther(bytes) {
    const { type: format, width, height } = attempt(imageSize, bytes);
    const size = width > 0 ? { width, height } : null;
    if (format === 'webp') return { format, size, ...takeOrientation(bytes) };
    return ['gif', 'bmp'].includes(format) ? { format, size, file: bytes } : { size };
}

// What a file holds, found without decoding it. Any field may be absent:
//   format       its name, if Lonehue opens it on every platform
//   size         as stored
//   isBroken     its structure already shows that part of the picture is missing
//   file         the bytes to decode, if Skia reads the format
//   orientation  the Exif turn that Skia leaves to us
// A JPEG, a HEIC and an AVIF have more. `profileIfNone` is for a picture that lost its own.
export function readPhotoFile(bytes, profileIfNone) {
    if (isJpeg(bytes)) return readJpeg(bytes, profileIfNone);
    if (isPng(bytes)) return readPng(bytes, profileIfNone);
    return isHeif(bytes) ? readHeif(bytes) : readOther(bytes);
}
