import { execSync } from 'node:child_process';

const config = JSON.parse(
    execSync('npx expo config --type introspect --json', {
        env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_FACEBOOK_APP_ID: '1234' },
    }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

test('tablets and both orientations are on', () => {
    expect(config.ios.supportsTablet).toBe(true);
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
});

// Without a scene, a build from Xcode 27 stops at launch. With two, the picker, share sheet and
// sign-in, which all present on the key window, could open in the wrong one.
test('iOS starts the app in one scene', () => {
    expect(ios.infoPlist.UIApplicationSceneManifest).toMatchObject({
        UIApplicationSupportsMultipleScenes: false,
        UISceneConfigurations: {
            UIWindowSceneSessionRoleApplication: [
                { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
            ],
        },
    });
});

test('iOS asks only about photos, in our own words', () => {
    const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(texts)).toEqual({
        // The development client's, which strips it from release builds by this wording.
        NSLocalNetworkUsageDescription: expect.stringMatching(/^Expo Dev Launcher/),
        NSPhotoLibraryUsageDescription: expect.stringMatching(/^Lonehue opens/),
        NSPhotoLibraryAddUsageDescription: expect.stringMatching(/^Lonehue adds/),
    });
});

test('Android asks for no camera, microphone, location or broad media access', () => {
    const permissions = manifest['uses-permission'].map(({ $ }) => ({
        name: $['android:name'].replace('android.permission.', ''),
        isRemoved: $['tools:node'] === 'remove',
        upTo: $['android:maxSdkVersion'],
    }));
    const asked = permissions
        .filter(({ isRemoved }) => !isRemoved)
        .map(({ name, upTo }) => [name, upTo]);
    expect(Object.fromEntries(asked)).toStrictEqual({
        INTERNET: undefined,
        READ_EXTERNAL_STORAGE: '32',
        WRITE_EXTERNAL_STORAGE: '32',
    });
    // The libraries' own manifests would add these.
    expect(permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name)).toEqual(
        expect.arrayContaining(['CAMERA', 'RECORD_AUDIO', 'READ_MEDIA_VISUAL_USER_SELECTED']),
    );
});

test('iOS backs the draft records up with their files', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('Android’s cap on the key-value store is lifted', () => {
    const { value } = android.gradleProperties.find(
        ({ key }) => key === 'AsyncStorage_db_size_in_MB',
    );
    expect(Number(value)).toBeGreaterThan(1000);
});

test('Facebook’s redirect scheme is registered', () => {
    expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain(
        'fb1234',
    );
});
