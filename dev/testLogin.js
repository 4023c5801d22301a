// An account that signs in at once, without a password or a network.
import SourceError from '../src/api/SourceError';

let user = null;

export const currentUser = () => user;

export default {
    isAvailable: true,
    isSignedIn: async () => user !== null,
    async signIn() {
        const mode = globalThis.photoSourceMode;
        if (mode === 'cancelled') throw new SourceError('signedOut');
        // After an expiry someone else signs in, which is the harder case.
        user = mode === 'expired' ? 'second' : 'first';
    },
    async signOut() {
        user = null;
    },
};
