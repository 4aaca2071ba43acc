import sql from 'sql-template-tag';

const COLUMNS = sql`id, kind, details, is_read AS "isRead", created_at AS "createdAt"`;

/** @returns {Promise<{id: string} | undefined>} Undefined if the deduplication key already exists. */
export const insertNotification = (db, { userId, kind, details, deduplicationKey, now }) =>
    db.queryRow(sql`
        INSERT INTO notifications (user_id, kind, details, deduplication_key, created_at)
        VALUES (${userId}, ${kind}, ${JSON.stringify(details)}, ${deduplicationKey}, ${now})
        ON CONFLICT DO NOTHING
        RETURNING id`);

export const findNotification = (db, id) =>
    db.queryRow(sql`SELECT ${COLUMNS}, user_id AS "userId" FROM notifications WHERE id = ${id}`);
