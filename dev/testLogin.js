// An account that signs in at once, without a password or a network.
let isSignedIn = false;

export default {
    isAvailable: true,
    isSignedIn: async () => isSignedIn,
    async signIn() {
        isSignedIn = true;
    },
    async signOut() {
        isSignedIn = false;
    },
};
