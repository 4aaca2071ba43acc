import {
    ALL_ROLES,
    adjustCreditBatchSchema,
    createCreditBatchSchema,
    createMembershipSchema,
    editMembershipSchema,
    freezeMembershipSchema,
    idPageSchema,
    memberScopeSchema,
    membershipChangeSchema,
} from '@kettlebook/domain';
import {
    adjustCreditBatch,
    createCreditBatch,
    getCreditBatch,
    listCreditBatches,
    listLedgerEntries,
} from '../app/controllers/credits.js';
import { freezeMembership, unfreezeMembership } from '../app/controllers/membershipFreezes.js';
import {
    createMembership,
    editMembership,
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
    {
        method: 'POST',
        path: '/credits/:id/adjustments',
        roles: ['staff'],
        schema: adjustCreditBatchSchema,
        controller: adjustCreditBatch,
        readCreated: getCreditBatch,
    },
    {
        method: 'PATCH',
        path: '/memberships/:id',
        roles: ['staff'],
        schema: editMembershipSchema,
        controller: editMembership,
    },
    {
        method: 'POST',
        path: '/memberships/:id/freeze',
        roles: ['staff'],
        schema: freezeMembershipSchema,
        controller: freezeMembership,
    },
    {
        method: 'POST',
        path: '/memberships/:id/unfreeze',
        roles: ['staff'],
        schema: membershipChangeSchema,
        controller: unfreezeMembership,
    },
];
