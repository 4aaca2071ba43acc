import { endAuthSession, getAuthSession, startAuthSession } from './authSession';
import { publicClient } from './http';

export const signIn = async ({ email, password }) =>
    startAuthSession(await publicClient.post('/auth/sign-in', { email, password }));

export const requestResetCode = ({ email }) => publicClient.post('/auth/forgot', { email });

export const setPasswordWithCode = ({ email, code, password }) =>
    publicClient.post('/auth/reset', { email, code, password });

// Refreshes first, because the access token may have expired.
const revokeServerSession = async refreshToken => {
    const { accessToken } = await publicClient.post('/auth/refresh', { refreshToken });
    await publicClient.post(
        '/auth/sign-out',
        {},
        { headers: { Authorization: `Bearer ${accessToken}` } },
    );
};

/** Signs out on this device at once. If the server is unreachable, its session expires unused. */
export const signOut = async () => {
    const { refreshToken } = getAuthSession().credentials;
    await endAuthSession();
    await Promise.allSettled([revokeServerSession(refreshToken)]);
};
