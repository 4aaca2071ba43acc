import { apiClient, fetchItems } from './client';

export const fetchProviderReport = params => fetchItems('/reports/providers', params);

export const fetchExpiringReport = ({ subject, ...params }) =>
    apiClient.get(`/reports/expiring-${subject}`, { params });
