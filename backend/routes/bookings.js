import {
    ALL_ROLES,
    EMPLOYEE_ROLES,
    bookingStatusSchema,
    bookingsQuerySchema,
    cancelBookingSchema,
    createBookingSchema,
    idSchema,
} from '@kettlebook/domain';
import {
    cancelBooking,
    changeBookingStatus,
    createBooking,
    getBooking,
    listBookings,
} from '../app/controllers/bookings.js';

export const bookingRoutes = [
    {
        method: 'POST',
        path: '/bookings',
        roles: ALL_ROLES,
        schema: createBookingSchema,
        controller: createBooking,
        readCreated: getBooking,
    },
    {
        method: 'GET',
        path: '/bookings',
        roles: ALL_ROLES,
        schema: bookingsQuerySchema,
        controller: listBookings,
    },
    {
        method: 'GET',
        path: '/bookings/:id',
        roles: ALL_ROLES,
        schema: idSchema,
        controller: getBooking,
    },
    {
        method: 'POST',
        path: '/bookings/:id/cancel',
        roles: ALL_ROLES,
        schema: cancelBookingSchema,
        controller: cancelBooking,
    },
    {
        method: 'POST',
        path: '/bookings/:id/status',
        roles: EMPLOYEE_ROLES,
        schema: bookingStatusSchema,
        controller: changeBookingStatus,
    },
];
