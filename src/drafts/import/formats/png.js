import { unzlibSync, zlibSync } from 'fflate';
import { textBytes } from '../../../utilities/bytes';
import { joinChunks, makeChunk, readChunks, sizeIn } from '../../../utilities/pngChunks';
import { profileToApply } from '../color/profiles';
import { readExif } from './exif';

const COLOR_CHUNKS = ['cICP', 'iCCP', 'sRGB', 'gAMA', 'cHRM'];
// Compressed, so it may stand for a thousand times as much.
const MOST_PROFILE_BYTES = 64_000;

// The profile follows its name and one more byte. One that is spoilt or huge is left to Skia.
function readProfile(body) {
    try {
        return unzlibSync(body.subarray(body.indexOf(0) + 2, MOST_PROFILE_BYTES));
    } catch {
        return null;
    }
}

const profileChunk = (profile) =>
    makeChunk('iCCP', textBytes('profile\0\0'), zlibSync(profile, { level: 0 }));

export function readPng(bytes, profileIfNone = null) {
    const chunks = readChunks(bytes);
    const bodyOf = (name) => chunks.find(({ type }) => type === name)?.body;
    const header = bodyOf('IHDR');
    if (!header) return { format: 'png', isBroken: true };

    const icc = bodyOf('iCCP') && readProfile(bodyOf('iCCP'));
    const [primaries, transfer] = bodyOf('cICP') ?? [];
    const profile = profileToApply(icc, { primaries, transfer }) ?? profileIfNone;
    // Exif goes, since some of Skia's PNG decoders turn by it and some do not.
    const dropped = ['eXIf', ...(profile ? COLOR_CHUNKS : [])];
    const [first, ...rest] = chunks.filter(({ type }) => !dropped.includes(type));
    return {
        format: 'png',
        size: sizeIn(header),
        orientation: readExif(bodyOf('eXIf')).orientation,
        file: joinChunks([first, ...(profile ? [profileChunk(profile)] : []), ...rest]),
    };
}
