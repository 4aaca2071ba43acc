import { apiClient, createRecord } from './client';

export const fetchCurrentMembership = async params =>
    (await apiClient.get('/membership', { params })).membership;

export const createMembership = (body, options) => createRecord('/memberships', body, options);

export const updateMembership = ({ id, ...changes }) =>
    apiClient.patch(`/memberships/${id}`, changes);

export const freezeMembership = ({ id, ...body }) =>
    apiClient.post(`/memberships/${id}/freeze`, body);

export const unfreezeMembership = ({ id, ...body }) =>
    apiClient.post(`/memberships/${id}/unfreeze`, body);
