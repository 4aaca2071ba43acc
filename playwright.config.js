import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/chromium.js';

export default defineConfig({
    testDir: 'test',
    outputDir: 'build/test-results',
    globalSetup: './test/support/globalSetup.js',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 3,
    reporter: 'list',
    // These only bound a test that would otherwise hang.
    timeout: 180000,
    expect: { timeout: 30000 },
    use: { launchOptions: getLaunchOptions(), actionTimeout: 30000, screenshot: 'only-on-failure' },
});
