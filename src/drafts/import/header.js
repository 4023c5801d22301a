import { load as loadTags } from 'exifreader';
import { imageSize } from 'image-size';

const SKIA_TYPES = ['jpg', 'png', 'webp', 'gif', 'bmp'];
const HEIC_TYPES = ['heic', 'heix', 'hevc', 'hevx', 'heif', 'mif1', 'msf1'];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const JPEG_END = [0xff, 0xd9];

// Null where the library does not know the format, or was given too little of the file.
export function readSize(bytes) {
    try {
        return imageSize(bytes);
    } catch {
        return null;
    }
}

function readTags(bytes) {
    try {
        return loadTags(bytes, {
            expanded: true,
            includeOffsets: true,
            excludeTags: { xmp: true },
        });
    } catch {
        return {};
    }
}

// Searched from the back, where a whole file has it.
function contains(bytes, marker) {
    let at = bytes.lastIndexOf(marker[0]);
    const isMatch = () => marker.every((byte, i) => bytes[at + i] === byte);
    while (at > 0 && !isMatch()) at = bytes.lastIndexOf(marker[0], at - 1);
    return at >= 0 && isMatch();
}

// Skia decodes a cut-off file without complaint, so its end marker is looked for.
export function isWholePng(bytes) {
    return bytes !== null && contains(bytes, PNG_END);
}

function isWholeJpeg(bytes, tags) {
    // The metadata holds thumbnails, which have end markers of their own.
    const blocks = (tags.metadataRange?.blocks ?? []).filter(({ type }) => type !== 'mpfImage');
    return contains(bytes.subarray(Math.max(0, ...blocks.map(({ end }) => end))), JPEG_END);
}

// What a file says of itself, without decoding it.
export function readHeader(bytes) {
    const size = readSize(bytes);
    const type = size?.type;
    const tags = readTags(bytes);
    const profile = tags.icc ? (tags.icc['ICC Description']?.description ?? 'unnamed') : 'sRGB';
    return {
        size,
        profile,
        isHeic: HEIC_TYPES.includes(type),
        suitsSkia: SKIA_TYPES.includes(type),
        isCutOff:
            (type === 'jpg' && !isWholeJpeg(bytes, tags)) || (type === 'png' && !isWholePng(bytes)),
        isUprightSrgbJpeg:
            type === 'jpg' &&
            (tags.exif?.Orientation?.value ?? 1) === 1 &&
            [1, 3].includes(tags.file?.['Color Components']?.value) &&
            // Some phones name Display P3 "sRGB EOTF with DCI-P3 Color Gamut".
            /^sRGB( IEC ?61966-2[.-]1| built-in)?$/i.test(profile),
    };
}
