import {
    ALL_ROLES,
    emptySchema,
    forgotPasswordSchema,
    refreshSchema,
    resetPasswordSchema,
    signInSchema,
} from '@kettlebook/domain';
import {
    refreshTokens,
    requestPasswordReset,
    resetPassword,
    signIn,
    signOut,
} from '../app/controllers/auth.js';
import { CODE_REQUEST_LIMIT, IP_LIMIT, SIGN_IN_LIMIT } from './rateLimits.js';

export const authRoutes = [
    {
        method: 'POST',
        path: '/auth/sign-in',
        roles: 'public',
        schema: signInSchema,
        controller: signIn,
        isTransactional: false,
        rateLimits: [IP_LIMIT, SIGN_IN_LIMIT],
    },
    {
        method: 'POST',
        path: '/auth/refresh',
        roles: 'public',
        schema: refreshSchema,
        controller: refreshTokens,
        isTransactional: false,
    },
    {
        method: 'POST',
        path: '/auth/forgot',
        roles: 'public',
        schema: forgotPasswordSchema,
        controller: requestPasswordReset,
        rateLimits: [IP_LIMIT, CODE_REQUEST_LIMIT],
    },
    {
        method: 'POST',
        path: '/auth/reset',
        roles: 'public',
        schema: resetPasswordSchema,
        controller: resetPassword,
        isTransactional: false,
        // A successful reset lifts the sign-in limit, so that the new password works at once.
        rateLimits: [IP_LIMIT, { ...SIGN_IN_LIMIT, isCounted: false }],
    },
    {
        method: 'POST',
        path: '/auth/sign-out',
        roles: ALL_ROLES,
        schema: emptySchema,
        controller: signOut,
    },
];
