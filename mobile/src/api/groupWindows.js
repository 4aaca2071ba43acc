import { apiClient, createRecord, fetchItems } from './client';

export const fetchGroupWindows = params => fetchItems('/group-windows', params);

export const fetchGroupWindow = ({ id }) => apiClient.get(`/group-windows/${id}`);

export const createGroupWindow = (body, options) => createRecord('/group-windows', body, options);

export const updateGroupWindow = ({ id, ...changes }) =>
    apiClient.patch(`/group-windows/${id}`, changes);

export const cancelGroupWindow = ({ id, ...body }) =>
    apiClient.post(`/group-windows/${id}/cancel`, body);

export const changeRosterStatus = ({ id, status }) =>
    apiClient.post(`/group-windows/${id}/roster-status`, { status });
