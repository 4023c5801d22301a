// HEIC and AVIF share this container. Its brands say little, so the main picture's boxes are read.
import { hasText, lastZeroRun, numberAt } from '../../../utilities/bytes';
import { isDisplayP3, profileToApply } from '../color/profiles';
import {
    bodiesOf,
    bodyOf,
    readBoxes,
    readExtents,
    readPropertyIndexes,
    readTileIds,
    VERSION_BYTES,
} from './heifBoxes';

const FORMATS = { hvcC: 'heic', av1C: 'avif' };
const ALPHA_LABELS = ['urn:mpeg:hevc:2015:auxid:1', 'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'];

function readProfile(properties) {
    const colors = bodiesOf(properties, 'colr');
    const icc = colors.find((body) => hasText(body, 'prof') || hasText(body, 'rICC'));
    const codes = colors.find((body) => hasText(body, 'nclx'));
    return profileToApply(
        icc?.subarray(4),
        codes && { primaries: numberAt(codes, 4, 2), transfer: numberAt(codes, 6, 2) },
    );
}

export const isHeif = (bytes) => hasText(bytes, 'ftyp', 4);

export function readHeif(bytes) {
    const boxes = readBoxes(bytes);
    const meta = readBoxes(bodyOf(boxes, 'meta'), VERSION_BYTES);
    const mainId = numberAt(bodyOf(meta, 'pitm'), VERSION_BYTES, 4);
    // A grid leaves its data, its codec and sometimes its color to its tiles.
    const ids = [mainId, ...(readTileIds(bodyOf(meta, 'iref'))[mainId] ?? [])];
    const ofPicture = (byId) => ids.flatMap((id) => byId[id] ?? []);

    const propertyBoxes = readBoxes(bodyOf(meta, 'iprp'));
    const everyProperty = readBoxes(bodyOf(propertyBoxes, 'ipco'));
    const properties = ofPicture(readPropertyIndexes(bodyOf(propertyBoxes, 'ipma'))).flatMap(
        (index) => everyProperty[index] ?? [],
    );
    const [width, height] = [4, 8].map((at) => numberAt(bodyOf(properties, 'ispe'), at, 4));
    const profile = readProfile(properties);
    const isOpaque = !bodiesOf(everyProperty, 'auxC').some((body) =>
        ALPHA_LABELS.some((label) => hasText(body, label, VERSION_BYTES)),
    );

    // The decoders show what they can of a broken file. Neither codec writes long runs of zeros.
    const isLost = ({ start, end }) =>
        end > bytes.length || lastZeroRun(bytes.subarray(start, end)) >= 0;
    return {
        format: properties.map(({ type }) => FORMATS[type]).find(Boolean),
        size: width > 0 ? { width, height } : null,
        isBroken:
            boxes.some(({ type, isWhole }) => ['meta', 'mdat'].includes(type) && !isWhole) ||
            ofPicture(readExtents(bodyOf(meta, 'iloc'))).some(isLost),
        profile,
        isDisplayP3: profile !== null && isDisplayP3(profile),
        isOpaque,
        // Its tiles side by side are the whole picture, so they can be decoded apart.
        isPlainGrid: ids.length > 2 && isOpaque && bodiesOf(properties, 'clap').length === 0,
    };
}
