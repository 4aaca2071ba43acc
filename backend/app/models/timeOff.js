import { PROVIDER_ROLES } from '@kettlebook/domain';
import sql, { raw } from 'sql-template-tag';
import { includeIf, matchOverlap, queryPage } from './fragments.js';

const COLUMNS = sql`id, provider_id AS "providerId", starts_at AS start, ends_at AS end`;

/** A provider's own time off, and the gym's closures. */
export const matchProviderTimeOff = providerId =>
    sql`(time_off.provider_id = ${providerId} OR time_off.provider_id IS NULL)`;

/**
 * True for a session of `table` if the gym is closed, or the `users` row joined as `provider` is away
 * or no longer an active provider. Derived, so it ends once the time off or the provider is replaced.
 */
export const matchSuspended = table => sql`(
    (provider.active AND provider.role = ANY(${PROVIDER_ROLES})) IS FALSE
    OR EXISTS (
        SELECT FROM time_off
        WHERE ${matchProviderTimeOff(sql`provider.id`)}
            AND tstzrange(time_off.starts_at, time_off.ends_at)
                && tstzrange(${raw(table)}.starts_at, ${raw(table)}.ends_at)))`;

export const findTimeOff = (db, id) =>
    db.queryRow(sql`SELECT ${COLUMNS} FROM time_off WHERE id = ${id}`);

export const insertTimeOff = (db, { providerId, start, end }) =>
    db.queryRow(sql`
        INSERT INTO time_off (provider_id, starts_at, ends_at)
        VALUES (${providerId}, ${start}, ${end})
        RETURNING ${COLUMNS}`);

/** With `providerId`, only that provider's time off and the gym's closures. */
export const findUnfinishedTimeOff = (db, { providerId, now, page }) =>
    queryPage(
        db,
        sql`SELECT ${COLUMNS}, (SELECT name FROM users WHERE id = provider_id) AS "providerName"
            FROM time_off
            WHERE ${matchOverlap('time_off', { start: now, end: null })}
                ${includeIf(providerId, sql`AND ${matchProviderTimeOff(providerId)}`)}
            ORDER BY starts_at, id`,
        page,
    );

/** A provider's time off and the gym's closures as disjoint intervals, clipped to `interval`. */
export const selectMergedTimeOff = (providerId, interval) => sql`
    SELECT greatest(lower(period), ${interval.start}) AS start,
        least(upper(period), ${interval.end}) AS end
    FROM unnest((
        SELECT range_agg(tstzrange(starts_at, ends_at)) FROM time_off
        WHERE ${matchProviderTimeOff(providerId)}
            AND ${matchOverlap('time_off', interval)}
    )) AS period`;

export const hasGymClosure = async (db, interval) =>
    Boolean(
        await db.queryRow(sql`
            SELECT FROM time_off
            WHERE provider_id IS NULL AND ${matchOverlap('time_off', interval)} LIMIT 1`),
    );

export const deleteTimeOff = (db, id) => db.execute(sql`DELETE FROM time_off WHERE id = ${id}`);
