import { randomUUID } from 'node:crypto';

export const describeRequest = request => ({
    id: request.res.locals.requestId,
    method: request.method,
});

/** Logs the route pattern and never the URL, headers or body, which can hold secrets or search text. */
export const createRequestLogger = logger => (request, response, next) => {
    const startedAt = Date.now();
    response.locals.requestId = randomUUID();
    response.setHeader('X-Request-Id', response.locals.requestId);
    response.on('close', () =>
        logger.info(
            {
                req: describeRequest(request),
                res: { status: response.statusCode, route: request.route?.path },
                durationMs: Date.now() - startedAt,
            },
            'Request completed',
        ),
    );
    next();
};
