import sql from 'sql-template-tag';
import { assignDefinedColumns, matchStartWithin } from './fragments.js';
import { matchSuspended } from './timeOff.js';
import { PROVIDER_JSON } from './users.js';

const SELECT_AVAILABILITY = sql`
    SELECT starts_at AS start, capacity, booked_count AS "bookedCount", cancelled,
        provider_id AS "providerId", ${matchSuspended('group_windows')} AS suspended`;

const FROM_WINDOWS = sql`FROM group_windows LEFT JOIN users AS provider ON provider.id = provider_id`;

const SELECT_GROUP_WINDOWS = sql`
    ${SELECT_AVAILABILITY}, group_windows.id, title, ends_at AS end, series_id AS "seriesId",
        ${PROVIDER_JSON} AS provider
    ${FROM_WINDOWS}`;

/** Only the fields that decide whether each window that starts within `interval` can be booked. */
export const findWindowAvailability = (db, interval) =>
    db.queryRows(sql`
        ${SELECT_AVAILABILITY} ${FROM_WINDOWS} WHERE ${matchStartWithin('group_windows', interval)}`);

export const findGroupWindow = (db, id) =>
    db.queryRow(sql`${SELECT_GROUP_WINDOWS} WHERE group_windows.id = ${id}`);

/** The windows that start within `interval` and are not cancelled. */
export const findGroupWindows = (db, interval) =>
    db.queryRows(sql`
        ${SELECT_GROUP_WINDOWS}
        WHERE NOT cancelled AND ${matchStartWithin('group_windows', interval)}
        ORDER BY starts_at, group_windows.id`);

/** The later windows of the same series that are not cancelled. */
export const findFollowingWindows = (db, { seriesId, start }) =>
    db.queryRows(sql`
        ${SELECT_GROUP_WINDOWS}
        WHERE NOT cancelled AND series_id = ${seriesId} AND starts_at > ${start}`);

export const insertGroupWindow = (db, { title, providerId, start, end, capacity, seriesId }) =>
    db.queryRow(sql`
        INSERT INTO group_windows (title, provider_id, starts_at, ends_at, capacity, series_id)
        VALUES (${title}, ${providerId}, ${start}, ${end}, ${capacity}, ${seriesId})
        RETURNING id`);

export const adjustBookedCount = (db, id, delta) =>
    db.enqueue(
        sql`UPDATE group_windows SET booked_count = booked_count + ${delta} WHERE id = ${id}`,
    );

export const updateGroupWindow = (db, id, { title, providerId, start, end, capacity, cancelled }) =>
    db.execute(sql`
        UPDATE group_windows SET revision = revision + 1, ${assignDefinedColumns({
            title,
            provider_id: providerId,
            starts_at: start,
            ends_at: end,
            capacity,
            cancelled,
        })}
        WHERE id = ${id}`);
