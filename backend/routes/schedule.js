import {
    ALL_ROLES,
    EMPLOYEE_ROLES,
    availabilitySchema,
    bookingDaysQuerySchema,
    cancelGroupWindowSchema,
    createGroupWindowSchema,
    emptySchema,
    groupWindowsQuerySchema,
    idSchema,
    slotsQuerySchema,
    timeOffSchema,
} from '@kettlebook/domain';
import {
    cancelGroupWindow,
    createGroupWindow,
    getGroupWindow,
    listGroupWindows,
} from '../app/controllers/groupWindows.js';
import { getAvailability, listProviders, setAvailability } from '../app/controllers/providers.js';
import { listBookingDays, listFreeSlots } from '../app/controllers/slots.js';
import { createTimeOff, getTimeOff } from '../app/controllers/timeOff.js';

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
        method: 'POST',
        path: '/time-off',
        roles: EMPLOYEE_ROLES,
        schema: timeOffSchema,
        controller: createTimeOff,
        readCreated: getTimeOff,
    },
    {
        method: 'GET',
        path: '/group-windows',
        roles: ALL_ROLES,
        schema: groupWindowsQuerySchema,
        controller: listGroupWindows,
    },
    {
        method: 'POST',
        path: '/group-windows',
        roles: ['staff'],
        schema: createGroupWindowSchema,
        controller: createGroupWindow,
        readCreated: getGroupWindow,
    },
    {
        method: 'GET',
        path: '/group-windows/:id',
        roles: ALL_ROLES,
        schema: idSchema,
        controller: getGroupWindow,
    },
    {
        method: 'POST',
        path: '/group-windows/:id/cancel',
        roles: EMPLOYEE_ROLES,
        schema: cancelGroupWindowSchema,
        controller: cancelGroupWindow,
    },
];
