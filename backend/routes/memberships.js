import {
    ALL_ROLES,
    createCreditBatchSchema,
    createMembershipSchema,
    memberScopeSchema,
} from '@kettlebook/domain';
import {
    createCreditBatch,
    getCreditBatch,
    listCreditBatches,
} from '../app/controllers/credits.js';
import {
    createMembership,
    getCurrentMembership,
    getMembership,
} from '../app/controllers/memberships.js';

export const membershipRoutes = [
    {
        method: 'GET',
        path: '/membership',
        roles: ALL_ROLES,
        schema: memberScopeSchema,
        controller: getCurrentMembership,
    },
    {
        method: 'POST',
        path: '/memberships',
        roles: ['staff'],
        schema: createMembershipSchema,
        controller: createMembership,
        readCreated: getMembership,
    },
    {
        method: 'GET',
        path: '/credits',
        roles: ALL_ROLES,
        schema: memberScopeSchema,
        controller: listCreditBatches,
    },
    {
        method: 'POST',
        path: '/credits',
        roles: ['staff'],
        schema: createCreditBatchSchema,
        controller: createCreditBatch,
        readCreated: getCreditBatch,
    },
];
