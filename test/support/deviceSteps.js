import { expect } from './fixtures.js';

export const readDeviceStorage = async app =>
    JSON.stringify(await app.page.context().storageState());

/** The cache is written on a throttle, so a test waits for it before it restarts the app. */
export const waitForCachedText = (app, text) =>
    expect.poll(() => readDeviceStorage(app)).toContain(text);

export const setDeviceOffline = (app, isOffline) => app.page.context().setOffline(isOffline);
