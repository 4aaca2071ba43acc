import express from 'express';
import { routes } from '../routes/index.js';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorResponses.js';
import { createRequestLogger } from './middleware/requestLog.js';
import { createRouteHandlers } from './middleware/routeHandlers.js';
import { createCallerLoader, createTokenVerifier } from './services/accessTokens.js';

const SECURITY_HEADERS = new Map([
    ['Cache-Control', 'no-store'],
    ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
    ['Strict-Transport-Security', 'max-age=31536000'],
    ['X-Content-Type-Options', 'nosniff'],
]);

const setSecurityHeaders = (request, response, next) => {
    response.setHeaders(SECURITY_HEADERS);
    next();
};

export const createApp = dependencies => {
    const verifyAccessToken = createTokenVerifier(dependencies.config);
    const loadCaller = createCallerLoader(dependencies.db);
    const app = express();
    app.set('trust proxy', dependencies.config.trustProxy);
    // Every response is no-store, so an ETag would never be revalidated.
    app.set('etag', false);

    app.use(createRequestLogger(dependencies.logger));
    app.use(setSecurityHeaders);
    for (const route of routes) {
        app[route.method.toLowerCase()](
            route.path,
            createRouteHandlers(route, { ...dependencies, verifyAccessToken, loadCaller }),
        );
    }
    app.use(rejectUnknownRoute);
    app.use(createErrorHandler(dependencies.logger));
    return app;
};
