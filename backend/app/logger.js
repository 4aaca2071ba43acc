import pino from 'pino';

// An allowlist, because library errors attach row values, request bodies and connection objects.
const serializeError = error => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
});

/** Lines are written asynchronously by default, and flushed when the process exits. */
export const createLogger = (level, destination = pino.destination({ sync: false })) =>
    pino({ level, serializers: { err: serializeError } }, destination);
