import { Mutex } from 'async-mutex';
import keyValue from './keyValue';

const KEY = 'settings';
const DEFAULTS = {
    version: 1,
    tutorialDone: false,
    tutorialOffered: false,
    facebookSignedIn: false,
    allShades: false,
};

const access = new Mutex();

const read = async () => ({ ...DEFAULTS, ...(await keyValue.read(KEY).catch(() => null)) });

export function readSettings() {
    return access.runExclusive(read);
}

// A setting that cannot be stored costs at most a repeated prompt, so it stops nothing.
export function changeSettings(changes) {
    return access
        .runExclusive(async () => keyValue.write(KEY, { ...(await read()), ...changes }))
        .catch(() => {});
}
