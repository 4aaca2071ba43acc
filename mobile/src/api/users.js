import { apiClient, createRecord, fetchItems } from './client';

export const fetchClients = params => apiClient.get('/clients', { params });

export const fetchClient = ({ id }) => apiClient.get(`/clients/${id}`);

export const fetchEmployees = () => fetchItems('/employees');

export const createUser = (user, options) => createRecord('/users', user, options);

export const updateUser = ({ id, ...changes }) => apiClient.patch(`/users/${id}`, changes);

export const resendInvitation = ({ id }) => apiClient.post(`/users/${id}/invitation`, {});

export const fetchRoleGrants = ({ id }) => fetchItems(`/users/${id}/role-grants`);
