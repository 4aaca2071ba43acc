import { enableCalendarFeed, fetchCalendarFeed, revokeCalendarFeed } from '../api/calendarFeed';
import { useApiMutation } from './useApiMutation';
import { useApiQuery } from './useApiQuery';

// Not persisted, because the link is a secret.
export const useCalendarFeed = () =>
    useApiQuery({ resource: 'calendarFeed', request: fetchCalendarFeed, gcTime: 0 });

export const useEnableCalendarFeed = () =>
    useApiMutation({
        request: enableCalendarFeed,
        changes: ['calendarFeed'],
        successKey: 'calendar.enabled',
    });

export const useRevokeCalendarFeed = () =>
    useApiMutation({
        request: revokeCalendarFeed,
        changes: ['calendarFeed'],
        successKey: 'calendar.revoked',
    });
