import sql from 'sql-template-tag';
import { matchScope } from './bookings.js';
import { countUpToLimit, includeIf, matchStartWithin } from './fragments.js';
import { IS_PROVIDER } from './users.js';

const matchProvider = providerId => includeIf(providerId, sql`AND provider_id = ${providerId}`);

/** The non-cancelled bookings that start within `interval`, of one provider or of all. */
export const selectCountedBookings = ({ interval, providerId }) => sql`
    SELECT starts_at, ends_at, provider_id, member_id, type, status FROM bookings
    WHERE status <> 'cancelled' AND ${matchStartWithin('bookings', interval)}
        ${matchProvider(providerId)}`;

/** A group window counts as one session even when it is empty. */
export const selectCountedWindows = ({ interval, providerId }) => sql`
    SELECT starts_at, ends_at, provider_id FROM group_windows
    WHERE NOT cancelled AND ${matchStartWithin('group_windows', interval)}
        ${matchProvider(providerId)}`;

/**
 * @param {{dayStarts: Date[]}} scope The first instant of each day of `scope.interval`.
 * @returns {Promise<{dayIndex: number, sessions: number, attended: number, noShows: number}[]>}
 *   A day can have no row or two: one for its bookings and one for its windows.
 */
export const countSessionsByDay = (db, { dayStarts, ...scope }) =>
    db.queryRows(sql`
        SELECT width_bucket(starts_at, ${dayStarts}::timestamptz[]) - 1 AS "dayIndex",
            count(*) FILTER (WHERE type = 'trainer')::integer AS sessions,
            count(*) FILTER (WHERE status = 'attended')::integer AS attended,
            count(*) FILTER (WHERE status = 'no_show')::integer AS "noShows"
        FROM (${selectCountedBookings(scope)}) AS counted_bookings
        GROUP BY 1
        UNION ALL
        SELECT width_bucket(starts_at, ${dayStarts}::timestamptz[]) - 1, count(*)::integer, 0, 0
        FROM (${selectCountedWindows(scope)}) AS counted_windows
        GROUP BY 1`);

const selectPendingBookings = ({ now, providerId }) =>
    sql`SELECT FROM bookings WHERE ${matchScope('needsAction', now)} ${matchProvider(providerId)}`;

export const countClientsAndPendingActions = (db, { now, ...scope }) =>
    db.queryRow(sql`
        SELECT
            (SELECT count(DISTINCT member_id)::integer
             FROM (${selectCountedBookings(scope)}) AS counted_bookings) AS "clientCount",
            ${countUpToLimit(selectPendingBookings({ now, ...scope }))} AS "needsActionCount"`);

export const findSetupProgress = db =>
    db.queryRow(sql`
        SELECT EXISTS (SELECT FROM users WHERE ${IS_PROVIDER}) AS provider,
            EXISTS (SELECT FROM availability_rules) AS hours,
            EXISTS (SELECT FROM users WHERE role = 'member') AS member,
            EXISTS (SELECT FROM memberships) AS membership,
            EXISTS (SELECT FROM credit_batches) AS credits`);
