import { load as loadTags } from 'exifreader';
import attempt from 'lodash/attempt';
import { hasText } from '../../../utilities/bytes';

export const EXIF_LABEL = 'Exif\0';

export function readExif(block = new Uint8Array(0)) {
    const tiff = block.slice(hasText(block, EXIF_LABEL) ? EXIF_LABEL.length + 1 : 0);
    // Exif that cannot be read is no reason to refuse a picture.
    const { exif = {} } = attempt(loadTags, tiff, { expanded: true, excludeTags: { xmp: true } });
    const orientation = exif.Orientation?.value;
    return {
        orientation: orientation >= 1 && orientation <= 8 ? orientation : 1,
        // Cameras mark Adobe RGB in this way, and embed no profile.
        isAdobeRgb:
            exif.InteroperabilityIndex?.description === 'R03' && exif.ColorSpace?.value !== 1,
    };
}
