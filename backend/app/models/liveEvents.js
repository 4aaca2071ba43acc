import sql from 'sql-template-tag';

export const LIVE_CHANNEL = 'live_events';

/** PostgreSQL delivers them to every listening process when, and only if, the transaction commits. */
export const notifyListeners = (db, envelopes) =>
    db.enqueue(sql`
        SELECT count(pg_notify(${LIVE_CHANNEL}, envelope::text))
        FROM json_array_elements(${JSON.stringify(envelopes)}) AS envelope`);
