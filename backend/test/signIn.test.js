import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { createAuthClient } from './support/authClient.js';
import { assertFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const auth = createAuthClient(gym);
let member;

beforeEach(async () => {
    member = await gym.createUser('member', { email: 'ana@example.com' });
});

test('sign-in returns two tokens and the user', async () => {
    const body = await expectSuccess(auth.signIn(member.email, member.password));
    assert.deepEqual(Object.keys(body).sort(), ['accessToken', 'refreshToken', 'settings', 'user']);
    assertFields(body.user, { id: member.id, role: 'member', onboarded: false });
    assert.deepEqual(await expectSuccess(auth.getProfile(body)), body.user);
});

test('sign-in ignores the case and surrounding spaces of the e-mail', async () => {
    await expectSuccess(auth.signIn('Ana@Example.com ', member.password));
});

test('an incorrect password, an unknown e-mail and a pending invitation get the same error', async () => {
    await expectSuccess(
        gym.staff.post('/users', {
            role: 'member',
            name: 'Ben',
            phone: '07700 900123',
            email: 'ben@example.com',
        }),
    );
    const [firstError, ...otherErrors] = await Promise.all(
        ['ana@example.com', 'unknown@example.com', 'ben@example.com'].map(email =>
            expectError(auth.signIn(email, 'incorrect password'), 401, 'BAD_CREDENTIALS'),
        ),
    );
    assert.deepEqual(otherErrors, [firstError, firstError]);
});

test('a deactivated user gets no tokens', async () => {
    await expectSuccess(gym.staff.patch(`/users/${member.id}`, { active: false }));
    await expectError(auth.signIn(member.email, member.password), 403, 'NO_PROFILE');
});

test('the response contains no password hash', async () => {
    const body = await expectSuccess(auth.signIn(member.email, member.password));
    assert.doesNotMatch(JSON.stringify(body), /\$argon2/);
});

test("sign-in returns the gym's settings, so the app needs no request before its first screen", async () => {
    const { email, password } = gym.staff;
    const { settings } = await expectSuccess(
        gym.anonymous.post('/auth/sign-in', { email, password }),
    );

    assert.deepEqual(settings, await expectSuccess(gym.staff.get('/settings')));
});
