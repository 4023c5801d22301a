import { changeSettings } from '../device/settings';
import { createStore } from '../utilities/store';
import photoSource from './photoSource';

const { account } = photoSource;

export const isFacebookAvailable = account.isAvailable;

// A visit is one stay on the Facebook screens under one sign-in. Every request belongs to one,
// and ends with it. Without a visit, `error` says why, unless signing in is next.
const NO_VISIT = { visit: null, error: null, needsRenewal: false };
export const facebookStatus = createStore(NO_VISIT);

// Signing in afresh cures both, since it asks for the permission again.
const spoilsToken = ({ kind }) => kind === 'expired' || kind === 'declined';

function changeTo(status) {
    facebookStatus.get().visit?.requests.abort();
    facebookStatus.set({ ...NO_VISIT, ...status });
}

export const endVisit = () => changeTo(NO_VISIT);

async function forgetToken() {
    await account.signOut();
    await changeSettings({ facebookSignedIn: false });
}

// The only place that opens Facebook's sign-in.
export async function beginVisit() {
    endVisit();
    try {
        const hadToken = await account.isSignedIn();
        if (!hadToken) await account.signIn();
        await changeSettings({ facebookSignedIn: true });
        // A new token that is refused at once is not renewed, or sign-in would reopen for ever.
        changeTo({ visit: { requests: new AbortController(), isRenewable: hadToken } });
    } catch (error) {
        if (spoilsToken(error)) await forgetToken();
        changeTo({ error });
    }
}

export function signOut() {
    endVisit();
    return forgetToken();
}

// Runs `request({ signal })` as part of a visit.
export async function requestDuring(visit, request) {
    const { signal } = visit.requests;
    try {
        const result = await request({ signal });
        visit.isRenewable = true;
        return result;
    } catch (error) {
        if (spoilsToken(error) && !signal.aborted) {
            await forgetToken();
            const needsRenewal = error.kind === 'expired' && visit.isRenewable;
            if (!signal.aborted) changeTo(needsRenewal ? { needsRenewal } : { error });
        }
        throw error;
    }
}
