const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// What React Native and Expo give Hermes of the browser's and Node's globals.
const ON_TABLETS = [
    'AbortController',
    'cancelAnimationFrame',
    'clearInterval',
    'clearTimeout',
    'console',
    'performance',
    'process',
    'requestAnimationFrame',
    'require',
    'setInterval',
    'setTimeout',
    'TextDecoder',
    'TextEncoder',
];
const NOT_ON_TABLETS = Object.keys({ ...globals.browser, ...globals.node }).filter(
    (name) => !ON_TABLETS.includes(name),
);

// Each folder of src/ may import only from the rows under its own.
const LAYERS = [
    ['screens'],
    ['components'],
    ['hooks'],
    ['drafts', 'api'],
    ['painting'],
    ['device'],
    ['styles', 'utilities'],
];
const UPWARD_IMPORTS = LAYERS.flatMap((row, depth) =>
    row.flatMap((folder) =>
        LAYERS.slice(0, depth + 1)
            .flat()
            .filter((other) => other !== folder)
            .map((other) => ({ target: `src/${folder}`, from: `src/${other}` })),
    ),
);
// The picture is handed a reader of the history, and can reach nothing that writes it.
const PICTURE_WRITING_HISTORY = {
    target: ['picture', 'fullSize', 'encoding', 'gpu', 'smart', 'threads'].map(
        (name) => `src/painting/${name}`,
    ),
    from: ['history.js', 'session.js', 'input'].map((name) => `src/painting/${name}`),
};

module.exports = defineConfig([
    expoConfig,
    { ignores: ['dist', 'build', '.expo', 'android', 'ios'] },
    {
        files: ['App.js', 'index.js', 'src/**'],
        ignores: ['**/*.web.js', 'src/device/browser/**'],
        rules: { 'no-restricted-globals': ['error', ...NOT_ON_TABLETS] },
    },
    {
        files: ['src/**'],
        rules: {
            'import/no-cycle': ['error', { ignoreExternal: true }],
            'import/no-restricted-paths': [
                'error',
                { zones: [...UPWARD_IMPORTS, PICTURE_WRITING_HISTORY] },
            ],
        },
    },
    {
        files: ['*.config.js', '{bench,plugins,scripts,test}/**'],
        languageOptions: { globals: globals.node },
    },
    { files: ['test/{unit,tablet}/**'], languageOptions: { globals: globals.jest } },
]);
