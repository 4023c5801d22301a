const facebookAppId = process.env.EXPO_PUBLIC_FACEBOOK_APP_ID;

// Facebook returns from sign-in only to a scheme named after the app id.
module.exports = ({ config }) => ({
    ...config,
    scheme: facebookAppId ? ['lonehue', `fb${facebookAppId}`] : 'lonehue',
});
