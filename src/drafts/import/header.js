import { load as loadTags } from 'exifreader';
import { imageSize } from 'image-size';

const SKIA_TYPES = ['jpg', 'png', 'webp', 'gif', 'bmp'];
const HEIC_TYPES = ['heic', 'heix', 'hevc', 'hevx', 'heif', 'mif1', 'msf1'];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const JPEG_END = [0xff, 0xd9];

// c2 and uRGB are compact sRGB profiles. Some phones name P3 "sRGB EOTF with DCI-P3 Color Gamut".
const SRGB_PROFILE = /^(?!.*(P3|gamut|linear|g10)).*sRGB|^c2$|^uRGB$/i;
const TAG_OPTIONS = { expanded: true, includeOffsets: true, excludeTags: { xmp: true } };

// Both libraries throw at a format that they do not know, or too little of a file.
function orNull(read) {
    try {
        return read();
    } catch {
        return null;
    }
}

export const readSize = (bytes) => orNull(() => imageSize(bytes));

// image-size gives up on a JPEG with fill bytes or unusual Exif.
function jpegSize({ file }) {
    if (file?.FileType?.value !== 'jpeg' || !file['Image Width']) return null;
    return { type: 'jpg', width: file['Image Width'].value, height: file['Image Height'].value };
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
    const tags = orNull(() => loadTags(bytes, TAG_OPTIONS)) ?? {};
    const size = readSize(bytes) ?? jpegSize(tags);
    const type = size?.type;
    // Cameras mark Adobe RGB in Exif alone, which decoders do not read.
    const isBareAdobeRgb =
        !tags.icc &&
        tags.exif?.InteroperabilityIndex?.description === 'R03' &&
        tags.exif.ColorSpace?.value !== 1;
    const profile = tags.icc ? (tags.icc['ICC Description']?.description ?? 'unnamed') : 'sRGB';
    return {
        size,
        profile,
        isBareAdobeRgb,
        isHeic: HEIC_TYPES.includes(type),
        suitsSkia: SKIA_TYPES.includes(type),
        isCutOff:
            (type === 'jpg' && !isWholeJpeg(bytes, tags)) || (type === 'png' && !isWholePng(bytes)),
        isUprightSrgbJpeg:
            type === 'jpg' &&
            (tags.exif?.Orientation?.value ?? 1) === 1 &&
            [1, 3].includes(tags.file?.['Color Components']?.value) &&
            !isBareAdobeRgb &&
            SRGB_PROFILE.test(profile),
    };
}
