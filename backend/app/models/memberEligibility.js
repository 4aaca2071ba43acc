import sql from 'sql-template-tag';
import { selectUnexpiredBatches } from './creditBatches.js';
import { aggregateRows, matchOverlap } from './fragments.js';
import { selectMemberships } from './memberships.js';

const selectBookedIntervals = (memberId, interval) => sql`
    SELECT id, starts_at AS start, ends_at AS end FROM bookings
    WHERE member_id = ${memberId} AND status <> 'cancelled' AND ${matchOverlap('bookings', interval)}`;

/** Everything about a member that decides whether they can book within `interval`. */
export const findMemberEligibility = (db, { memberId, interval, today }) =>
    db.queryRow(sql`
        SELECT id, active AND role = 'member' AS active,
            ${aggregateRows(selectMemberships(memberId))} AS memberships,
            ${aggregateRows(selectUnexpiredBatches(memberId, today))} AS batches,
            ${aggregateRows(selectBookedIntervals(memberId, interval))} AS "busyIntervals"
        FROM users
        WHERE id = ${memberId}`);
