import { AuthRequest, makeRedirectUri, ResponseType } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import tokenStore from '../device/tokenStore';
import graphClient, { GRAPH_VERSION } from './graphClient';
import SourceError from './SourceError';

const APP_ID = process.env.EXPO_PUBLIC_FACEBOOK_APP_ID;
const PERMISSION = 'user_photos';
const DIALOG = { authorizationEndpoint: `https://www.facebook.com/${GRAPH_VERSION}/dialog/oauth` };

// In a browser, Facebook's pop-up comes back to this app, which then hands the result over.
maybeCompleteAuthSession();

async function askForToken() {
    const request = new AuthRequest({
        clientId: APP_ID,
        scopes: [PERMISSION],
        // With the last slash, as Facebook's own SDK has it. Android is reported to need it.
        redirectUri: makeRedirectUri({ native: `fb${APP_ID}://authorize/` }),
        // The one flow that needs no app secret.
        responseType: ResponseType.Token,
        usePKCE: false,
        // Without this Facebook never offers a declined permission again.
        extraParams: { auth_type: 'rerequest' },
    });
    // A browser blocks a pop-up that no tap asked for; Sign in is such a tap.
    const result = await request.promptAsync(DIALOG).catch(() => null);
    // A forged answer has a token too, but not this type.
    if (result?.type !== 'success') throw new SourceError('signedOut');
    return result.params.access_token;
}

export default {
    isAvailable: Boolean(APP_ID),
    isSignedIn: async () => Boolean(await tokenStore.read()),
    async signIn() {
        await tokenStore.write(await askForToken());
        const { data } = await graphClient.get('/me/permissions');
        if (
            !data.some(
                ({ permission, status }) => permission === PERMISSION && status === 'granted',
            )
        ) {
            throw new SourceError('declined');
        }
    },
    signOut: tokenStore.remove,
};
