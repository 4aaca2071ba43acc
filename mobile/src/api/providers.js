import { fetchItems } from './client';

export const fetchProviders = () => fetchItems('/providers');

export const fetchSlots = params => fetchItems('/slots', params);

export const fetchBookingDays = params => fetchItems('/booking-days', params);
