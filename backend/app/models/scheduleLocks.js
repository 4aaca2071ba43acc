import sql from 'sql-template-tag';

const GYM_LOCK_KEY = 'gym';

const toLockKeys = (kind, ids) =>
    ids
        .filter(Boolean)
        .sort()
        .map(id => `${kind}:${id}`);

/**
 * Serializes writes to the schedule until the transaction ends. A provider's busy time spans three
 * tables, which no constraint covers. Call it before reading what the write depends on.
 *
 * The fixed order prevents deadlocks: gym, providers, windows, members. A second call in one
 * transaction may add only later kinds. A member's lock also guards their memberships and credit batches.
 *
 * @param {object} targets Null ids are ignored.
 * @param {boolean} [targets.wholeGym] Excludes every other schedule write. For rare changes, such
 *   as a closure, that find out which rows they affect only after locking.
 */
export const lockSchedule = (
    db,
    { wholeGym = false, providerIds = [], windowIds = [], memberIds = [] },
) => {
    const lockKeys = [
        GYM_LOCK_KEY,
        ...toLockKeys('provider', providerIds),
        ...toLockKeys('window', windowIds),
        ...toLockKeys('member', memberIds),
    ];
    return db.enqueue(sql`
        SELECT CASE WHEN lock_key = ${GYM_LOCK_KEY} AND NOT ${wholeGym}
            THEN pg_advisory_xact_lock_shared(hashtextextended(lock_key, 0))
            ELSE pg_advisory_xact_lock(hashtextextended(lock_key, 0)) END
        FROM unnest(${lockKeys}::text[]) AS lock_key`);
};
