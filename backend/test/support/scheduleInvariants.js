import assert from 'node:assert/strict';
import sql from 'sql-template-tag';

// These queries share no SQL with the models, so that one mistake cannot affect both.
const LIVE_BOOKINGS = sql`(SELECT * FROM bookings WHERE status <> 'cancelled')`;
const OPEN_BOOKINGS = sql`(SELECT * FROM bookings WHERE status IN ('tentative', 'confirmed'))`;

const selectOverlaps = sessions => sql`
    WITH sessions (id, user_id, starts_at, ends_at) AS (${sessions})
    SELECT one.id, other.id AS other_id
    FROM sessions AS one JOIN sessions AS other USING (user_id)
    WHERE one.id < other.id AND one.starts_at < other.ends_at AND other.starts_at < one.ends_at`;

/** Each query selects the rows that violate its invariant. */
const createViolationQueries = now => ({
    "a member's bookings do not overlap": selectOverlaps(sql`
        SELECT id, member_id, starts_at, ends_at FROM ${LIVE_BOOKINGS} AS booking`),

    "a provider's bookings and windows do not overlap": selectOverlaps(sql`
        SELECT id, provider_id, starts_at, ends_at FROM ${LIVE_BOOKINGS} AS booking
        WHERE group_window_id IS NULL
        UNION ALL
        SELECT id, provider_id, starts_at, ends_at FROM group_windows WHERE NOT cancelled`),

    'bookedCount equals the live bookings and is within capacity': sql`
        SELECT id, booked_count, capacity FROM group_windows
        WHERE booked_count > capacity OR booked_count <> (
            SELECT count(*) FROM ${LIVE_BOOKINGS} AS booking
            WHERE group_window_id = group_windows.id)`,

    "a batch's remaining equals its ledger and is within its total": sql`
        SELECT id, remaining, total FROM credit_batches
        WHERE remaining NOT BETWEEN 0 AND total OR remaining IS DISTINCT FROM (
            SELECT sum(delta) FROM credit_ledger WHERE batch_id = credit_batches.id)`,

    'a booking costs one credit, or none once it is restored': sql`
        SELECT id, status, credit_restored FROM bookings
        WHERE (SELECT sum(delta) FROM credit_ledger WHERE booking_id = bookings.id)
            IS DISTINCT FROM CASE WHEN credit_restored THEN 0 ELSE -1 END`,

    'a batch is refunded only what it was charged': sql`
        SELECT booking_id, batch_id FROM credit_ledger WHERE booking_id IS NOT NULL
        GROUP BY booking_id, batch_id HAVING sum(delta) > 0`,

    'an open group booking matches its window': sql`
        SELECT booking.id FROM ${OPEN_BOOKINGS} AS booking
        JOIN group_windows AS parent ON parent.id = group_window_id
        WHERE parent.cancelled OR (booking.starts_at, booking.ends_at, booking.provider_id)
            IS DISTINCT FROM (parent.starts_at, parent.ends_at, parent.provider_id)`,

    'a booked member is not on the waitlist': sql`
        SELECT booking.id FROM ${LIVE_BOOKINGS} AS booking
        JOIN waitlist_entries USING (group_window_id, member_id)`,

    'no open booking overlaps time off': sql`
        SELECT booking.id FROM ${OPEN_BOOKINGS} AS booking
        JOIN time_off ON time_off.provider_id = booking.provider_id OR time_off.provider_id IS NULL
        WHERE booking.starts_at < time_off.ends_at AND time_off.starts_at < booking.ends_at`,

    'an inactive user has no upcoming booking': sql`
        SELECT booking.id FROM ${OPEN_BOOKINGS} AS booking
        JOIN users ON users.id IN (member_id, provider_id)
        WHERE ends_at > ${now} AND NOT active`,

    'no upcoming booking falls in a freeze': sql`
        SELECT booking.id FROM ${OPEN_BOOKINGS} AS booking JOIN memberships USING (member_id)
        WHERE ends_at > ${now} AND (
            memberships.status = 'frozen'
            OR (starts_at AT TIME ZONE (SELECT timezone FROM settings))::date
                BETWEEN freeze_start_date AND freeze_end_date)`,
});

/** Assumes that no batch has expired and that no request has sent `affected: 'keep'`. */
export const assertScheduleInvariants = async ({ db, clock }) => {
    for (const [invariant, query] of Object.entries(createViolationQueries(clock.getTime()))) {
        const rows = await db.queryRows(query);
        assert.equal(
            rows.length,
            0,
            `Invariant "${invariant}" is violated by ${JSON.stringify(rows)}`,
        );
    }
};
