import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['web', 'ios', 'android'];

// The modules in a platform's bundles, as the source maps in an exported folder list them.
export function bundledSources(folder, platform) {
    return readdirSync(folder, { recursive: true })
        .filter((name) => name.endsWith('.map') && name.split(path.sep).includes(platform))
        .flatMap((name) => JSON.parse(readFileSync(path.join(folder, name))).sources);
}
