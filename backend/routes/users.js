import {
    EMPLOYEE_ROLES,
    clientsQuerySchema,
    createUserSchema,
    emptySchema,
    idSchema,
    updateUserSchema,
} from '@kettlebook/domain';
import { getClient, listClients } from '../app/controllers/clients.js';
import { editUser } from '../app/controllers/userEditing.js';
import {
    createUser,
    getUser,
    listEmployees,
    listRoleGrants,
    resendInvitation,
} from '../app/controllers/users.js';

export const userRoutes = [
    {
        method: 'POST',
        path: '/users',
        roles: ['staff'],
        schema: createUserSchema,
        controller: createUser,
        readCreated: getUser,
    },
    {
        method: 'GET',
        path: '/users/:id',
        roles: ['staff'],
        schema: idSchema,
        controller: getUser,
    },
    {
        method: 'PATCH',
        path: '/users/:id',
        roles: ['staff'],
        schema: updateUserSchema,
        controller: editUser,
    },
    {
        method: 'POST',
        path: '/users/:id/invitation',
        roles: ['staff'],
        schema: idSchema,
        controller: resendInvitation,
    },
    {
        method: 'GET',
        path: '/employees',
        roles: ['staff'],
        schema: emptySchema,
        controller: listEmployees,
    },
    {
        method: 'GET',
        path: '/clients',
        roles: EMPLOYEE_ROLES,
        schema: clientsQuerySchema,
        controller: listClients,
    },
    {
        method: 'GET',
        path: '/clients/:id',
        roles: EMPLOYEE_ROLES,
        schema: idSchema,
        controller: getClient,
    },
    {
        method: 'GET',
        path: '/users/:id/role-grants',
        roles: ['staff'],
        schema: idSchema,
        controller: listRoleGrants,
    },
];
