import {
    ALL_ROLES,
    EMPLOYEE_ROLES,
    bookingSeriesSchema,
    bookingStatusSchema,
    bookingsQuerySchema,
    cancelBookingSchema,
    createBookingSchema,
    createBookingSeriesSchema,
    idSchema,
    rescheduleBookingSchema,
} from '@kettlebook/domain';
import {
    cancelBooking,
    changeBookingStatus,
    rescheduleBooking,
} from '../app/controllers/bookingChanges.js';
import {
    createBookingSeries,
    getBookingSeries,
    previewBookingSeries,
} from '../app/controllers/bookingSeries.js';
import { createBooking, getBooking, listBookings } from '../app/controllers/bookings.js';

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
    {
        method: 'POST',
        path: '/bookings/:id/reschedule',
        roles: ALL_ROLES,
        schema: rescheduleBookingSchema,
        controller: rescheduleBooking,
    },
    {
        method: 'GET',
        path: '/booking-series/preview',
        roles: EMPLOYEE_ROLES,
        schema: bookingSeriesSchema,
        controller: previewBookingSeries,
    },
    {
        method: 'POST',
        path: '/booking-series',
        roles: EMPLOYEE_ROLES,
        schema: createBookingSeriesSchema,
        controller: createBookingSeries,
        readCreated: getBookingSeries,
    },
];
