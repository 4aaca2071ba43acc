import { publishToUser } from '../live/events.js';
import {
    countUnreadNotifications,
    findNotificationPage,
    markNotificationsRead,
} from '../models/notifications.js';

export const listNotifications = ({ page }, { db, caller }) =>
    findNotificationPage(db, { userId: caller.id, page });

export const getUnreadCount = (input, { db, caller }) => countUnreadNotifications(db, caller.id);

/** `lastId` is the newest one that the user saw, so that one arriving meanwhile stays unread. */
export const markRead = async ({ lastId }, context) => {
    const { db, caller } = context;
    await markNotificationsRead(db, { userId: caller.id, lastId });
    publishToUser({ type: 'notifications.changed' }, caller.id, context);
};
