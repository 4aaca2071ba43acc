import { apiClient, createRecord, fetchItems } from './client';

export const fetchBookings = params => apiClient.get('/bookings', { params });

export const fetchBooking = ({ id }) => apiClient.get(`/bookings/${id}`);

export const createBooking = (booking, options) => createRecord('/bookings', booking, options);

export const cancelBooking = ({ id, ...body }) => apiClient.post(`/bookings/${id}/cancel`, body);

export const changeBookingStatus = ({ id, status }) =>
    apiClient.post(`/bookings/${id}/status`, { status });

export const rescheduleBooking = ({ id, start }) =>
    apiClient.post(`/bookings/${id}/reschedule`, { start });

export const fetchSeriesPreview = params => fetchItems('/booking-series/preview', params);

export const createBookingSeries = (series, options) =>
    createRecord('/booking-series', series, options);
