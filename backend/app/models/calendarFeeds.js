import sql from 'sql-template-tag';

/**
 * @typedef {object} CalendarEntry
 * @property {string} id
 * @property {Date} start
 * @property {Date} end
 * @property {number} revision
 * @property {string} status
 * @property {?string} title The group window's.
 * @property {?string} providerName Null in a provider's own feed.
 * @property {boolean} isClinical The provider is or was a doctor or physio.
 */

const IS_CLINICAL = sql`EXISTS (SELECT FROM clinical_role_grants WHERE user_id = bookings.provider_id)`;

export const findFeedToken = async (db, userId) =>
    (await db.queryRow(sql`SELECT token FROM calendar_feeds WHERE user_id = ${userId}`))?.token;

export const findFeedOwner = (db, token) =>
    db.queryRow(sql`
        SELECT id, role FROM calendar_feeds JOIN users ON id = user_id
        WHERE token = ${token} AND active AND role <> 'staff'`);

export const insertCalendarFeed = (db, userId) =>
    db.execute(sql`INSERT INTO calendar_feeds (user_id) VALUES (${userId}) ON CONFLICT DO NOTHING`);

export const deleteCalendarFeed = (db, userId) =>
    db.execute(sql`DELETE FROM calendar_feeds WHERE user_id = ${userId}`);

export const findMemberCalendar = (db, { userId, since }) =>
    db.queryRows(sql`
        SELECT bookings.id, bookings.starts_at AS start, bookings.ends_at AS end, bookings.revision,
            status, title, provider.name AS "providerName", ${IS_CLINICAL} AS "isClinical"
        FROM bookings
        LEFT JOIN group_windows ON group_windows.id = group_window_id
        LEFT JOIN users AS provider ON provider.id = bookings.provider_id
        WHERE member_id = ${userId} AND bookings.starts_at >= ${since}`);

export const findProviderCalendar = (db, { userId, since }) =>
    db.queryRows(sql`
        SELECT id, starts_at AS start, ends_at AS end, revision, status, NULL AS title,
            ${IS_CLINICAL} AS "isClinical"
        FROM bookings
        WHERE provider_id = ${userId} AND starts_at >= ${since} AND group_window_id IS NULL
        UNION ALL
        SELECT id, starts_at, ends_at, revision,
            CASE WHEN cancelled THEN 'cancelled' ELSE 'confirmed' END, title, false
        FROM group_windows
        WHERE provider_id = ${userId} AND starts_at >= ${since}`);
