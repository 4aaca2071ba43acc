import path from 'node:path';
import { chromium } from '@playwright/test';
import { DEMO_PASSWORD, toDemoEmail } from '../../backend/dev/demoGym/people.js';
import { startDevBackend } from '../../backend/dev/devBackend.js';
import { createAppDriver } from '../appDriver.js';
import { buildBrowserApp, serveBrowserBuild } from '../browserApp.js';
import { PHONE_CONTEXT_OPTIONS, getLaunchOptions } from '../chromium.js';
import { EDITED_RESPONSE_SCENES } from './editedResponseScenes.js';
import { MEDICAL_SCENES } from './medicalScenes.js';
import { MEMBER_SCENES } from './memberScenes.js';
import { STAFF_SCENES } from './staffScenes.js';

/**
 * @typedef {object} Scene
 * @property {string} name
 * @property {string} [login] A demo login. Omitted for a signed-out scene.
 * @property {(string | RegExp | ((app: object) => Promise<unknown>))[]} steps A string or RegExp
 *   names a button to tap.
 */

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../build/screenshots');
const VIEWPORTS = [PHONE_CONTEXT_OPTIONS.viewport, { width: 320, height: 640 }];
const COLOR_SCHEMES = ['light', 'dark'];
const ANIMATION_DURATION_MS = 600;
const CONCURRENCY = 4;

const runSteps = async (app, { login, steps }) => {
    if (login) {
        await app.signIn({ email: toDemoEmail(login), password: DEMO_PASSWORD });
        await app.getButton('Sign in').waitFor({ state: 'hidden' });
    }
    for (const step of steps) {
        await (typeof step === 'function' ? step(app) : app.getButton(step).first().click());
    }
    await app.page.mouse.move(0, 0);
};

const captureVariants = async (page, sceneName) => {
    for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        for (const colorScheme of COLOR_SCHEMES) {
            await page.emulateMedia({ colorScheme });
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            const fileName = `${sceneName}-${colorScheme}-${viewport.width}.png`;
            await page.screenshot({
                path: path.join(OUTPUT_DIRECTORY, fileName),
                animations: 'disabled',
            });
        }
    }
};

const captureScene = async (scene, { browser, appUrl }) => {
    const page = await browser.newPage(PHONE_CONTEXT_OPTIONS);
    page.on('pageerror', error => console.error(`Scene "${scene.name}" threw: ${error.message}`));
    try {
        await page.goto(appUrl);
        await runSteps(createAppDriver(page), scene);
        await captureVariants(page, scene.name);
    } catch (error) {
        console.error(`Scene "${scene.name}" failed: ${error.message}`);
        process.exitCode = 1;
    }
    await page.close();
};

const namePattern = new RegExp(process.argv[2] ?? '');
const pendingScenes = [
    ...MEMBER_SCENES,
    ...STAFF_SCENES,
    ...MEDICAL_SCENES,
    ...EDITED_RESPONSE_SCENES,
].filter(scene => namePattern.test(scene.name));

if (pendingScenes.length === 0) {
    throw new Error(`No scene name matches ${namePattern}`);
}

const browser = await chromium.launch(getLaunchOptions());
await buildBrowserApp();
const backend = await startDevBackend({ port: 0 });
const app = await serveBrowserBuild(backend.url);

await Promise.all(
    Array.from({ length: CONCURRENCY }, async () => {
        while (pendingScenes.length > 0) {
            await captureScene(pendingScenes.shift(), { browser, appUrl: app.url });
        }
    }),
);

await browser.close();
await app.stop();
await backend.stop();
console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
