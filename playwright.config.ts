import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE, TABLET } from './e2e/support/browser';

export default defineConfig({
    testDir: 'e2e',
    fullyParallel: true,
    workers: 2,
    forbidOnly: true,
    // A test that needs one is listed as flaky.
    retries: process.env.CI ? 2 : 0,
    timeout: 90_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    // A click can miss a sheet that is still sliding in.
    use: {
        contextOptions: { reducedMotion: 'reduce' },
        launchOptions: LAUNCH_OPTIONS,
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'phone', use: PHONE },
        { name: 'tablet', use: TABLET },
    ],
});
