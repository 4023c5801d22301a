// These ship as source, or as ES modules only.
const NEEDS_BABEL = [
    '(jest-)?react-native',
    '@react-native',
    '@?expo',
    '@react-navigation',
    '@shopify/react-native-skia',
    'react-error-boundary',
    'standard-navigation',
];

const onTablet = (platform, testMatch) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '@shopify/react-native-skia/jestEnv.js',
    setupFilesAfterEnv: ['<rootDir>/test/tablet/doubles/install.js'],
    transformIgnorePatterns: [
        `node_modules/(?!${NEEDS_BABEL.join('|')})`,
        'node_modules/(react-native-worklets/plugin|@react-native/babel-preset)',
    ],
    // Jest has no XMLHttpRequest, so axios goes through Node's HTTP.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
});

module.exports = {
    testTimeout: 300_000,
    projects: [
        onTablet('ios', ['<rootDir>/test/tablet/*.test.js']),
        onTablet('android', [
            '<rootDir>/test/tablet/(home|importing|screens|editor|faults).test.js',
        ]),
        { displayName: 'unit', testMatch: ['<rootDir>/test/unit/*.test.js'] },
    ],
};
