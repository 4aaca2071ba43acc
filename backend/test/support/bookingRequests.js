// Unlike the record factories, these resolve to the ApiResponse and assert nothing.

export const requestSlot = (caller, provider, fields) =>
    caller.post('/bookings', { providerId: provider.id, start: '2027-03-03T10:00:00Z', ...fields });

export const requestWindow = (caller, groupWindow, fields) =>
    caller.post('/bookings', { groupWindowId: groupWindow.id, ...fields });

export const cancelBooking = (caller, booking, body) =>
    caller.post(`/bookings/${booking.id}/cancel`, body);

export const changeStatus = (caller, booking, status) =>
    caller.post(`/bookings/${booking.id}/status`, { status });

export const cancelWindow = (caller, groupWindow) =>
    caller.post(`/group-windows/${groupWindow.id}/cancel`, { reason: 'Studio closed' });
