import { PHOTO_TIMEOUT_MS, apiClient } from './client';

export const fetchPersonalData = () =>
    apiClient.get('/users/me/data', { timeout: PHOTO_TIMEOUT_MS });

export const requestDeletion = () => apiClient.put('/users/me/deletion-request', {});

export const withdrawDeletionRequest = () => apiClient.delete('/users/me/deletion-request');

export const fetchDeletionRequests = params => apiClient.get('/deletion-requests', { params });

export const deleteMember = ({ id, ...params }) => apiClient.delete(`/users/${id}`, { params });
