'worklet';

// Linear sRGB to XYZ, each row already divided by the D65 white.
export const RGB_TO_WHITE_RELATIVE_XYZ = [
    [0.43395, 0.37621, 0.18984],
    [0.212673, 0.715152, 0.072175],
    [0.017757, 0.109468, 0.872775],
];

// Channels run from 0 to 255.
function srgbToLab(rgb) {
    const [r, g, b] = rgb.map((level) => {
        const value = level / 255;
        return value > 0.04045 ? ((value + 0.055) / 1.055) ** 2.4 : value / 12.92;
    });
    const [x, y, z] = RGB_TO_WHITE_RELATIVE_XYZ.map((row) => {
        const value = row[0] * r + row[1] * g + row[2] * b;
        return value > 0.008856 ? Math.cbrt(value) : value * 7.787037 + 16 / 116;
    });
    return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

// Hue is in degrees, from -180 to 180.
export function describeColor(rgb) {
    const lab = srgbToLab(rgb);
    const [lightness, a, b] = lab;
    return { lab, lightness, chroma: Math.hypot(a, b), hue: (Math.atan2(b, a) * 180) / Math.PI };
}

// The shorter way from one hue to another, in degrees.
export function hueTurn(from, to) {
    const turn = to - from;
    return turn > 180 ? turn - 360 : turn < -180 ? turn + 360 : turn;
}

// ΔE76.
export function deltaE(one, other) {
    const l = one[0] - other[0];
    const a = one[1] - other[1];
    const b = one[2] - other[2];
    return Math.sqrt(l * l + a * a + b * b);
}

// How much red, green and blue each give to a pixel's grey.
export const GREY_WEIGHTS = [0.299, 0.587, 0.114];
