import { createUserSchema, idSchema, updateUserSchema } from '@kettlebook/domain';
import { createUser, editUser, getUser } from '../app/controllers/users.js';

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
];
