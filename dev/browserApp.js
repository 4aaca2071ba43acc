import path from 'node:path';
import { build, createServer, preview } from 'vite';

const PROJECT_DIRECTORY = path.dirname(import.meta.dirname);

const BASE_CONFIG = {
    configFile: path.join(PROJECT_DIRECTORY, 'mobile/dev/browser/vite.config.mjs'),
    build: { outDir: path.join(PROJECT_DIRECTORY, 'build/browser'), emptyOutDir: true },
    logLevel: 'warn',
};

// The backend sends no CORS headers, so the browser reaches it through the app's origin.
const createServerOptions = (backendUrl, port) => ({
    host: '127.0.0.1',
    port,
    proxy: { '/api/': { target: backendUrl, ws: true, rewrite: url => url.replace(/^\/api/, '') } },
});

const toHandle = viteServer => ({
    url: viteServer.resolvedUrls.local[0],
    stop: () => viteServer.close(),
});

/** Serves the app's source, and reloads the page when it changes. */
export const serveBrowserApp = async (backendUrl, port) => {
    const viteServer = await createServer({
        ...BASE_CONFIG,
        server: createServerOptions(backendUrl, port),
    });
    return toHandle(await viteServer.listen());
};

export const buildBrowserApp = async () => {
    await build(BASE_CONFIG);
};

/** Serves the output of buildBrowserApp on a free port. */
export const serveBrowserBuild = async backendUrl =>
    toHandle(
        await preview({
            ...BASE_CONFIG,
            logLevel: 'silent',
            preview: createServerOptions(backendUrl, 0),
        }),
    );
