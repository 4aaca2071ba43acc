import {
    ALL_ROLES,
    createCreditBatchSchema,
    createMembershipSchema,
    idPageSchema,
    memberScopeSchema,
} from '@kettlebook/domain';
import {
    createCreditBatch,
    getCreditBatch,
    listCreditBatches,
    listLedgerEntries,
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
    {
        method: 'GET',
        path: '/credits/:id/ledger',
        roles: ALL_ROLES,
        schema: idPageSchema,
        controller: listLedgerEntries,
    },
];
