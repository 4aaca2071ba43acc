import {
    ALL_ROLES,
    EMPLOYEE_ROLES,
    cancelGroupWindowSchema,
    createGroupWindowSchema,
    editGroupWindowSchema,
    groupWindowsQuerySchema,
    idSchema,
    memberScopeSchema,
    rosterStatusSchema,
    waitlistEntrySchema,
} from '@kettlebook/domain';
import { editGroupWindow } from '../app/controllers/groupWindowEditing.js';
import {
    cancelGroupWindow,
    changeRosterStatus,
    createGroupWindow,
    getGroupWindow,
    listGroupWindows,
} from '../app/controllers/groupWindows.js';
import {
    getWaitlistEntry,
    joinWaitlist,
    leaveWaitlist,
    listMemberWaitlist,
    listWindowWaitlist,
} from '../app/controllers/waitlist.js';

export const groupWindowRoutes = [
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
        method: 'PATCH',
        path: '/group-windows/:id',
        roles: ['staff'],
        schema: editGroupWindowSchema,
        controller: editGroupWindow,
    },
    {
        method: 'POST',
        path: '/group-windows/:id/cancel',
        roles: EMPLOYEE_ROLES,
        schema: cancelGroupWindowSchema,
        controller: cancelGroupWindow,
    },
    {
        method: 'POST',
        path: '/group-windows/:id/roster-status',
        roles: EMPLOYEE_ROLES,
        schema: rosterStatusSchema,
        controller: changeRosterStatus,
    },
    {
        method: 'GET',
        path: '/waitlist',
        roles: ALL_ROLES,
        schema: memberScopeSchema,
        controller: listMemberWaitlist,
    },
    {
        method: 'GET',
        path: '/group-windows/:id/waitlist',
        roles: EMPLOYEE_ROLES,
        schema: idSchema,
        controller: listWindowWaitlist,
    },
    {
        method: 'POST',
        path: '/group-windows/:id/waitlist',
        roles: ALL_ROLES,
        schema: waitlistEntrySchema,
        controller: joinWaitlist,
        readCreated: getWaitlistEntry,
    },
    {
        method: 'DELETE',
        path: '/group-windows/:id/waitlist',
        roles: ALL_ROLES,
        schema: waitlistEntrySchema,
        controller: leaveWaitlist,
    },
];
