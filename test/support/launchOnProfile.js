import { chromium } from '@playwright/test';
import { launchOptions, TABLET } from './chromium.js';
import Lonehue from './Lonehue.js';

// A browser whose storage is on disk. `kill` ends all its processes without warning.
export default async function launchOnProfile(
    profile,
    url,
    { args = [], prepare, ...options } = {},
) {
    const context = await chromium.launchPersistentContext(profile, {
        ...launchOptions,
        ...TABLET,
        ...options,
        args: [...launchOptions.args, ...args],
    });
    await prepare?.(context);
    const app = await Lonehue.open(context.pages()[0], url);

    async function kill() {
        const devTools = await context.browser().newBrowserCDPSession();
        const { processInfo } = await devTools.send('SystemInfo.getProcessInfo');
        const closed = context.waitForEvent('close');
        // Playwright makes the browser the leader of a process group.
        process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
        await closed;
    }

    return { app, kill };
}
