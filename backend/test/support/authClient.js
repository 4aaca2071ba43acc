import { randomUUID } from 'node:crypto';
import { createApiClient, expectSuccess } from './apiClient.js';

export const NEW_PASSWORD = randomUUID();

/** The authentication calls. Each resolves to an ApiResponse, except `obtainCode`. */
export const createAuthClient = gym => {
    const { post } = gym.anonymous;
    const requestCode = email => post('/auth/forgot', { email });

    return {
        requestCode,
        signIn: (email, password) => post('/auth/sign-in', { email, password }),
        refreshTokens: ({ refreshToken }) => post('/auth/refresh', { refreshToken }),
        resetPassword: (email, code, password = NEW_PASSWORD) =>
            post('/auth/reset', { email, code, password }),
        getProfile: ({ accessToken }) =>
            createApiClient(gym.url, () => accessToken).get('/users/me'),
        signOut: ({ accessToken }) =>
            createApiClient(gym.url, () => accessToken).post('/auth/sign-out'),

        /** Requests a reset code and reads it from the inbox. */
        obtainCode: async email => {
            await expectSuccess(requestCode(email));
            return gym.readLatestCode(email);
        },
    };
};
