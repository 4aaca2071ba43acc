import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { fetchNotifications, fetchUnreadCount, markNotificationsRead } from '../api/notifications';
import { useApiMutation } from './useApiMutation';
import { useApiQuery, usePagedQuery } from './useApiQuery';

export const useNotifications = () =>
    usePagedQuery({
        resource: 'notifications',
        request: fetchNotifications,
        persistence: 'recent',
    });

export const useUnreadCount = () =>
    useApiQuery({ resource: 'unreadCount', request: fetchUnreadCount, persistence: 'always' });

/** Marks `notifications` as read while the screen is in view, and returns the ids that were unread. */
export const useMarkAsRead = (notifications = []) => {
    const isFocused = useIsFocused();
    const mutation = useApiMutation({ request: markNotificationsRead, changes: ['notifications'] });
    const [newIds, setNewIds] = useState([]);
    const unreadIds = notifications.filter(({ isRead }) => !isRead).map(({ id }) => id);
    const [lastId] = unreadIds;

    const markAsRead = useEffectEvent(() => {
        setNewIds([...newIds, ...unreadIds]);
        mutation.submit({ lastId });
    });
    useEffect(() => {
        if (lastId && isFocused && !mutation.isDisabled) {
            markAsRead();
        }
    }, [lastId, isFocused, mutation.isDisabled]);

    return [...newIds, ...unreadIds];
};
