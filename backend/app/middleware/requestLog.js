import { randomUUID } from 'node:crypto';
import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

const assignRequestId = (request, response) => {
    const requestId = randomUUID();
    response.setHeader('X-Request-Id', requestId);
    return requestId;
};

/** Logs the route pattern and never the URL, headers or body, which can hold secrets or search text. */
export const createRequestLogger = logger =>
    pinoHttp({
        logger,
        genReqId: assignRequestId,
        wrapSerializers: false,
        serializers: {
            req: request => ({ id: request.id, method: request.method }),
            res: response => ({ status: response.statusCode, route: response.req.route?.path }),
            err: serializeError,
        },
    });
