import { apiClient } from './client';

export const fetchNotifications = params => apiClient.get('/notifications', { params });

export const fetchUnreadCount = async () =>
    (await apiClient.get('/notifications/unread-count')).unreadCount;

export const markNotificationsRead = ({ lastId }) =>
    apiClient.post('/notifications/read', { lastId });
