import express from 'express';
import { runInTransaction } from '../context.js';
import { validateInput } from '../errors.js';
import { createAuthorizer } from './authorization.js';
import { createIdempotently, readIdempotencyKey } from './idempotency.js';
import { createMultipartParser, encodeUploadedPhotos } from './photoUpload.js';
import { createRateLimiter } from './rateLimiter.js';

const MAX_JSON_BYTES = 100 * 1024;
// Parses any Content-Type, because a body that was skipped would look like a request with no changes.
const parseJsonBody = express.json({ limit: MAX_JSON_BYTES, type: () => true });

const readInput = (request, schema) => {
    const { settings, today } = request.context;
    const query = ['GET', 'DELETE'].includes(request.method) ? request.query : {};
    return validateInput(
        schema,
        { ...query, ...request.body, ...request.params },
        { country: settings?.country, today },
    );
};

const callController = (route, request, input) => {
    const { controller, method, isTransactional = method !== 'GET' } = route;
    if (!isTransactional) {
        return controller(input, request.context);
    }
    const idempotencyKey = route.readCreated && readIdempotencyKey(request);
    return idempotencyKey
        ? createIdempotently({ route, input, idempotencyKey }, request.context)
        : runInTransaction(request.context, context => controller(input, context));
};

const sendResult = (route, response, result) => {
    if (result === undefined) {
        response.status(204).end();
    } else if (route.contentType) {
        response.type(route.contentType).send(result);
    } else {
        response.status(route.readCreated ? 201 : 200).json(result);
    }
};

const createResponder = (route, dependencies) => {
    const rateLimiters = (route.rateLimits ?? []).map(limit =>
        createRateLimiter(limit, dependencies.db),
    );

    return async (request, response) => {
        const input = readInput(request, route.schema);
        const attempt = { input, request };
        for (const rateLimiter of rateLimiters) {
            await rateLimiter.recordAttempt(attempt);
        }
        if (route.upload) {
            input.photos = await encodeUploadedPhotos(request);
        }
        const result = await callController(route, request, input);
        for (const rateLimiter of rateLimiters) {
            await rateLimiter.recordSuccess(attempt);
        }

        sendResult(route, response, result);
    };
};

/** @param {import('../../routes/index.js').Route} route */
export const createRouteHandlers = (route, dependencies) => [
    // First, so that an unauthorized request's body is never buffered.
    createAuthorizer(route, dependencies),
    ...(route.upload ? [createMultipartParser(route.upload)] : []),
    ...(route.method === 'GET' ? [] : [parseJsonBody]),
    createResponder(route, dependencies),
];
