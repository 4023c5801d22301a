import Problem from '../utilities/Problem';

// The storage refused a read or a write this time. The same call may well succeed later.
export default class StorageError extends Problem {
    constructor(cause) {
        super('The storage did not respond', 'Nothing has been lost. Please try again.');
        this.cause = cause;
    }
}

export function throwStorageError(cause) {
    throw new StorageError(cause);
}
