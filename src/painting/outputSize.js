const MAX_SAVED_PIXELS = 7_000_000;
export const OUTPUT_QUALITY = 95;
const THUMBNAIL_SIDE = 600;
export const THUMBNAIL_QUALITY = 85;

// side × √(limit / pixels), rearranged so that a whole result is never rounded below itself.
function reduceSide(side, otherSide) {
    return Math.max(1, Math.floor(Math.sqrt((MAX_SAVED_PIXELS * side) / otherSide)));
}

export function outputSize({ width, height }) {
    if (width * height <= MAX_SAVED_PIXELS) return { width, height };
    return { width: reduceSide(width, height), height: reduceSide(height, width) };
}

export function describeOutput(photo) {
    const { width, height } = outputSize(photo);
    const pixels = photo.width * photo.height;
    if (pixels <= MAX_SAVED_PIXELS) return `${width} × ${height}, full size`;
    // Close to the limit, whole megapixels would read "reduced from 7 MP".
    const megapixels =
        pixels < 10_000_000 ? Math.ceil(pixels / 100_000) / 10 : Math.round(pixels / 1_000_000);
    return `${width} × ${height}, reduced from ${megapixels} MP`;
}

export function thumbnailSize({ width, height }) {
    const scale = THUMBNAIL_SIDE / Math.max(width, height);
    return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
