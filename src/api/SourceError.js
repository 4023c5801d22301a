const MESSAGES = {
    unreachable: 'Facebook can’t be reached. Check your connection and try again.',
    refused: 'Facebook refused the request. Try again in a moment.',
    rateLimited: 'Facebook has had too many requests. Wait a few minutes and try again.',
    notSent: 'Facebook did not send this photo. Try again, or choose another.',
    gone: 'This is no longer on Facebook, or is hidden from Lonehue.',
    declined: 'Lonehue needs your permission to see your Facebook photos.',
    expired: 'Your Facebook sign-in has expired. Sign in again to see your photos.',
    signedOut: 'Sign in to see your Facebook albums',
};

// Carries only its kind. The request that failed holds the token, which must reach no log.
export default class SourceError extends Error {
    constructor(kind) {
        super(MESSAGES[kind]);
        this.kind = kind;
    }
}
