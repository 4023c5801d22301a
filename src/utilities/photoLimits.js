export const MAX_PHOTO_PIXELS = 20_000_000;
// The longest side that a JPEG can have.
export const MAX_PHOTO_SIDE = 65_500;
