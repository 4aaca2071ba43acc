import { pino } from 'pino';

// An allowlist, because library errors attach row values, request bodies and connection objects.
const serializeError = error => ({
    type: error.name,
    code: error.code,
    message: error.message,
    stack: error.stack,
});

export const createLogger = (level, destination) =>
    pino({ level, serializers: { err: serializeError } }, destination);
