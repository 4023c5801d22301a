const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// What React Native and Expo give Hermes of the browser's and Node's globals.
const ON_TABLETS = [
    'AbortController',
    'cancelAnimationFrame',
    'clearTimeout',
    'performance',
    'process',
    'requestAnimationFrame',
    'require',
    'setTimeout',
    'TextDecoder',
    'TextEncoder',
];
const NOT_ON_TABLETS = Object.keys({ ...globals.browser, ...globals.node }).filter(
    (name) => !ON_TABLETS.includes(name),
);

module.exports = defineConfig([
    expoConfig,
    { ignores: ['dist', 'build', '.expo', 'android', 'ios'] },
    {
        files: ['App.js', 'index.js', 'src/**'],
        ignores: ['**/*.web.js', 'src/device/browser/**'],
        rules: { 'no-restricted-globals': ['error', ...NOT_ON_TABLETS] },
    },
    {
        files: ['*.config.js', '{bench,plugins,scripts,test}/**'],
        languageOptions: { globals: globals.node },
    },
    { files: ['test/{unit,tablet}/**'], languageOptions: { globals: globals.jest } },
]);
