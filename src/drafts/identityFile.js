// What a record could not be rebuilt without is also kept in a file, beside the photo.
import isEqual from 'lodash/isEqual';
import isNil from 'lodash/isNil';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import files from '../device/files';
import { IDENTITY_NAME, pathOf } from './format';

const FIELDS = [
    'version',
    'id',
    'createdAt',
    'source',
    'sourceRef',
    'title',
    'width',
    'height',
    'originalLength',
    'startMaskPath',
];

const identityOf = (record) => omitBy(pick(record, FIELDS), isNil);

// Null if the file is missing, and an empty object if it is torn.
export async function readIdentity(id) {
    const bytes = await files.read(pathOf(id, IDENTITY_NAME));
    try {
        return bytes && identityOf(JSON.parse(new TextDecoder().decode(bytes)));
    } catch {
        return {};
    }
}

export async function isIdentityCurrent(record) {
    return isEqual(await readIdentity(record.id), identityOf(record));
}

export function writeIdentity(record) {
    const text = JSON.stringify(identityOf(record));
    return files.write(pathOf(record.id, IDENTITY_NAME), new TextEncoder().encode(text));
}
