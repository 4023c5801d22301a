import scratchFiles from '../../device/scratchFiles';
import decodeToPng from '../../device/systemDecoder';
import { onPhotoThread } from '../../painting/threads/threads';
import Problem from '../../utilities/Problem';
import { MAX_PHOTO_PIXELS, MAX_PHOTO_SIDE } from '../../utilities/photoLimits';
import { sideTooLong, tooManyPixels, unreadablePhoto } from '../problems';
import { readHeader, readSize } from './header';

// Nearly every file states its size within this, so a huge one is refused without being loaded.
const HEADER_BYTES = 1_000_000;

function enforceLimits(size) {
    if (!size) return;
    if (size.width * size.height > MAX_PHOTO_PIXELS) throw tooManyPixels(size);
    if (Math.max(size.width, size.height) > MAX_PHOTO_SIDE) throw sideTooLong();
}

async function toOriginal(id, uri) {
    enforceLimits(readSize(await scratchFiles.readStart(uri, HEADER_BYTES)));
    const bytes = await scratchFiles.read(uri);
    const header = readHeader(bytes);
    enforceLimits(header.size);
    if (!header.size || header.isCutOff) return null;

    if (header.isUprightSrgbJpeg) {
        const size = await onPhotoThread('openPhoto', id, bytes);
        return size && { jpeg: bytes, ...size };
    }
    if (header.suitsSkia) return onPhotoThread('convert', bytes, header.isBareAdobeRgb);

    const png = await decodeToPng({ uri, bytes, header });
    // A raw file's header may describe only its preview.
    enforceLimits(readSize(png));
    return onPhotoThread('convert', png);
}

// Makes { jpeg, width, height } of a scratch file: upright, sRGB, full size, encoded at most once.
export async function prepareOriginal(id, uri) {
    const original = await toOriginal(id, uri).catch((error) => {
        throw error instanceof Problem ? error : unreadablePhoto();
    });
    if (!original) throw unreadablePhoto();
    return original;
}
