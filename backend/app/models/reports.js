import sql from 'sql-template-tag';
import { selectAvailabilityRules } from './availabilityRules.js';
import { selectCountedBookings, selectCountedWindows } from './dashboard.js';
import { aggregateRows, queryPage } from './fragments.js';
import { selectMergedTimeOff } from './timeOff.js';
import { IS_PROVIDER, MEMBER_JSON, selectPhotoUrl } from './users.js';

/** One row per provider who is active or has a session within `interval`. */
export const findProviderActivity = (db, interval) =>
    db.queryRows(sql`
        WITH totals AS (
            SELECT provider_id,
                count(*) FILTER (WHERE is_session)::integer AS sessions,
                count(*) FILTER (WHERE status = 'attended')::integer AS attended,
                count(*) FILTER (WHERE status = 'no_show')::integer AS no_shows,
                sum(ends_at - starts_at) FILTER (WHERE is_session) AS booked_time
            FROM (
                SELECT provider_id, starts_at, ends_at, type = 'trainer' AS is_session, status
                FROM (${selectCountedBookings({ interval })}) AS counted_bookings
                UNION ALL
                SELECT provider_id, starts_at, ends_at, true, NULL
                FROM (${selectCountedWindows({ interval })}) AS counted_windows
            ) AS activity
            GROUP BY provider_id
        )
        SELECT users.id, name, role, ${selectPhotoUrl('users')} AS "photoUrl",
            coalesce(sessions, 0) AS sessions, coalesce(attended, 0) AS attended,
            coalesce(no_shows, 0) AS "noShows",
            coalesce(extract(epoch FROM booked_time) / 60, 0) AS "bookedMinutes",
            ${aggregateRows(selectAvailabilityRules(sql`users.id`))} AS rules,
            ${aggregateRows(selectMergedTimeOff(sql`users.id`, interval))} AS "timeOff"
        FROM (
            SELECT provider_id AS id FROM totals
            UNION
            SELECT id FROM users WHERE ${IS_PROVIDER} AND active
        ) AS reported
        JOIN users USING (id)
        LEFT JOIN totals ON totals.provider_id = users.id
        ORDER BY name, users.id`);

const IS_ACTIVE_MEMBER = sql`member.active AND member.role = 'member'`;

/** Memberships that end within the range and have no later one. */
export const findExpiringMembershipPage = (db, { from, to, page }) =>
    queryPage(
        db,
        sql`SELECT ending.id, ${MEMBER_JSON} AS member, plan_name AS "planName", end_date AS "endDate"
            FROM memberships AS ending JOIN users AS member ON member.id = member_id
            WHERE end_date BETWEEN ${from} AND ${to} AND status <> 'cancelled' AND ${IS_ACTIVE_MEMBER}
                AND NOT EXISTS (
                    SELECT FROM memberships
                    WHERE member_id = member.id AND status <> 'cancelled'
                        AND end_date > ending.end_date)
            ORDER BY end_date, ending.id`,
        page,
    );

export const findExpiringCreditPage = (db, { from, to, page }) =>
    queryPage(
        db,
        sql`SELECT credit_batches.id, ${MEMBER_JSON} AS member, remaining, valid_until AS "validUntil"
            FROM credit_batches JOIN users AS member ON member.id = member_id
            WHERE valid_until BETWEEN ${from} AND ${to} AND remaining > 0 AND ${IS_ACTIVE_MEMBER}
            ORDER BY valid_until, credit_batches.id`,
        page,
    );
