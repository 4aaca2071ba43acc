import { apiClient } from './client';

export const fetchSettings = () => apiClient.get('/settings');
