import { deleteMemberSchema, emptySchema, pageSchema } from '@kettlebook/domain';
import {
    deleteMember,
    listDeletionRequests,
    requestDeletion,
    withdrawDeletionRequest,
} from '../app/controllers/accountDeletion.js';
import { getPersonalData } from '../app/controllers/personalData.js';
import { PERSONAL_DATA_LIMIT } from './rateLimits.js';

export const personalDataRoutes = [
    {
        method: 'GET',
        path: '/users/me/data',
        roles: ['member'],
        schema: emptySchema,
        controller: getPersonalData,
        rateLimits: [PERSONAL_DATA_LIMIT],
    },
    {
        method: 'PUT',
        path: '/users/me/deletion-request',
        roles: ['member'],
        schema: emptySchema,
        controller: requestDeletion,
    },
    {
        method: 'DELETE',
        path: '/users/me/deletion-request',
        roles: ['member'],
        schema: emptySchema,
        controller: withdrawDeletionRequest,
    },
    {
        method: 'GET',
        path: '/deletion-requests',
        roles: ['staff'],
        schema: pageSchema,
        controller: listDeletionRequests,
    },
    {
        method: 'DELETE',
        path: '/users/:id',
        roles: ['staff'],
        schema: deleteMemberSchema,
        controller: deleteMember,
    },
];
