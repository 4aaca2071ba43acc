import sql, { raw } from 'sql-template-tag';
import { selectUnexpiredBatches } from './creditBatches.js';
import { aggregateRows, matchStartWithin } from './fragments.js';
import { selectMemberships } from './memberships.js';

/** Yields the rows of one snapshot without holding them all. `db` must be a transaction. */
async function* streamRows(db, cursorName, statement) {
    const cursor = raw(cursorName);
    await db.execute(sql`DECLARE ${cursor} NO SCROLL CURSOR FOR ${statement}`);
    let rows;
    do {
        rows = await db.queryRows(sql`FETCH 1000 FROM ${cursor}`);
        yield* rows;
    } while (rows.length > 0);
}

export const streamMembers = (db, today) =>
    streamRows(
        db,
        'member_export',
        sql`SELECT name, email, phone, dob, member_no AS "memberNo", active,
                ${aggregateRows(selectMemberships(sql`users.id`))} AS memberships,
                ${aggregateRows(selectUnexpiredBatches(sql`users.id`, today))} AS batches
            FROM users LEFT JOIN accounts USING (id)
            WHERE role = 'member' AND deleted_at IS NULL
            ORDER BY member_no`,
    );

export const streamBookings = (db, interval) =>
    streamRows(
        db,
        'booking_export',
        sql`SELECT bookings.starts_at AS start, bookings.ends_at AS end, type, status,
                member.name AS "memberName", member.member_no AS "memberNo",
                provider.name AS "providerName", group_windows.title,
                credit_restored AS "creditRestored", cancel_reason AS "cancelReason"
            FROM bookings
            JOIN users AS member ON member.id = bookings.member_id
            LEFT JOIN users AS provider ON provider.id = bookings.provider_id
            LEFT JOIN group_windows ON group_windows.id = group_window_id
            WHERE ${matchStartWithin('bookings', interval)}
            ORDER BY bookings.starts_at, bookings.id`,
    );
