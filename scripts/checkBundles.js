// Fails if the source maps of the bundles in a folder list code that must not ship.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const NEVER_SHIPPED = /^\/(dev|test|bench|scripts)\//;
const BROWSER_ONLY =
    /^\/src\/.*(\.web\.js$|\/browser\/)|\/node_modules\/(canvaskit-wasm|comlink|idb-keyval|libheif-js|react-dom|react-native-web)\//;

const folder = process.argv[2];
const maps = readdirSync(folder, { recursive: true }).filter((name) => name.endsWith('.map'));

const faults = ['web', 'ios', 'android'].flatMap((platform) => {
    const sources = maps
        .filter((name) => name.split(path.sep).includes(platform))
        .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name))).sources);
    console.log(`${platform}: ${sources.length} modules`);
    if (!sources.includes('/App.js')) return [`${platform}: the app is not in the bundle`];
    return sources
        .filter(
            (source) =>
                NEVER_SHIPPED.test(source) || (platform !== 'web' && BROWSER_ONLY.test(source)),
        )
        .map((source) => `${platform}: holds ${source}`);
});

faults.forEach((fault) => console.error(fault));
process.exitCode = faults.length > 0 ? 1 : 0;
