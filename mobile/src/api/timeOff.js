import { apiClient, createRecord } from './client';

export const fetchTimeOff = params => apiClient.get('/time-off', { params });

export const createTimeOff = (timeOff, options) => createRecord('/time-off', timeOff, options);

export const deleteTimeOff = ({ id }) => apiClient.delete(`/time-off/${id}`);
