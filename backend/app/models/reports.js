import sql from 'sql-template-tag';
import { selectWeeklyHours } from './availabilityRules.js';
import { selectCountedBookings, selectCountedWindows } from './dashboard.js';
import { aggregateRows, queryPage } from './fragments.js';
import { selectMergedTimeOff } from './timeOff.js';
import { IS_PROVIDER, MEMBER_JSON, selectPhotoUrl } from './users.js';

const selectBookingTotals = interval => sql`
    SELECT provider_id,
        count(*) FILTER (WHERE type = 'trainer') AS sessions,
        sum(ends_at - starts_at) FILTER (WHERE type = 'trainer') AS booked_time,
        count(*) FILTER (WHERE status = 'attended') AS attended,
        count(*) FILTER (WHERE status = 'no_show') AS no_shows
    FROM (${selectCountedBookings({ interval })}) AS counted_bookings
    GROUP BY provider_id`;

const selectWindowTotals = interval => sql`
    SELECT provider_id, count(*), sum(ends_at - starts_at), 0, 0
    FROM (${selectCountedWindows({ interval })}) AS counted_windows
    GROUP BY provider_id`;

/** One row per provider who is active or has a session within `interval`. */
export const findProviderActivity = (db, interval) =>
    db.queryRows(sql`
        WITH totals AS (
            SELECT provider_id, sum(sessions) AS sessions, sum(booked_time) AS booked_time,
                sum(attended) AS attended, sum(no_shows) AS no_shows
            FROM (
                ${selectBookingTotals(interval)}
                UNION ALL
                ${selectWindowTotals(interval)}
                UNION ALL
                SELECT id, 0, NULL, 0, 0 FROM users WHERE ${IS_PROVIDER} AND active
            ) AS activity
            GROUP BY provider_id
        )
        SELECT users.id, name, role, ${selectPhotoUrl('users')} AS "photoUrl",
            sessions, attended, no_shows AS "noShows",
            coalesce(extract(epoch FROM booked_time) / 60, 0) AS "bookedMinutes",
            ${aggregateRows(selectWeeklyHours(sql`users.id`))} AS rules,
            ${aggregateRows(selectMergedTimeOff(sql`users.id`, interval))} AS "timeOff"
        FROM totals JOIN users ON users.id = totals.provider_id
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
            WHERE valid_until BETWEEN ${from} AND ${to} AND has_remaining AND ${IS_ACTIVE_MEMBER}
            ORDER BY valid_until, credit_batches.id`,
        page,
    );
