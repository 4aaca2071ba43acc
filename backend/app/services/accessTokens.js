import DataLoader from 'dataloader';
import jwt from 'jsonwebtoken';
import { ApiError } from '../errors.js';
import { findCallersAndSettings } from '../models/authSessions.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

const toEpochSeconds = date => Math.floor(date.getTime() / 1000);

export const signAccessToken = (session, { config, now }) =>
    jwt.sign({ sid: session.id, iat: toEpochSeconds(now) }, config.tokenKey, {
        subject: session.userId,
        expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
    });

/** Checks the signature and expiry only. */
export const verifyAccessToken = (accessToken, { config, now }) => {
    try {
        const claims = jwt.verify(accessToken, config.tokenKey, {
            algorithms: ['HS256'],
            clockTimestamp: toEpochSeconds(now),
        });
        return { userId: claims.sub, sessionId: claims.sid };
    } catch {
        throw new ApiError('UNAUTHENTICATED', 'The access token is missing, malformed or expired');
    }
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
