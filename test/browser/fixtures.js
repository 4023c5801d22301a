import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, expect as baseExpect } from '@playwright/test';
import { launchOptions, TABLET } from '../support/chromium.js';
import Lonehue from '../support/Lonehue.js';
import { difference } from '../support/pictures.js';
import { serveFolder } from '../support/server.js';

export const expect = baseExpect.extend({
    toBeColor(actual, expected, levels = 2) {
        return {
            pass: difference(actual, expected).max <= levels,
            message: () => `Expected ${expected.map(Math.round)} ± ${levels}, but found ${actual}`,
        };
    },
});

export const test = base.extend({
    ...TABLET,
    launchOptions: [launchOptions, { scope: 'worker' }],
    build: ['dist', { scope: 'worker', option: true }],

    // The build is copied elsewhere and served as static files, as its users would host it.
    site: [
        async ({ build }, provide) => {
            const copy = mkdtempSync(path.join(tmpdir(), 'lonehue-site-'));
            cpSync(build, copy, { recursive: true });
            const server = await serveFolder(copy);
            await provide(server.url);
            server.close();
            rmSync(copy, { recursive: true });
        },
        { scope: 'worker' },
    ],

    // Any test fails on an uncaught error, or on a request to another host.
    async app({ page, site }, provide) {
        const faults = [];
        page.on('pageerror', (error) => faults.push(error.stack));
        page.on('request', (request) => {
            const { origin, protocol } = new URL(request.url());
            if (origin !== site && protocol !== 'data:') faults.push(request.url());
        });
        await provide(await Lonehue.open(page, site));
        expect(faults).toEqual([]);
    },
});
