import { apiClient } from './client';

export const fetchDashboard = () => apiClient.get('/dashboard');

export const fetchSetupProgress = () => apiClient.get('/setup-progress');
