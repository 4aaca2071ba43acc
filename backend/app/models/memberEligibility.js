import sql from 'sql-template-tag';
import { selectUnexpiredBatches } from './creditBatches.js';
import { aggregateRows, matchOverlap } from './fragments.js';
import { MEMBERSHIP_STATUS_COLUMNS } from './memberships.js';

/**
 * @typedef {object} MemberEligibility Everything about a member that decides what they can book.
 * @property {string} id
 * @property {boolean} active
 * @property {object[]} memberships The unexpired ones.
 * @property {import('@kettlebook/domain/records.js').CreditBatch[]} batches The unexpired ones.
 * @property {{id: string, start: string, end: string}[]} busyIntervals Bookings that have not ended.
 */

const selectUnexpiredMemberships = (memberId, today) => sql`
    SELECT ${MEMBERSHIP_STATUS_COLUMNS} FROM memberships
    WHERE member_id = ${memberId} AND end_date >= ${today}`;

const selectBookedIntervals = (memberId, now) => sql`
    SELECT id, starts_at AS start, ends_at AS end FROM bookings
    WHERE member_id = ${memberId} AND status <> 'cancelled'
        AND ${matchOverlap('bookings', { start: now, end: null })}`;

/** @returns {Promise<MemberEligibility>} */
export const findMemberEligibility = (db, { memberId, now, today }) =>
    db.queryRow(sql`
        SELECT id, active AND role = 'member' AS active,
            ${aggregateRows(selectUnexpiredMemberships(memberId, today))} AS memberships,
            ${aggregateRows(selectUnexpiredBatches(memberId, today))} AS batches,
            ${aggregateRows(selectBookedIntervals(memberId, now))} AS "busyIntervals"
        FROM users
        WHERE id = ${memberId}`);
