import { chromium } from '@playwright/test';
import { openBenchGym, seedBenchDatabase } from '../backend/bench/benchGym.js';
import { getPercentile } from '../backend/bench/load.js';
import { createTemporaryDatabase } from '../backend/dev/temporaryDatabase.js';
import { createAppDriver } from './appDriver.js';
import { buildBrowserApp, serveBrowserBuild } from './browserApp.js';
import { PHONE_CONTEXT_OPTIONS, getLaunchOptions } from './chromium.js';

/* global document, window */

const CPU_SLOWDOWN = 4;
const SCROLLED_BOOKING_COUNT = 1000;
const BOOKING_ROW = /One-to-one|Circuits/;

/** Each tab with text that appears only once its data has loaded. */
const CONTENT_BY_TAB = {
    member: {
        Home: 'Annual',
        Book: 'Strength',
        Sessions: 'One-to-one|Group|Nothing coming up',
        Profile: ' kg',
    },
    staff: { Today: 'This week', Bookings: 'One-to-one', Clients: 'credits ·', Profile: 'Admin' },
};

const measureMs = async action => {
    const startedAt = performance.now();
    await action();
    return Math.round(performance.now() - startedAt);
};

// Runs in the page, because Playwright's own locators are also slowed down and would dominate.
const tapAndWaitForText = ([control, patternSource]) =>
    new Promise(resolve => {
        const pattern = new RegExp(patternSource);
        const observer = new window.MutationObserver(mutations => {
            const addedNodes = mutations.flatMap(mutation => [...mutation.addedNodes]);
            if (addedNodes.some(node => pattern.test(node.textContent))) {
                observer.disconnect();
                window.requestAnimationFrame(resolve);
            }
        });
        observer.observe(document.body, { childList: true, subtree: true });
        control.click();
    });

const measureTabs = async (app, user, contentByTab) => {
    const devtools = await app.page.context().newCDPSession(app.page);
    await app.fillFields({ 'E-mail': user.email, Password: user.password });
    await devtools.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });

    for (const [index, [tab, content]] of Object.entries(contentByTab).entries()) {
        const control = await (
            index === 0 ? app.getButton('Sign in') : app.getTab(tab)
        ).elementHandle();
        const durationMs = await measureMs(() =>
            app.page.evaluate(tapAndWaitForText, [control, content]),
        );
        console.log(`- ${tab}${index === 0 ? ', from tapping Sign in' : ''}: ${durationMs} ms`);
        await app.page.waitForTimeout(1500);
    }
};

// Runs in the page: scrolls by 150 px a frame until the list is `rowCount` rows down.
const scrollThroughRows = async (list, rowCount) => {
    const rowHeight =
        list.querySelectorAll('[role="button"]')[0].parentElement.parentElement.offsetHeight;
    const frameDurationsMs = [];
    let maxRowCount = 0;
    while (list.scrollTop < rowHeight * rowCount && frameDurationsMs.length < 10000) {
        const startedAt = performance.now();
        list.scrollTop += 150;
        await new Promise(window.requestAnimationFrame);
        frameDurationsMs.push(performance.now() - startedAt);
        maxRowCount = Math.max(maxRowCount, list.firstChild.childElementCount);
    }
    return { frameDurationsMs, maxRowCount };
};

const measureScrolling = async app => {
    await app.tapTab('Today');
    await app.tapButton(/Needs action/);
    await app.getButton('Back').waitFor();
    const row = await app.getButton(BOOKING_ROW).first().elementHandle();
    const list = await row.evaluateHandle(element => {
        let ancestor = element;
        while (window.getComputedStyle(ancestor).overflowY !== 'auto') {
            ancestor = ancestor.parentElement;
        }
        return ancestor;
    });

    const { frameDurationsMs, maxRowCount } = await list.evaluate(
        scrollThroughRows,
        SCROLLED_BOOKING_COUNT,
    );
    const [medianMs, p95Ms] = [0.5, 0.95].map(fraction =>
        Math.round(getPercentile(frameDurationsMs, fraction)),
    );
    console.log(
        `- ${SCROLLED_BOOKING_COUNT} bookings scrolled: median frame ${medianMs} ms, p95 ${p95Ms} ms, at most ${maxRowCount} rows mounted`,
    );
};

const database = await createTemporaryDatabase('bench');
await seedBenchDatabase(database.url, 1);
await buildBrowserApp();
const gym = await openBenchGym(database.url);
await gym.makeUpcomingBookingsTentative();
const appServer = await serveBrowserBuild(gym.server.url);
const browser = await chromium.launch(getLaunchOptions());

try {
    for (const [role, user] of Object.entries({ member: gym.members[0], staff: gym.staff })) {
        console.log(`\nFirst content as ${role}, with the CPU slowed ${CPU_SLOWDOWN} times:`);
        const app = createAppDriver(await browser.newPage(PHONE_CONTEXT_OPTIONS));
        await app.page.goto(appServer.url);
        await measureTabs(app, user, CONTENT_BY_TAB[role]);
        if (role === 'staff') {
            await measureScrolling(app);
        }
        await app.page.close();
    }
} finally {
    await browser.close();
    await appServer.stop();
    await gym.close();
    await database.drop();
}
