import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { startTestGym } from '../../backend/test/support/testGym.js';
import { createAppDriver } from '../../dev/appDriver.js';
import { serveBrowserBuild } from '../../dev/browserApp.js';
import { PHONE_CONTEXT_OPTIONS } from '../../dev/chromium.js';

// Chromium itself logs every failed request, including the ones that a test provokes.
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export const expectAccessible = async ({ page }) => {
    const listViolations = async () => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        return violations
            .filter(({ impact }) => impact === 'serious' || impact === 'critical')
            .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    };
    // Polled, because text has too little contrast while it fades in.
    await expect.poll(listViolations).toEqual([]);
};

const collectConsoleErrors = (page, errors) => {
    page.on('pageerror', error => errors.push(error.stack));
    page.on('console', message => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
            errors.push(message.text());
        }
    });
};

export const test = baseTest.extend({
    servers: [
        // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
        async ({}, provide) => {
            const gym = await startTestGym();
            const app = await serveBrowserBuild(gym.url);
            await provide({ gym, appUrl: app.url });
            await gym.stop();
            await app.stop();
        },
        { scope: 'worker' },
    ],

    /** The real backend, empty but for `gym.staff`, at 08:00 on Monday 1 March 2027 in London. */
    gym: async ({ servers }, provide) => {
        await servers.gym.reset();
        await provide(servers.gym);
    },

    /**
     * Opens the app on a new device, signed in if a user is given. After the test, every device's
     * console must be free of errors and its last screen must pass axe.
     */
    openApp: async ({ browser, servers }, provide, testInfo) => {
        const apps = [];
        const consoleErrors = [];

        await provide(async (user, contextOptions) => {
            const context = await browser.newContext({
                ...PHONE_CONTEXT_OPTIONS,
                ...contextOptions,
            });
            const app = createAppDriver(await context.newPage());
            apps.push(app);
            collectConsoleErrors(app.page, consoleErrors);
            await app.page.goto(servers.appUrl);
            if (user) {
                await app.signIn(user);
            }
            return app;
        });

        try {
            expect(consoleErrors).toEqual([]);
            if (testInfo.status === 'passed') {
                await Promise.all(apps.map(expectAccessible));
            }
        } finally {
            await Promise.all(apps.map(app => app.page.context().close()));
        }
    },
});

export { expect };
