import {
    ALL_ROLES,
    changeEmailSchema,
    changePasswordSchema,
    confirmEmailSchema,
    emptySchema,
    onboardingSchema,
    photoQuerySchema,
    profileSchema,
} from '@kettlebook/domain';
import {
    changePassword,
    confirmEmailChange,
    requestEmailChange,
} from '../app/controllers/credentials.js';
import { getProfilePhoto, removeProfilePhoto, setProfilePhoto } from '../app/controllers/photos.js';
import { completeOnboarding, editProfile, getProfile } from '../app/controllers/profile.js';
import { EMAIL_CHANGE_LIMIT, PASSWORD_CHECK_LIMIT } from './rateLimits.js';

export const profileRoutes = [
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
        path: '/users/me/password',
        roles: ALL_ROLES,
        schema: changePasswordSchema,
        controller: changePassword,
        rateLimits: [PASSWORD_CHECK_LIMIT],
    },
    {
        method: 'POST',
        path: '/users/me/email',
        roles: ALL_ROLES,
        schema: changeEmailSchema,
        controller: requestEmailChange,
        rateLimits: [EMAIL_CHANGE_LIMIT],
    },
    {
        method: 'POST',
        path: '/users/me/email/confirm',
        roles: ALL_ROLES,
        schema: confirmEmailSchema,
        controller: confirmEmailChange,
        isTransactional: false,
    },
    {
        method: 'PUT',
        path: '/users/me/photo',
        roles: ALL_ROLES,
        schema: emptySchema,
        controller: setProfilePhoto,
        upload: { field: 'photo', maxCount: 1 },
    },
    {
        method: 'DELETE',
        path: '/users/me/photo',
        roles: ALL_ROLES,
        schema: emptySchema,
        controller: removeProfilePhoto,
    },
    {
        method: 'GET',
        path: '/photos/:id',
        roles: ALL_ROLES,
        schema: photoQuerySchema,
        controller: getProfilePhoto,
        contentType: 'image/jpeg',
    },
];
