// Every decoder converts by an ICC profile, but few read code points or Exif's color tags, and
// most clip HDR. So whatever a file says of its color is put to them as a profile.
import {
    formulaCurve,
    readCodePoints,
    readGamut,
    readLight,
    tableCurve,
    writeProfile,
} from './icc';

// X, Y and Z of each primary, adapted to D50 by Bradford's method.
const SRGB_GAMUT = [0.436, 0.2225, 0.0139, 0.3851, 0.7169, 0.0971, 0.143, 0.0606, 0.7139];
const ADOBE_GAMUT = [0.6097, 0.3111, 0.0195, 0.2053, 0.6257, 0.0609, 0.1492, 0.0632, 0.7446];
// By their code points in ITU-T H.273: SMPTE 170M, BT.2020, DCI-P3 and Display P3.
// Android's cameras write 5, which is all but sRGB, on their sRGB photos.
const GAMUTS = {
    6: [0.4163, 0.2217, 0.0136, 0.3932, 0.7033, 0.0913, 0.1547, 0.075, 0.7199],
    9: [0.6735, 0.279, -0.0019, 0.1657, 0.6753, 0.03, 0.125, 0.0456, 0.7969],
    11: [0.4862, 0.2267, -0.0008, 0.3239, 0.7103, 0.0432, 0.1542, 0.063, 0.7825],
    12: [0.5151, 0.2412, -0.0011, 0.292, 0.6922, 0.0419, 0.1571, 0.0666, 0.7841],
};

// Viewers also show the video curves (1, 6, 14 and 15) with this one.
const SRGB_CURVE = [2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045];
const GAMMAS = { 4: 2.2, 5: 2.8, 8: 1 };
const gammaCurve = (gamma) => formulaCurve([gamma, 1, 0, 0, 0]);

// BT.2100's two HDR curves, as multiples of paper white, which BT.2408 puts at 203 nits.
function pqLight(level) {
    const root = level ** (1 / 78.84375);
    const ratio = Math.max(root - 0.8359375, 0) / (18.8515625 - 18.6875 * root);
    return (10_000 / 203) * ratio ** (16_384 / 2610);
}

// A display also bends HLG by brightness, which no curve for one channel can do without changing
// hues. So it is only scaled, to put a grey card (38 %) at BT.2408's 26 nits.
function hlgLight(level) {
    const scene =
        level <= 0.5 ? 4 * level ** 2 : Math.exp((level - 0.55991073) / 0.17883277) + 0.28466892;
    return (26 / 203) * (scene / (4 * 0.38 ** 2));
}

const HDR_CURVES = { 16: pqLight, 18: hlgLight };

// Light up to half of white is kept. The rest bends smoothly towards white, and never clips.
const rollOff = (light) => (light <= 0.5 ? light : 1 - 0.25 / light);

function curveFor(transfer) {
    if (HDR_CURVES[transfer]) return tableCurve((level) => rollOff(HDR_CURVES[transfer](level)));
    return GAMMAS[transfer] ? gammaCurve(GAMMAS[transfer]) : formulaCurve(SRGB_CURVE);
}

const fromCodePoints = ({ primaries, transfer }) =>
    writeProfile(GAMUTS[primaries] ?? SRGB_GAMUT, curveFor(transfer));

export const adobeRgbProfile = () => writeProfile(ADOBE_GAMUT, gammaCurve(563 / 256));

// The curves in use differ most in the shadows.
const SRGB_SHADOW = { level: 0.2, light: 0.0331 };

const hasSrgbCurveIn = (gamut) => (profile) =>
    readGamut(profile).every((value, i) => Math.abs(value - gamut[i]) < 0.003) &&
    Math.abs(readLight(profile, SRGB_SHADOW.level) - SRGB_SHADOW.light) < 0.001;

const isSrgb = hasSrgbCurveIn(SRGB_GAMUT);
export const isDisplayP3 = hasSrgbCurveIn(GAMUTS[12]);

// The profile to convert a picture by, or null for sRGB, given its own ICC profile and its
// { primaries, transfer }. Either may be absent. An HDR profile names its code points too.
export function profileToApply(icc, codePoints = {}) {
    const hdr = [codePoints, icc && readCodePoints(icc)].find((each) => HDR_CURVES[each?.transfer]);
    const profile = icc && !hdr ? icc : fromCodePoints(hdr ?? codePoints);
    return isSrgb(profile) ? null : profile;
}
