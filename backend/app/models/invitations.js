import sql from 'sql-template-tag';

/** Serializes concurrent runs until the transaction ends. */
export const lockInvitations = db =>
    db.execute(sql`LOCK TABLE invitations IN SHARE ROW EXCLUSIVE MODE`);

/**
 * Gives unscheduled invitations send times `intervalMs` apart, after those of any earlier run.
 * @param {{now: Date, intervalMs: number, limit?: number}} options
 * @returns {Promise<{userId: string, sendAt: Date}[]>} In order of `sendAt`.
 */
export const scheduleInvitations = (db, { now, intervalMs, limit }) => {
    const interval = sql`(${intervalMs} * interval '1 millisecond')`;
    return db.queryRows(sql`
        WITH unscheduled AS (
            SELECT id, row_number() OVER (ORDER BY member_no) - 1 AS index
            FROM invitations JOIN accounts ON id = account_id JOIN users USING (id)
            WHERE send_at IS NULL AND active AND password_hash IS NULL
            ORDER BY index LIMIT ${limit}
        ), scheduled AS (
            UPDATE invitations
            SET send_at = index * ${interval}
                + (SELECT greatest(${now}, max(send_at) + ${interval}) FROM invitations)
            FROM unscheduled WHERE id = account_id
            RETURNING account_id, send_at
        )
        SELECT account_id AS "userId", send_at AS "sendAt" FROM scheduled ORDER BY send_at`);
};

export const deleteUnscheduledInvitation = (db, userId) =>
    db.execute(sql`DELETE FROM invitations WHERE account_id = ${userId} AND send_at IS NULL`);
