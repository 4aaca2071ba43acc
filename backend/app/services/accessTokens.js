import DataLoader from 'dataloader';
import jwt from 'jsonwebtoken';
import { LRUCache } from 'lru-cache';
import { ApiError } from '../errors.js';
import { findCallersAndSettings } from '../models/authSessions.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const MAX_CACHED_TOKEN_COUNT = 10000;

const toEpochSeconds = date => Math.floor(date.getTime() / 1000);

export const signAccessToken = (session, { config, now }) =>
    jwt.sign({ sid: session.id, iat: toEpochSeconds(now) }, config.tokenKey, {
        subject: session.userId,
        expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
    });

const createTokenError = () =>
    new ApiError('UNAUTHENTICATED', 'The access token is missing, malformed or expired');

/** Returns a function that checks a token's signature, once per token, and its expiry on every call. */
export const createTokenVerifier = ({ tokenKey }) => {
    const decodeToken = accessToken => {
        try {
            return jwt.verify(accessToken, tokenKey, {
                algorithms: ['HS256'],
                ignoreExpiration: true,
            });
        } catch {
            throw createTokenError();
        }
    };
    const claimsByToken = new LRUCache({ max: MAX_CACHED_TOKEN_COUNT, memoMethod: decodeToken });

    return (accessToken, now) => {
        const claims = claimsByToken.memo(accessToken);
        if (claims.exp <= toEpochSeconds(now)) {
            throw createTokenError();
        }
        return { userId: claims.sub, sessionId: claims.sid };
    };
};

/**
 * Returns a function that reads a session's caller and the settings. Nothing is cached, so a
 * revocation applies to the next request; requests that arrive together share one query.
 */
export const createCallerLoader = db => {
    const loadBatch = async sessionIds => {
        const results = await findCallersAndSettings(db, sessionIds);
        const resultsBySessionId = new Map(
            results.map(result => [result.caller.sessionId, result]),
        );
        return sessionIds.map(
            id =>
                resultsBySessionId.get(id) ??
                new ApiError('UNAUTHENTICATED', "The access token's session has ended"),
        );
    };
    const loader = new DataLoader(loadBatch, {
        cache: false,
        batchScheduleFn: dispatch => setImmediate(dispatch),
    });
    return sessionId => loader.load(sessionId);
};
