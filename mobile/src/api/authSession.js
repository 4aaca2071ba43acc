import { Mutex } from 'async-mutex';
import { useAuthStore } from '../store/authStore';
import { publicClient } from './http';

/**
 * @typedef {object} AuthSession One person's sign-in on this device.
 * @property {import('../services/credentialStore').Credentials} credentials
 * @property {AbortController} abortController Aborted at sign-out, which discards late responses.
 * @property {Promise<void> | null} pendingRefresh
 */

/** @type {AuthSession | null} */
let currentSession = null;
let credentialStore;
// A slow save must not overwrite the clear that follows it.
const storeMutex = new Mutex();

const saveCredentials = credentials =>
    storeMutex.runExclusive(() => credentialStore.save(credentials));

const publishIdentity = (credentials, initialData = {}) =>
    useAuthStore.setState({
        isRestoring: false,
        userId: credentials?.userId ?? null,
        role: credentials?.role ?? null,
        initialData,
    });

const replaceSession = (credentials, initialData) => {
    currentSession?.abortController.abort();
    currentSession = credentials && {
        credentials,
        abortController: new AbortController(),
        pendingRefresh: null,
    };
    publishIdentity(credentials, initialData);
};

const updateCredentials = changes => {
    const credentials = { ...currentSession.credentials, ...changes };
    currentSession.credentials = credentials;
    publishIdentity(credentials);
    return saveCredentials(credentials);
};

const toCredentials = ({ accessToken, refreshToken, user }) => ({
    accessToken,
    refreshToken,
    userId: user.id,
    role: user.role,
});

export const getAuthSession = () => currentSession;

/** If the store cannot be read, the user is signed out and the promise rejects. */
export const restoreAuthSession = async store => {
    credentialStore = store;
    let credentials = null;
    try {
        credentials = await store.load();
    } finally {
        replaceSession(credentials);
    }
};

export const startAuthSession = async signInResponse => {
    const credentials = toCredentials(signInResponse);
    await saveCredentials(credentials);
    replaceSession(credentials, { user: signInResponse.user, settings: signInResponse.settings });
};

export const endAuthSession = () => {
    replaceSession(null);
    return storeMutex.runExclusive(() => credentialStore.clear());
};

export const synchronizeRole = async role => {
    if (currentSession.credentials.role !== role) {
        await updateCredentials({ role });
    }
};

const requestNewTokens = async session => {
    try {
        const response = await publicClient.post(
            '/auth/refresh',
            { refreshToken: session.credentials.refreshToken },
            { signal: session.abortController.signal },
        );
        await updateCredentials(toCredentials(response));
    } catch (error) {
        if (error.code === 'UNAUTHENTICATED') {
            await endAuthSession();
        }
        throw error;
    } finally {
        session.pendingRefresh = null;
    }
};

/** Concurrent callers share one refresh, and a token that was already replaced causes none. */
export const refreshAuthSession = async (session, rejectedAccessToken) => {
    if (session.credentials.accessToken === rejectedAccessToken) {
        session.pendingRefresh ??= requestNewTokens(session);
        await session.pendingRefresh;
    }
};
