import { buf as crc32 } from 'crc-32';
import { unzlibSync, zlibSync } from 'fflate';
import { hasText, joinBytes, numberAt, numberBytes, textAt, textBytes } from '../bytes';
import { profileToApply } from '../color/profiles';
import { readExif } from './exif';

const SIGNATURE = '\x89PNG\r\n\x1a\n';
const COLOR_CHUNKS = ['cICP', 'iCCP', 'sRGB', 'gAMA', 'cHRM'];
// Compressed, so it may stand for a thousand times as much.
const MOST_PROFILE_BYTES = 64_000;

function readChunks(bytes) {
    const chunks = [];
    for (let at = SIGNATURE.length; /^[a-z]{4}$/i.test(textAt(bytes, at + 4));) {
        const end = at + 12 + numberAt(bytes, at, 4);
        const whole = bytes.subarray(at, end);
        chunks.push({ type: textAt(whole, 4), body: whole.subarray(8, -4), whole });
        at = end;
    }
    return chunks;
}

// The profile follows its name and one more byte. One that is spoilt or huge is left to Skia.
function readProfile(body) {
    try {
        return unzlibSync(body.subarray(body.indexOf(0) + 2, MOST_PROFILE_BYTES));
    } catch {
        return null;
    }
}

function profileChunk(profile) {
    const content = joinBytes([textBytes('iCCPprofile\0\0'), zlibSync(profile, { level: 0 })]);
    return joinBytes([numberBytes(content.length - 4, 4), content, numberBytes(crc32(content), 4)]);
}

export const isPng = (bytes) => hasText(bytes, SIGNATURE);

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
        size: { width: numberAt(header, 0, 4), height: numberAt(header, 4, 4) },
        orientation: readExif(bodyOf('eXIf')).orientation,
        file: joinBytes([
            textBytes(SIGNATURE),
            first.whole,
            profile ? profileChunk(profile) : [],
            ...rest.map(({ whole }) => whole),
        ]),
    };
}
