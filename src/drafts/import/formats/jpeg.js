import takeWhile from 'lodash/takeWhile';
import { hasText, joinBytes, numberBytes, textBytes } from '../../../utilities/bytes';
import { adobeRgbProfile, profileToApply } from '../color/profiles';
import { EXIF_LABEL, readExif } from './exif';
import { END_OF_IMAGE, readLayout } from './jpegLayout';

const START_OF_IMAGE = [0xff, 0xd8];
const APP1 = 0xe1;
const APP2 = 0xe2;
const PROFILE_LABEL = 'ICC_PROFILE\0';
const PROFILE_PART_BYTES = 65_519;
// A decoder reads this far past the last bit that it needs.
const READ_AHEAD = new Uint8Array(8);

const isExif = ({ marker, body }) => marker === APP1 && hasText(body, EXIF_LABEL);
const isProfilePart = ({ marker, body }) => marker === APP2 && hasText(body, PROFILE_LABEL);

function readProfile(segments) {
    const parts = segments
        .filter(isProfilePart)
        .map(({ body }) => body.subarray(PROFILE_LABEL.length))
        .sort(([a], [b]) => a - b);
    return parts.length > 0 ? joinBytes(parts.map((part) => part.subarray(2))) : null;
}

function profileSegments(profile) {
    const count = Math.ceil(profile.length / PROFILE_PART_BYTES);
    return Array.from({ length: count }, (_, i) => {
        const part = profile.subarray(i * PROFILE_PART_BYTES, (i + 1) * PROFILE_PART_BYTES);
        const body = joinBytes([textBytes(PROFILE_LABEL), [i + 1, count], part]);
        return { marker: APP2, body };
    });
}

// In the place of the one that it has, if any.
function withProfile(header, profile) {
    const before = takeWhile(header, (segment) => !isProfilePart(segment));
    const after = header.slice(before.length).filter((segment) => !isProfilePart(segment));
    return [...before, ...profileSegments(profile), ...after];
}

export const isJpeg = (bytes) => START_OF_IMAGE.every((byte, i) => bytes[i] === byte);

export function readJpeg(bytes, profileIfNone = null) {
    const { header, frame, scans, hasAllScans, hasEndMarker } = readLayout(bytes);
    const size = frame?.size;
    if (frame && !frame.isCommonKind) return { size };
    if (scans.length === 0) return { format: 'jpeg', size, isBroken: true };

    const { orientation, isAdobeRgb } = readExif(header.find(isExif)?.body);
    const icc = readProfile(header) ?? (isAdobeRgb ? adobeRgbProfile() : null);
    const profile = profileToApply(icc) ?? profileIfNone;
    const unlabelled = header.filter((segment) => !isProfilePart(segment));
    const labelled = profile ? withProfile(header, profile) : header;
    const isUprightSrgbJpeg = frame.channels <= 3 && orientation === 1 && !profile;
    // With nothing to turn or convert, a file that is only being checked decodes much faster.
    const bare = isUprightSrgbJpeg ? header : unlabelled.filter((segment) => !isExif(segment));

    // Writing the header anew leaves out any stray bytes between its segments.
    const write = (segments, end, ...tail) =>
        joinBytes([
            START_OF_IMAGE,
            ...segments.flatMap(({ marker, body }) => [
                [0xff, marker, ...numberBytes(body.length + 2, 2)],
                body,
            ]),
            bytes.subarray(scans[0].start, end),
            ...tail,
        ]);
    const keepsHeader = write(labelled, scans[0].start).every((byte, at) => byte === bytes[at]);
    const lastScan = scans.at(-1);
    const ending = hasEndMarker ? [bytes.length] : [lastScan.dataEnd, END_OF_IMAGE];
    const isOnePass = !frame.isProgressive && scans.length === 1;

    return {
        format: 'jpeg',
        size,
        isBroken: !hasAllScans && !hasEndMarker,
        isRgbJpeg: frame.channels === 3,
        isUprightSrgbJpeg,
        hasEndMarker,
        file: hasEndMarker && keepsHeader ? bytes : write(labelled, ...ending),
        // At an end marker a decoder makes up the rows that are missing. Without one it fails.
        makeBareFile: () => write(bare, lastScan.dataEnd, isOnePass ? READ_AHEAD : END_OF_IMAGE),
        scans: scans.map((scan) => ({
            data: bytes.subarray(scan.dataStart, scan.dataEnd),
            isLast: scan === lastScan,
            // A scan of block averages alone often has long runs of zeros.
            mayBeZeroed: scan.holdsDetail || !hasAllScans,
            mayBeCutOff: !isOnePass && scan === lastScan && !(hasAllScans && hasEndMarker),
            // The bare file up to `length` bytes of this scan's data, and then `extra`.
            endingAt: (length, extra = []) =>
                write(bare, scan.dataStart + length, extra, END_OF_IMAGE),
        })),
    };
}
