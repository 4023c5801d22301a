// A JPEG has no checksum, and a decoder takes zeros for picture data without complaint. So a scan
// that is in doubt is decoded with different endings, to see where the picture really stops.
import { onPhotoThread } from '../../painting/threads/threads';
import { lastZeroRun, ZERO_RUN_BYTES } from '../../utilities/bytes';

// It holds no FF, which would start a marker.
const NOISE = Array.from({ length: 1024 }, (_, i) => (i * 37) % 0xff);

async function isSound({ data, isLast, mayBeZeroed, mayBeCutOff, endingAt }) {
    const zerosAt = mayBeZeroed ? lastZeroRun(data) : -1;
    if (zerosAt < 0 && !mayBeCutOff) return true;
    const isUnchangedBy = (...ending) =>
        onPhotoThread('decodeAlike', endingAt(data.length), endingAt(...ending));

    const needsMore = !(await isUnchangedBy(data.length, NOISE));
    if (needsMore || zerosAt < 0) return !needsMore;
    // Zeros can be a flat area, and then the data ends with the picture. Or they pad the file.
    const hasSurplus = await isUnchangedBy(data.length - ZERO_RUN_BYTES);
    return !hasSurplus || (isLast && isUnchangedBy(zerosAt + 1));
}

export async function areScansSound(scans = []) {
    for (const scan of scans) {
        if (!(await isSound(scan))) return false;
    }
    return true;
}
