import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import jwt from 'jsonwebtoken';
import { expectError, expectSuccess } from './support/apiClient.js';
import { createAuthClient } from './support/authClient.js';
import { isStoredInPlaintext } from './support/databaseDump.js';
import { countOutcomes, startConcurrently } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const auth = createAuthClient(gym);
let user;
let tokens;

const signIn = () => expectSuccess(auth.signIn(user.email, user.password));
const rotateTokens = currentTokens => expectSuccess(auth.refreshTokens(currentTokens));
const editUser = changes => expectSuccess(gym.staff.patch(`/users/${user.id}`, changes));
const expectUnauthenticated = response => expectError(response, 401, 'UNAUTHENTICATED');

const expectSessionEnded = async sessionTokens => {
    await expectUnauthenticated(auth.getProfile(sessionTokens));
    await expectUnauthenticated(auth.refreshTokens(sessionTokens));
};

beforeEach(async () => {
    user = await gym.createUser('staff');
    tokens = await signIn();
});

test('an access token expires after 15 minutes', async () => {
    gym.clock.setTime('2027-03-01T08:14:59Z');
    await expectSuccess(auth.getProfile(tokens));
    gym.clock.setTime('2027-03-01T08:15:00Z');
    await expectUnauthenticated(auth.getProfile(tokens));
});

test('an access token signed with another secret is refused', async () => {
    const accessToken = jwt.sign(jwt.decode(tokens.accessToken), randomUUID());
    await expectUnauthenticated(auth.getProfile({ accessToken }));
});

test('access and refresh tokens are not interchangeable', async () => {
    await expectUnauthenticated(auth.getProfile({ accessToken: tokens.refreshToken }));
    await expectUnauthenticated(auth.refreshTokens({ refreshToken: tokens.accessToken }));
});

test('a refresh returns new tokens and the user', async () => {
    gym.clock.setTime('2027-03-01T09:00:00Z');
    const nextTokens = await rotateTokens(tokens);
    assert.notEqual(nextTokens.refreshToken, tokens.refreshToken);
    assert.deepEqual(await expectSuccess(auth.getProfile(nextTokens)), nextTokens.user);
});

test('refresh tokens are stored hashed', async () => {
    for (const { refreshToken } of [tokens, await rotateTokens(tokens)]) {
        assert.equal(await isStoredInPlaintext(gym.db, refreshToken), false);
    }
});

test('a refresh whose response was lost can be repeated', async () => {
    await rotateTokens(tokens);
    const retriedTokens = await rotateTokens(tokens);
    await expectSuccess(auth.refreshTokens(retriedTokens));
});

test('five concurrent refreshes with one token all succeed', async () => {
    assert.deepEqual(await countOutcomes(startConcurrently(5, () => auth.refreshTokens(tokens))), {
        200: 5,
    });
});

test('using a refresh token after its successor ends only that session', async () => {
    const otherTokens = await signIn();
    const latestTokens = await rotateTokens(await rotateTokens(tokens));
    await expectUnauthenticated(auth.refreshTokens(tokens));
    await expectSessionEnded(latestTokens);
    await expectSuccess(auth.refreshTokens(otherTokens));
});

test('a refresh token expires after 30 idle days', async () => {
    const otherTokens = await signIn();
    gym.clock.setTime('2027-03-31T07:59:59Z');
    await expectSuccess(auth.refreshTokens(tokens));
    gym.clock.setTime('2027-03-31T08:00:01Z');
    await expectUnauthenticated(auth.refreshTokens(otherTokens));
});

test('a session in regular use expires after 180 days', async () => {
    for (const monthAndDay of ['03-30', '04-28', '05-27', '06-25', '07-24', '08-22', '08-28']) {
        gym.clock.setTime(`2027-${monthAndDay}T07:59:59Z`);
        tokens = await rotateTokens(tokens);
    }
    gym.clock.setTime('2027-08-28T08:00:01Z');
    await expectUnauthenticated(auth.refreshTokens(tokens));
});

test('sign-out ends only its own session', async () => {
    const otherTokens = await signIn();
    assert.equal((await auth.signOut(tokens)).status, 204);
    await expectSessionEnded(tokens);
    await expectSuccess(auth.getProfile(otherTokens));
});

test('deactivation applies to the next request', async () => {
    await editUser({ active: false });
    await expectSessionEnded(tokens);
});

test('a reactivated user must sign in again', async () => {
    await editUser({ active: false });
    await editUser({ active: true });
    await expectSessionEnded(tokens);
    await expectSuccess(auth.getProfile(await signIn()));
});

test('a role change applies to the next request', async () => {
    await expectSuccess(user.patch('/settings', { autoConfirm: true }));
    await editUser({ role: 'trainer' });
    await expectError(user.patch('/settings', { autoConfirm: false }), 403, 'FORBIDDEN');
});

test('a password reset ends every session', async () => {
    const otherTokens = await signIn();
    await expectSuccess(auth.resetPassword(user.email, await auth.obtainCode(user.email)));
    await expectSessionEnded(tokens);
    await expectSessionEnded(otherTokens);
});
