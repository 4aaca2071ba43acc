import sql from 'sql-template-tag';
import { RULE_SETTINGS_COLUMNS } from './settings.js';

/**
 * Runs for every signed-in request, so the same statement also reads the gym's settings.
 * @returns {Promise<{caller: import('../context.js').Caller, settings: object}[]>}
 */
export const findCallersAndSettings = async (db, sessionIds) => {
    const rows = await db.queryRows(sql`
        SELECT users.id, role, onboarded, auth_sessions.id AS "sessionId", ${RULE_SETTINGS_COLUMNS}
        FROM auth_sessions JOIN users ON users.id = user_id CROSS JOIN settings
        WHERE auth_sessions.id = ANY(${sessionIds}) AND active`);
    return rows.map(({ id, role, onboarded, sessionId, ...settings }) => ({
        caller: { id, role, onboarded, sessionId },
        settings,
    }));
};

export const insertAuthSession = (db, { userId, now }) =>
    db.queryRow(sql`
        INSERT INTO auth_sessions (user_id, created_at, refreshed_at)
        VALUES (${userId}, ${now}, ${now})
        RETURNING id, user_id AS "userId"`);

export const lockAuthSessionByToken = (db, tokenHash) =>
    db.queryRow(sql`
        SELECT id, user_id AS "userId", created_at AS "createdAt", refreshed_at AS "refreshedAt",
            last_used_token_hash AS "lastUsedTokenHash", parent_token_hash AS "parentTokenHash"
        FROM refresh_tokens JOIN auth_sessions ON id = session_id
        WHERE token_hash = ${tokenHash}
        FOR UPDATE OF auth_sessions`);

export const markAuthSessionRefreshed = (db, { id, tokenHash, now }) =>
    db.execute(sql`
        UPDATE auth_sessions SET last_used_token_hash = ${tokenHash}, refreshed_at = ${now}
        WHERE id = ${id}`);

export const insertRefreshToken = (db, { sessionId, tokenHash, parentTokenHash }) =>
    db.execute(sql`
        INSERT INTO refresh_tokens (session_id, token_hash, parent_token_hash)
        VALUES (${sessionId}, ${tokenHash}, ${parentTokenHash})`);

export const deleteAuthSession = (db, id) =>
    db.execute(sql`DELETE FROM auth_sessions WHERE id = ${id}`);

export const deleteUserAuthSessions = (db, { userId, exceptSessionId }) =>
    db.execute(sql`
        DELETE FROM auth_sessions
        WHERE user_id = ${userId} AND id IS DISTINCT FROM ${exceptSessionId}`);

export const deleteAuthSessionsIdleSince = (db, cutoff) =>
    db.execute(sql`DELETE FROM auth_sessions WHERE refreshed_at < ${cutoff}`);
