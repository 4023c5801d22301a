import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
    const onPath = COMMANDS.map((command) => which.sync(command, { nothrow: true }));
    return [process.env.CHROME_PATH, ...onPath, chromium.executablePath()].find(
        (path) => path && existsSync(path),
    );
}

// WebGL in software, so that results are alike with and without a GPU.
export const launchOptions = {
    executablePath: findChromium(),
    args: ['--use-angle=swiftshader', '--enable-unsafe-swiftshader'],
};

export const LANDSCAPE = { width: 1180, height: 820 };
export const PORTRAIT = { width: 820, height: 1180 };
export const TABLET = { viewport: LANDSCAPE, hasTouch: true };
