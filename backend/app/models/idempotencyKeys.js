import sql from 'sql-template-tag';

/** @returns {Promise<boolean>} False if a committed request already used the key. */
export const claimIdempotencyKey = async (db, { callerId, key, route, now }) =>
    (await db.execute(sql`
        INSERT INTO idempotency_keys (caller_id, key, route, created_at)
        VALUES (${callerId}, ${key}, ${route}, ${now})
        ON CONFLICT DO NOTHING`)) === 1;

export const setIdempotencyRecord = (db, { callerId, key, recordId }) =>
    db.enqueue(sql`
        UPDATE idempotency_keys SET record_id = ${recordId}
        WHERE caller_id = ${callerId} AND key = ${key}`);

export const findIdempotencyKey = (db, { callerId, key }) =>
    db.queryRow(sql`
        SELECT route, record_id AS "recordId" FROM idempotency_keys
        WHERE caller_id = ${callerId} AND key = ${key}`);

export const deleteIdempotencyKeysBefore = (db, cutoff) =>
    db.execute(sql`DELETE FROM idempotency_keys WHERE created_at < ${cutoff}`);
