import sql from 'sql-template-tag';
import { includeIf, matchStartWithin, queryPage } from './fragments.js';
import { matchSuspended } from './timeOff.js';
import { MEMBER_JSON, PROVIDER_JSON } from './users.js';

/**
 * @typedef {object} BookingFilter Every property is optional, and they combine with AND.
 * @property {string} [memberId]
 * @property {string} [providerId]
 * @property {string} [groupWindowId]
 * @property {string} [seriesId]
 * @property {'trainer' | 'group'} [type]
 * @property {string} [status]
 * @property {import('@kettlebook/domain').Interval} [startsWithin]
 * @property {import('@kettlebook/domain').Interval} [overlaps] A null `end` is unbounded.
 */

const IS_OPEN = sql`status IN ('tentative', 'confirmed')`;

const IS_SUSPENDED = sql`${IS_OPEN} AND ${matchSuspended('bookings')}`;

const selectBookingsFrom = source => sql`
    SELECT bookings.id, type, status, bookings.starts_at AS start, bookings.ends_at AS end,
        bookings.member_id AS "memberId",
        ${MEMBER_JSON} AS member,
        bookings.provider_id AS "providerId", ${PROVIDER_JSON} AS provider,
        group_window_id AS "groupWindowId", group_windows.title,
        credit_batch_id AS "creditBatchId", credit_batches.valid_until AS "creditValidUntil",
        credit_restored AS "creditRestored", cancelled_by AS "cancelledBy",
        cancel_reason AS "cancelReason", updated_at AS "updatedAt", ${IS_SUSPENDED} AS suspended
    FROM ${source} AS bookings
    JOIN users AS member ON member.id = bookings.member_id
    JOIN credit_batches ON credit_batches.id = credit_batch_id
    LEFT JOIN users AS provider ON provider.id = bookings.provider_id
    LEFT JOIN group_windows ON group_windows.id = group_window_id`;

const SELECT_BOOKINGS = selectBookingsFrom(sql`bookings`);

// Plain comparisons, so that PostgreSQL uses the small indexes of open bookings and not a GiST one.
const matchOpenOverlap = ({ start, end }) =>
    sql`bookings.ends_at > ${start} AND bookings.starts_at < ${end ?? 'infinity'}`;

const matchFilter = ({
    memberId,
    providerId,
    groupWindowId,
    seriesId,
    type,
    status,
    startsWithin,
    overlaps,
}) => sql`
    ${includeIf(memberId, sql`AND bookings.member_id = ${memberId}`)}
    ${includeIf(providerId, sql`AND bookings.provider_id = ${providerId}`)}
    ${includeIf(groupWindowId, sql`AND group_window_id = ${groupWindowId}`)}
    ${includeIf(seriesId, sql`AND bookings.series_id = ${seriesId}`)}
    ${includeIf(type, sql`AND type = ${type}`)}
    ${includeIf(status, sql`AND status = ${status}`)}
    AND ${startsWithin ? matchStartWithin('bookings', startsWithin) : sql`true`}
    AND ${overlaps ? matchOpenOverlap(overlaps) : sql`true`}`;

export const matchScope = (scope, now) =>
    ({
        upcoming: sql`${IS_OPEN} AND bookings.ends_at > ${now}`,
        past: sql`bookings.starts_at <= ${now}
            AND (bookings.ends_at <= ${now} OR status IN ('attended', 'no_show'))`,
        needsAction: sql`${IS_OPEN} AND (status = 'tentative' OR bookings.starts_at <= ${now})`,
        all: sql`true`,
    })[scope];

const EARLIEST_FIRST = sql`ORDER BY bookings.starts_at, bookings.id`;
const ORDER_CLAUSES = {
    earliestFirst: EARLIEST_FIRST,
    latestFirst: sql`ORDER BY bookings.starts_at DESC, bookings.id DESC`,
    memberName: sql`ORDER BY member.search_text, bookings.id`,
};

export const findBooking = (db, id) =>
    db.queryRow(sql`${SELECT_BOOKINGS} WHERE bookings.id = ${id}`);

/** @param {BookingFilter} filter */
export const findBookings = (db, filter) =>
    db.queryRows(sql`${SELECT_BOOKINGS} WHERE true ${matchFilter(filter)} ${EARLIEST_FIRST}`);

export const findBookingPage = (db, { filter, scope, order, page, now }) =>
    queryPage(
        db,
        sql`${SELECT_BOOKINGS}
            WHERE ${matchScope(scope, now)} ${matchFilter(filter)}
            ${ORDER_CLAUSES[order]}`,
        page,
    );

/**
 * The tentative and confirmed bookings that match `filter`.
 * @param {BookingFilter} filter
 */
export const findOpenBookings = (db, filter) =>
    db.queryRows(sql`${SELECT_BOOKINGS} WHERE ${IS_OPEN} ${matchFilter(filter)} ${EARLIEST_FIRST}`);

const recordRevision = now => sql`updated_at = ${now}, revision = revision + 1`;

/** Runs an INSERT or UPDATE of one booking and returns the resulting Booking record. */
const writeBooking = (db, statement) =>
    db.queryRow(
        sql`WITH written AS (${statement} RETURNING *) ${selectBookingsFrom(sql`written`)}`,
    );

export const insertBooking = (db, { memberId, session, seriesId, status, creditBatchId, now }) =>
    writeBooking(
        db,
        sql`
        INSERT INTO bookings (member_id, provider_id, group_window_id, starts_at, ends_at,
            series_id, status, credit_batch_id, updated_at)
        VALUES (${memberId}, ${session.providerId}, ${session.groupWindowId}, ${session.start},
            ${session.end}, ${seriesId}, ${status}, ${creditBatchId}, ${now})`,
    );

export const updateBookingStatus = (db, { id, status, now }) =>
    writeBooking(
        db,
        sql`UPDATE bookings SET status = ${status}, ${recordRevision(now)} WHERE id = ${id}`,
    );

export const markBookingCancelled = (db, { id, reason, creditRestored, actorId, now }) =>
    writeBooking(
        db,
        sql`
        UPDATE bookings
        SET status = 'cancelled', cancel_reason = ${reason}, cancelled_by = ${actorId},
            credit_restored = ${creditRestored}, ${recordRevision(now)}
        WHERE id = ${id}`,
    );

export const updateBookingSession = (db, { id, session, status, creditBatchId, now }) =>
    writeBooking(
        db,
        sql`
        UPDATE bookings
        SET starts_at = ${session.start}, ends_at = ${session.end}, status = ${status},
            credit_batch_id = ${creditBatchId}, ${recordRevision(now)}
        WHERE id = ${id}`,
    );

/** Applies an edit of a group window to its non-cancelled bookings. */
export const updateWindowBookings = (db, { groupWindowId, providerId, now }) =>
    db.queryRows(sql`
        UPDATE bookings SET provider_id = ${providerId}, ${recordRevision(now)}
        WHERE group_window_id = ${groupWindowId} AND status <> 'cancelled'
        RETURNING id, member_id AS "memberId"`);
