import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';

/**
 * @typedef {object} RateLimit
 * @property {string} name Routes that share a name share a counter.
 * @property {number} maxAttempts
 * @property {number} windowSeconds
 * @property {(attempt: {input: object, request: import('express').Request}) => string} getKey
 * @property {boolean} [isCounted] False on a route that only clears the counter. Default true.
 * @property {boolean} [isClearedOnSuccess]
 */

/** @param {RateLimit} limit */
export const createRateLimiter = (limit, db) => {
    const {
        name,
        maxAttempts,
        windowSeconds,
        getKey,
        isCounted = true,
        isClearedOnSuccess,
    } = limit;
    const counters = new RateLimiterPostgres({
        storeClient: db,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: maxAttempts,
        duration: windowSeconds,
    });
    // Hashed to fit the key column and to keep addresses out of the table.
    const hashKey = attempt => hash('sha256', String(getKey(attempt)));

    const createLimitError = ({ msBeforeNext }) =>
        new ApiError(
            'TOO_MANY_REQUESTS',
            `Rate limit "${name}" allows ${maxAttempts} attempts in ${windowSeconds} seconds`,
            { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) },
        );

    return {
        recordAttempt: async attempt => {
            if (isCounted) {
                await counters.consume(hashKey(attempt)).catch(rejection => {
                    throw rejection instanceof RateLimiterRes
                        ? createLimitError(rejection)
                        : rejection;
                });
            }
        },
        recordSuccess: async attempt => {
            if (isClearedOnSuccess) {
                await counters.delete(hashKey(attempt));
            }
        },
    };
};
