import { endAuthSession, restoreAuthSession, startAuthSession } from '../src/api/authSession';
import { changePassword } from '../src/api/profile';
import { fetchSettings } from '../src/api/settings';
import { useAuthStore } from '../src/store/authStore';
import { useConnectionStore } from '../src/store/connectionStore';
import {
    createApiError,
    createProxyError,
    installFakeBackend,
    throwTimeout,
} from './support/fakeBackend';
import { createFakeCredentialStore } from './support/fakeServices';
import { MEMBER, SETTINGS, STAFF } from './support/records';

const NEW_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2', user: MEMBER };

let backend;
let credentialStore;

const isSignedIn = () => useAuthStore.getState().userId === MEMBER.id;

beforeEach(async () => {
    backend = installFakeBackend();
    backend.setResponse('POST /auth/refresh', NEW_TOKENS);
    backend.setResponse('GET /settings', ({ headers }) =>
        headers.Authorization === 'Bearer access-2' ? SETTINGS : createApiError('UNAUTHENTICATED'),
    );
    credentialStore = createFakeCredentialStore(MEMBER);
    await restoreAuthSession(credentialStore);
});

test('five requests that get 401 together cause one refresh', async () => {
    const results = await Promise.all(Array.from({ length: 5 }, fetchSettings));

    expect(results).toEqual(Array(5).fill(SETTINGS));
    expect(backend.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('refreshed tokens are saved', async () => {
    await fetchSettings();

    expect(await credentialStore.load()).toMatchObject({ refreshToken: 'refresh-2' });
});

test('a restart after a lost refresh response stays signed in', async () => {
    backend.setResponse('POST /auth/refresh', throwTimeout);
    await expect(fetchSettings()).rejects.toMatchObject({ code: 'OFFLINE' });

    backend.setResponse('POST /auth/refresh', NEW_TOKENS);
    await restoreAuthSession(credentialStore);

    expect(await fetchSettings()).toEqual(SETTINGS);
});

test.each([
    ['a timeout', throwTimeout],
    ['502', createProxyError(502)],
    ['503', createApiError('UNAVAILABLE')],
    ['504', createProxyError(504)],
])('a refresh that gets %s goes offline and stays signed in', async (description, responder) => {
    backend.setResponse('POST /auth/refresh', responder);

    await expect(fetchSettings()).rejects.toMatchObject({ code: 'OFFLINE' });

    expect(useConnectionStore.getState().isOffline).toBe(true);
    expect(isSignedIn()).toBe(true);
});

test('a refresh that gets 500 stays online and signed in', async () => {
    backend.setResponse('POST /auth/refresh', createApiError('INTERNAL'));

    await expect(fetchSettings()).rejects.toMatchObject({ code: 'INTERNAL' });

    expect(useConnectionStore.getState().isOffline).toBe(false);
    expect(isSignedIn()).toBe(true);
});

test('a refused refresh signs out and clears the tokens', async () => {
    backend.setResponse('POST /auth/refresh', createApiError('UNAUTHENTICATED'));

    await expect(fetchSettings()).rejects.toMatchObject({ code: 'UNAUTHENTICATED' });

    expect(isSignedIn()).toBe(false);
    expect(await credentialStore.load()).toBeNull();
});

test('a refresh response that arrives after sign-out is discarded', async () => {
    backend.setResponse('POST /auth/refresh', async () => {
        await endAuthSession();
        return NEW_TOKENS;
    });

    await expect(fetchSettings()).rejects.toMatchObject({ code: 'ABORTED' });

    expect(await credentialStore.load()).toBeNull();
});

test('a response that arrives after the next user signs in is discarded', async () => {
    backend.setResponse('GET /settings', async () => {
        await startAuthSession({ ...NEW_TOKENS, user: STAFF });
        return SETTINGS;
    });

    await expect(fetchSettings()).rejects.toMatchObject({ code: 'ABORTED' });
});

test('BAD_CREDENTIALS causes no refresh', async () => {
    backend.setResponse('POST /users/me/password', createApiError('BAD_CREDENTIALS'));

    await expect(changePassword({})).rejects.toMatchObject({ code: 'BAD_CREDENTIALS' });

    expect(backend.getRequests('POST /auth/refresh')).toEqual([]);
});
