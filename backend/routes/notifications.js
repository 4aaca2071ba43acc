import { ALL_ROLES, emptySchema, markReadSchema, pageSchema } from '@kettlebook/domain';
import { getUnreadCount, listNotifications, markRead } from '../app/controllers/notifications.js';

export const notificationRoutes = [
    {
        method: 'GET',
        path: '/notifications',
        roles: ALL_ROLES,
        schema: pageSchema,
        controller: listNotifications,
    },
    {
        method: 'GET',
        path: '/notifications/unread-count',
        roles: ALL_ROLES,
        schema: emptySchema,
        controller: getUnreadCount,
    },
    {
        method: 'POST',
        path: '/notifications/read',
        roles: ALL_ROLES,
        schema: markReadSchema,
        controller: markRead,
    },
];
