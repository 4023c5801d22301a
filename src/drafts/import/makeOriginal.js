import scratchFiles from '../../device/scratchFiles';
import systemDecoder from '../../device/systemDecoder';
import { forSkia } from '../../painting/gpu/mainGraphics';
import { onPhotoThread } from '../../painting/threads/threads';
import Problem from '../../utilities/Problem';
import { MAX_PHOTO_PIXELS, MAX_PHOTO_SIDE } from '../../utilities/photoLimits';
import { damagedPhoto, sideTooLong, tooManyPixels, unsupportedFormat } from '../problems';
import { areScansSound } from './checkScans';
import { readPhotoFile } from './readPhotoFile';

// Nearly every file states its size within this, so a huge one is refused without being loaded.
const HEADER_BYTES = 1_000_000;

function withinLimits(photo) {
    const { width = 0, height = 0 } = photo.size ?? {};
    if (width * height > MAX_PHOTO_PIXELS) throw tooManyPixels(photo.size);
    if (Math.max(width, height) > MAX_PHOTO_SIDE) throw sideTooLong();
    return photo;
}

// Has the system make a JPEG or a PNG of what Skia cannot read.
async function transcode(source, photo) {
    const { bytes, mayLoseColor } = await systemDecoder.transcode(source, photo);
    // A raw file's header may describe only its preview, so the limits apply again.
    const made = withinLimits(readPhotoFile(bytes, mayLoseColor ? photo.profile : null));
    // An encoder that got to the end marker wrote every row, so no copy is needed to check that.
    return made.hasEndMarker ? { ...made, makeBareFile: null } : made;
}

async function convert({ file, makeBareFile, orientation = 1, isRgbJpeg }) {
    const [isWhole, jpeg] = await Promise.all([
        !makeBareFile || onPhotoThread('decodesWhole', forSkia(makeBareFile())),
        isRgbJpeg && systemDecoder.convertJpeg
            ? systemDecoder.convertJpeg(file)
            : onPhotoThread('convert', forSkia(file), orientation),
    ]);
    return isWhole ? jpeg : null;
}

// Painting reads the stored JPEG, or a file with the very same pixels.
async function open(id, jpeg, sameFile = jpeg) {
    const size = jpeg && (await onPhotoThread('openPhoto', id, forSkia(sameFile)));
    return size && { jpeg, ...size };
}

// This, like each of its steps, gives null or rejects unless the whole picture comes out.
async function decode(id, source, picked) {
    if (!picked.size || picked.isBroken || !(await areScansSound(picked.scans))) return null;
    const photo = picked.file ? picked : await transcode(source, picked);
    return photo.isUprightSrgbJpeg
        ? open(id, photo.file, photo.makeBareFile?.())
        : open(id, await convert(photo));
}

// Makes { jpeg, width, height } of a scratch file: whole, upright, sRGB and of full size.
export async function makeOriginal(id, uri) {
    withinLimits(readPhotoFile(await scratchFiles.readStart(uri, HEADER_BYTES)));
    const bytes = await scratchFiles.read(uri);
    const picked = withinLimits(readPhotoFile(bytes));
    const original = await decode(id, { uri, bytes }, picked).catch((error) => {
        if (error instanceof Problem) throw error;
    });
    if (original) return original;
    const isDamaged = picked.format || picked.isBroken || bytes.length === 0;
    throw isDamaged ? damagedPhoto() : unsupportedFormat();
}
