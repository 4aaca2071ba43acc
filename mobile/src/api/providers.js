import { apiClient, fetchItems } from './client';

export const fetchProviders = () => fetchItems('/providers');

export const fetchSlots = params => fetchItems('/slots', params);

export const fetchBookingDays = params => fetchItems('/booking-days', params);

export const fetchAvailability = ({ providerId }) =>
    fetchItems(`/providers/${providerId}/availability`);

export const saveAvailability = ({ id, ...body }) =>
    apiClient.put(`/providers/${id}/availability`, body);
