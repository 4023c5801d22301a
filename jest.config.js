// These ship as source, or as ES modules only.
const NEEDS_BABEL = [
    '(jest-)?react-native',
    '@react-native',
    '@?expo',
    '@react-navigation',
    '@shopify/react-native-skia',
    'fast-png',
    'iobuffer',
    'react-error-boundary',
    'standard-navigation',
];
const transformIgnorePatterns = [
    `node_modules/(?!${NEEDS_BABEL.join('|')})`,
    'node_modules/(react-native-worklets/plugin|@react-native/babel-preset)',
];

// The tablet tests in which Android can differ from iOS.
const ON_ANDROID = [
    'backButton',
    'editor',
    'facebook',
    'faults',
    'home',
    'importing',
    'photoAccess',
    'screens',
    'sharing',
];

const onTablet = (platform, testMatch) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    setupFilesAfterEnv: ['<rootDir>/test/tablet/doubles/install.js'],
    transformIgnorePatterns,
    // Jest has no XMLHttpRequest, so axios goes through Node's HTTP.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = {
    testTimeout: 300_000,
    projects: [
        onTablet('ios', ['<rootDir>/test/tablet/!(backButton).test.js']),
        onTablet('android', [`<rootDir>/test/tablet/(${ON_ANDROID.join('|')}).test.js`]),
        {
            displayName: 'unit',
            testMatch: ['<rootDir>/test/unit/*.test.js'],
            transformIgnorePatterns,
        },
    ],
};
