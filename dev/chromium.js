import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

const findChromium = () => {
    const executablePath =
        process.env.CHROMIUM_PATH ||
        EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
    if (!executablePath) {
        throw new Error(
            'Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.',
        );
    }
    return executablePath;
};

export const getLaunchOptions = () => ({ executablePath: findChromium() });

export const PHONE_CONTEXT_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-GB' };
