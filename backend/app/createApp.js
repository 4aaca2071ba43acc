import express from 'express';
import helmet from 'helmet';
import { routes } from '../routes/index.js';
import { handleError, rejectUnknownRoute } from './middleware/errorResponses.js';
import { createRequestLogger } from './middleware/requestLog.js';
import { createRouteHandlers } from './middleware/routeHandlers.js';

export const createApp = dependencies => {
    const app = express();
    app.set('trust proxy', dependencies.config.trustProxy);
    // Every response is no-store, so an ETag would never be revalidated.
    app.set('etag', false);

    app.use(createRequestLogger(dependencies.logger));
    app.use(helmet());
    for (const route of routes) {
        app[route.method.toLowerCase()](route.path, createRouteHandlers(route, dependencies));
    }
    app.use(rejectUnknownRoute);
    app.use(handleError);
    return app;
};
