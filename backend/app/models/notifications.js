import sql from 'sql-template-tag';
import { countUpToLimit, queryPage } from './fragments.js';

const COLUMNS = sql`id, kind, details, is_read AS "isRead", created_at AS "createdAt"`;

const createInsertStatement = ({ userId, kind, details, deduplicationKey, now }) => sql`
    INSERT INTO notifications (user_id, kind, details, deduplication_key, created_at)
    VALUES (${userId}, ${kind}, ${JSON.stringify(details)}, ${deduplicationKey}, ${now})`;

/** @returns {Promise<{id: string} | undefined>} Undefined if the deduplication key already exists. */
export const insertNotification = (db, notification) =>
    db.queryRow(sql`${createInsertStatement(notification)} ON CONFLICT DO NOTHING RETURNING id`);

/** Like insertNotification, without waiting for the id. */
export const enqueueNotificationInsert = (db, notification) =>
    db.enqueue(createInsertStatement(notification));

export const findNotification = (db, id) =>
    db.queryRow(sql`SELECT ${COLUMNS}, user_id AS "userId" FROM notifications WHERE id = ${id}`);

// The member's name is joined rather than stored, so that deleting their account removes it.
const selectNotifications = userId => sql`
    SELECT ${COLUMNS},
        (SELECT name FROM users WHERE id = (details->>'memberId')::uuid) AS "memberName"
    FROM notifications WHERE user_id = ${userId} ORDER BY id DESC`;

export const findNotifications = (db, userId) => db.queryRows(selectNotifications(userId));

export const findNotificationPage = (db, { userId, page }) =>
    queryPage(db, selectNotifications(userId), page);

export const countUnreadNotifications = (db, userId) =>
    db.queryRow(sql`
        SELECT ${countUpToLimit(sql`SELECT FROM notifications WHERE user_id = ${userId} AND NOT is_read`)} AS "unreadCount"`);

export const markNotificationsRead = (db, { userId, lastId }) =>
    db.execute(sql`
        UPDATE notifications SET is_read = true
        WHERE user_id = ${userId} AND NOT is_read AND id <= ${lastId}`);

export const deleteNotificationsBefore = (db, cutoff) =>
    db.execute(sql`DELETE FROM notifications WHERE created_at < ${cutoff}`);

export const deleteUserNotifications = (db, userId) =>
    db.execute(sql`DELETE FROM notifications WHERE user_id = ${userId}`);
