import {
    ALL_ROLES,
    PROVIDER_ROLES,
    calendarTokenSchema,
    emptySchema,
    markReadSchema,
    pageSchema,
} from '@kettlebook/domain';
import {
    enableFeed,
    getFeedLink,
    renderFeed,
    revokeFeed,
} from '../app/controllers/calendarFeeds.js';
import { getUnreadCount, listNotifications, markRead } from '../app/controllers/notifications.js';

const FEED_ROLES = ['member', ...PROVIDER_ROLES];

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
    {
        method: 'GET',
        path: '/calendar-feed',
        roles: FEED_ROLES,
        schema: emptySchema,
        controller: getFeedLink,
    },
    {
        method: 'PUT',
        path: '/calendar-feed',
        roles: FEED_ROLES,
        schema: emptySchema,
        controller: enableFeed,
    },
    {
        method: 'DELETE',
        path: '/calendar-feed',
        roles: FEED_ROLES,
        schema: emptySchema,
        controller: revokeFeed,
    },
    {
        method: 'GET',
        path: '/calendars/:token/sessions.ics',
        roles: 'public',
        schema: calendarTokenSchema,
        controller: renderFeed,
        contentType: 'text/calendar',
    },
];
