import { numberAt } from '../../../utilities/bytes';

export const END_OF_IMAGE = [0xff, 0xd9];
const BASELINE = 0xc0;
const PROGRESSIVE = 0xc2;
const SCAN = 0xda;
// The markers from C0 to CF start a frame, but for these.
const TABLES = [0xc4, 0xc8, 0xcc];
const COEFFICIENTS = 64;

const isFrame = ({ marker }) => marker >> 4 === 0xc && !TABLES.includes(marker);
// After an FF: an escaped byte, padding, or a restart.
const isData = (byte) => byte === 0 || byte === 0xff || (byte >= 0xd0 && byte <= 0xd7);

function nextMarker(bytes, from) {
    let at = bytes.indexOf(0xff, from);
    while (at >= 0 && isData(bytes[at + 1])) at = bytes.indexOf(0xff, at + 1);
    return at < 0 ? bytes.length : at;
}

// What lies between a segment and the next marker is a scan's data, or stray bytes.
function* segmentsOf(bytes) {
    let start = nextMarker(bytes, 2);
    while (start < bytes.length && bytes[start + 1] !== END_OF_IMAGE[1]) {
        const marker = bytes[start + 1];
        const isStray = marker < BASELINE;
        const dataStart = start + 2 + (isStray ? 0 : numberAt(bytes, start + 2, 2));
        const dataEnd = nextMarker(bytes, dataStart);
        const body = bytes.subarray(start + 4, dataStart);
        if (!isStray) yield { marker, body, start, dataStart, dataEnd };
        start = dataEnd;
    }
}

function readFrame({ marker, body }) {
    return {
        size: { width: numberAt(body, 3, 2), height: numberAt(body, 1, 2) },
        channels: body[5],
        isProgressive: marker === PROGRESSIVE,
        // Not lossless, arithmetic or of 12 bits, which most decoders lack.
        isCommonKind: marker <= PROGRESSIVE && body[0] === 8,
    };
}

// A progressive scan brings some bits of some coefficients. Any other scan brings them all.
function readScan(segment, { isProgressive }) {
    const [first, last, bits] = isProgressive
        ? segment.body.subarray(-3)
        : [0, COEFFICIENTS - 1, 0];
    const finishedCount = (bits & 0x0f) === 0 ? segment.body[0] * (last - first + 1) : 0;
    return { ...segment, finishedCount, holdsDetail: last > 0 };
}

// The first picture's parts. What follows its last scan, such as a gain map or a video, is not read.
export function readLayout(bytes) {
    const layout = { header: [], frame: null, scans: [], hasAllScans: false, hasEndMarker: false };
    let finishedCount = 0;
    for (const segment of segmentsOf(bytes)) {
        if (isFrame(segment)) layout.frame = layout.frame ?? readFrame(segment);
        if (segment.marker === SCAN && layout.frame) {
            const scan = readScan(segment, layout.frame);
            layout.scans.push(scan);
            finishedCount += scan.finishedCount;
            layout.hasEndMarker = bytes[scan.dataEnd + 1] === END_OF_IMAGE[1];
            layout.hasAllScans = finishedCount >= layout.frame.channels * COEFFICIENTS;
            if (layout.hasAllScans) break;
        }
        if (layout.scans.length === 0) layout.header.push(segment);
    }
    return layout;
}
