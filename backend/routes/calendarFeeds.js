import { PROVIDER_ROLES, emptySchema, tokenSchema } from '@kettlebook/domain';
import {
    enableFeed,
    getFeedLink,
    renderFeed,
    revokeFeed,
} from '../app/controllers/calendarFeeds.js';

const FEED_ROLES = ['member', ...PROVIDER_ROLES];

export const calendarFeedRoutes = [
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
        schema: tokenSchema,
        controller: renderFeed,
        contentType: 'text/calendar',
    },
];
