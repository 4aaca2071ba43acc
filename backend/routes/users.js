import {
    ALL_ROLES,
    createUserSchema,
    emptySchema,
    idSchema,
    onboardingSchema,
    profileSchema,
    updateUserSchema,
} from '@kettlebook/domain';
import { completeOnboarding, editProfile, getProfile } from '../app/controllers/profile.js';
import { createUser, editUser, getUser } from '../app/controllers/users.js';

export const userRoutes = [
    {
        method: 'GET',
        path: '/users/me',
        roles: ALL_ROLES,
        schema: emptySchema,
        controller: getProfile,
    },
    {
        method: 'PUT',
        path: '/users/me',
        roles: ALL_ROLES,
        schema: profileSchema,
        controller: editProfile,
    },
    {
        method: 'POST',
        path: '/users/me/onboarding',
        roles: ['member'],
        schema: onboardingSchema,
        controller: completeOnboarding,
    },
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
