import {
    ALL_ROLES,
    EMPLOYEE_ROLES,
    availabilitySchema,
    bookingDaysQuerySchema,
    emptySchema,
    idSchema,
    pageSchema,
    slotsQuerySchema,
    timeOffSchema,
} from '@kettlebook/domain';
import { getAvailability, listProviders, setAvailability } from '../app/controllers/providers.js';
import { listBookingDays, listFreeSlots } from '../app/controllers/slots.js';
import {
    createTimeOff,
    getTimeOff,
    listTimeOff,
    removeTimeOff,
} from '../app/controllers/timeOff.js';

export const scheduleRoutes = [
    {
        method: 'GET',
        path: '/slots',
        roles: ALL_ROLES,
        schema: slotsQuerySchema,
        controller: listFreeSlots,
    },
    {
        method: 'GET',
        path: '/booking-days',
        roles: ALL_ROLES,
        schema: bookingDaysQuerySchema,
        controller: listBookingDays,
    },
    {
        method: 'GET',
        path: '/providers',
        roles: ALL_ROLES,
        schema: emptySchema,
        controller: listProviders,
    },
    {
        method: 'GET',
        path: '/providers/:id/availability',
        roles: ALL_ROLES,
        schema: idSchema,
        controller: getAvailability,
    },
    {
        method: 'PUT',
        path: '/providers/:id/availability',
        roles: ['staff'],
        schema: availabilitySchema,
        controller: setAvailability,
    },
    {
        method: 'GET',
        path: '/time-off',
        roles: EMPLOYEE_ROLES,
        schema: pageSchema,
        controller: listTimeOff,
    },
    {
        method: 'POST',
        path: '/time-off',
        roles: EMPLOYEE_ROLES,
        schema: timeOffSchema,
        controller: createTimeOff,
        readCreated: getTimeOff,
    },
    {
        method: 'DELETE',
        path: '/time-off/:id',
        roles: EMPLOYEE_ROLES,
        schema: idSchema,
        controller: removeTimeOff,
    },
];
