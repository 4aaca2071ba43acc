import { apiClient } from './client';

export const fetchCalendarFeed = () => apiClient.get('/calendar-feed');

export const enableCalendarFeed = () => apiClient.put('/calendar-feed', {});

export const revokeCalendarFeed = () => apiClient.delete('/calendar-feed');
