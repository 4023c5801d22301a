const { defineConfig } = require('@playwright/test');

module.exports = defineConfig({
    testDir: 'test/browser',
    outputDir: 'build/test-results',
    fullyParallel: true,
    // Software WebGL already spreads one browser over several cores.
    workers: 2,
    forbidOnly: true,
    // A test that needs its second try is listed as flaky.
    retries: process.env.CI ? 1 : 0,
    reporter: 'list',
    timeout: 240_000,
    expect: { timeout: 30_000 },
    use: { actionTimeout: 60_000, screenshot: 'only-on-failure' },
});
