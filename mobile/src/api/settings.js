import { apiClient } from './client';

export const fetchSettings = () => apiClient.get('/settings');

export const updateSettings = changes => apiClient.patch('/settings', changes);
