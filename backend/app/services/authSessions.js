import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@kettlebook/domain';
import { revokeSockets } from '../live/events.js';
import {
    deleteAuthSession,
    deleteUserAuthSessions,
    insertAuthSession,
    insertRefreshToken,
    lockAuthSessionByToken,
    markAuthSessionRefreshed,
} from '../models/authSessions.js';
import { findSettings } from '../models/settings.js';
import { findUser } from '../models/users.js';
import { signAccessToken } from './accessTokens.js';

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
const SESSION_MAX_AGE_MS = 180 * DAY_MS;
const REFRESH_TOKEN_BYTES = 32;

const hashToken = token => hash('sha256', token);

const issueTokens = async ({ session, parentTokenHash }, { db, config, now }) => {
    const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
    await insertRefreshToken(db, {
        sessionId: session.id,
        tokenHash: hashToken(refreshToken),
        parentTokenHash,
    });
    const accessToken = signAccessToken(session, { config, now });
    const [user, settings] = await Promise.all([findUser(db, session.userId), findSettings(db)]);
    return { accessToken, refreshToken, user, settings };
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
