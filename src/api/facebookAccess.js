import { changeSettings } from '../device/settings';
import { createStore } from '../utilities/store';
import photoSource from './photoSource';

const { account } = photoSource;

export const isFacebookAvailable = account.isAvailable;
export const signInStatus = createStore({ isSignedIn: false });

async function noteSignedIn(isSignedIn) {
    signInStatus.set({ isSignedIn });
    await changeSettings({ facebookSignedIn: isSignedIn });
}

export async function signOut() {
    await account.signOut();
    await noteSignedIn(false);
}

async function attempt(request) {
    try {
        if (!(await account.isSignedIn())) await account.signIn();
        if (!signInStatus.get().isSignedIn) await noteSignedIn(true);
        return await request();
    } catch (error) {
        // The next attempt then signs in afresh, which asks for the permission again.
        if (['expired', 'declined'].includes(error.kind)) await signOut();
        throw error;
    }
}

// Runs a request, signing in first where needed, and once more if the token has expired.
export function whileSignedIn(request) {
    return attempt(request).catch((error) =>
        error.kind === 'expired' ? attempt(request) : Promise.reject(error),
    );
}
