import { apiClient } from './client';

export const fetchCurrentMembership = async () => (await apiClient.get('/membership')).membership;
