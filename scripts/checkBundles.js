// Fails if the source maps of the bundles in a folder list code that must not ship.
import { bundledSources, PLATFORMS } from './bundledSources.js';

const NEVER_SHIPPED = /^\/(dev|test|bench|scripts)\//;
const BROWSER_ONLY =
    /^\/src\/.*(\.web\.js$|\/browser\/)|\/node_modules\/(canvaskit-wasm|comlink|idb-keyval|libheif-js|react-dom|react-native-web)\//;

const faults = PLATFORMS.flatMap((platform) => {
    const sources = bundledSources(process.argv[2], platform);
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
