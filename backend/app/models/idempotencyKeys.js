import sql from 'sql-template-tag';

/** Waits for a concurrent transaction with the same key, and fails if that one commits. */
export const insertIdempotencyKey = (db, { callerId, key }, { route, recordId, now }) =>
    db.enqueue(sql`
        INSERT INTO idempotency_keys (caller_id, key, route, record_id, created_at)
        VALUES (${callerId}, ${key}, ${route}, ${recordId}, ${now})`);

export const findIdempotencyKey = (db, { callerId, key }) =>
    db.queryRow(sql`
        SELECT route, record_id AS "recordId" FROM idempotency_keys
        WHERE caller_id = ${callerId} AND key = ${key}`);

export const deleteIdempotencyKeysBefore = (db, cutoff) =>
    db.execute(sql`DELETE FROM idempotency_keys WHERE created_at < ${cutoff}`);
