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
let lastStoreWrite = Promise.resolve();

// Sequential, so that a slow save cannot overwrite the clear that follows it.
const enqueueStoreWrite = write => {
    lastStoreWrite = lastStoreWrite.then(write, write);
    return lastStoreWrite;
};

const publishIdentity = credentials =>
    useAuthStore.setState({
        isRestoring: false,
        userId: credentials?.userId ?? null,
        role: credentials?.role ?? null,
    });

const replaceSession = credentials => {
    currentSession?.abortController.abort();
    currentSession = credentials && {
        credentials,
        abortController: new AbortController(),
        pendingRefresh: null,
    };
    publishIdentity(credentials);
};

const updateCredentials = changes => {
    const credentials = { ...currentSession.credentials, ...changes };
    currentSession.credentials = credentials;
    publishIdentity(credentials);
    return enqueueStoreWrite(() => credentialStore.save(credentials));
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
    await enqueueStoreWrite(() => credentialStore.save(credentials));
    replaceSession(credentials);
};

export const endAuthSession = () => {
    replaceSession(null);
    return enqueueStoreWrite(() => credentialStore.clear());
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
