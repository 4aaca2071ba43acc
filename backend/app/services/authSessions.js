import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@kettlebook/domain';
import jwt from 'jsonwebtoken';
import { ApiError } from '../errors.js';
import { revokeSockets } from '../live/events.js';
import {
    deleteAuthSession,
    deleteUserAuthSessions,
    findCallerAndSettings,
    insertAuthSession,
    insertRefreshToken,
    lockAuthSessionByToken,
    markAuthSessionRefreshed,
} from '../models/authSessions.js';
import { findUser } from '../models/users.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
const SESSION_MAX_AGE_MS = 180 * DAY_MS;
const REFRESH_TOKEN_BYTES = 32;

const toEpochSeconds = date => Math.floor(date.getTime() / 1000);
const hashToken = token => hash('sha256', token);

const issueTokens = async ({ session, parentTokenHash }, { db, config, now }) => {
    const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
    await insertRefreshToken(db, {
        sessionId: session.id,
        tokenHash: hashToken(refreshToken),
        parentTokenHash,
    });
    const accessToken = jwt.sign({ sid: session.id, iat: toEpochSeconds(now) }, config.tokenKey, {
        subject: session.userId,
        expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS,
    });
    return { accessToken, refreshToken, user: await findUser(db, session.userId) };
};

export const startAuthSession = async (userId, context) => {
    const session = await insertAuthSession(context.db, { userId, now: context.now });
    return issueTokens({ session, parentTokenHash: null }, context);
};

export const endAuthSession = async ({ userId, sessionId }, context) => {
    await deleteAuthSession(context.db, sessionId);
    revokeSockets({ userId, sessionId }, context);
};

export const endUserAuthSessions = async ({ userId, exceptSessionId }, context) => {
    await deleteUserAuthSessions(context.db, { userId, exceptSessionId });
    revokeSockets({ userId, exceptSessionId }, context);
};

/**
 * Accepts the last used token, in case its response was lost, and that token's direct successors.
 * Any other token of the session is a replay, which ends the session.
 * @returns {Promise<object | null>} Null if refused. Throwing would roll back the session's deletion.
 */
export const rotateRefreshToken = async (refreshToken, context) => {
    const { db, now } = context;
    const tokenHash = hashToken(refreshToken);
    const session = await lockAuthSessionByToken(db, tokenHash);
    if (!session) {
        return null;
    }
    const isReplay = ![tokenHash, session.parentTokenHash].includes(session.lastUsedTokenHash);
    const isExpired =
        now - session.refreshedAt > SESSION_IDLE_TIMEOUT_MS ||
        now - session.createdAt > SESSION_MAX_AGE_MS;
    if (isReplay || isExpired) {
        await endAuthSession({ userId: session.userId, sessionId: session.id }, context);
        return null;
    }
    await markAuthSessionRefreshed(db, { id: session.id, tokenHash, now });
    return issueTokens({ session, parentTokenHash: tokenHash }, context);
};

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

/** Reads the session and role from the database, so that revocation applies to the next request. */
export const authenticateAccessToken = async (accessToken, context) => {
    const { sessionId } = verifyAccessToken(accessToken, context);
    const callerAndSettings = await findCallerAndSettings(context.db, sessionId);
    if (!callerAndSettings) {
        throw new ApiError('UNAUTHENTICATED', "The access token's session has ended");
    }
    return callerAndSettings;
};
