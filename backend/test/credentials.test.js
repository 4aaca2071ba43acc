import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { NEW_PASSWORD, createAuthClient } from './support/authClient.js';
import { expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const NEW_EMAIL = 'new@example.com';
const auth = createAuthClient(gym);

const changePassword = (user, currentPassword = user.password) =>
    user.post('/users/me/password', { currentPassword, password: NEW_PASSWORD });

const requestEmailChange = (user, email, currentPassword = user.password) =>
    user.post('/users/me/email', { email, currentPassword });

const confirmEmailChange = (user, code) => user.post('/users/me/email/confirm', { code });

test('a changed password replaces the previous one', async () => {
    const { email, password } = gym.staff;

    await expectSuccess(changePassword(gym.staff));

    await expectSuccess(auth.signIn(email, NEW_PASSWORD));
    await expectError(auth.signIn(email, password), 401, 'BAD_CREDENTIALS');
});

test('a password change ends every session but the current one', async () => {
    const otherSession = await expectSuccess(auth.signIn(gym.staff.email, gym.staff.password));

    await expectSuccess(changePassword(gym.staff));

    await expectError(auth.getProfile(otherSession), 401, 'UNAUTHENTICATED');
    await expectSuccess(gym.staff.get('/users/me'));
});

test('a password change requires the current password', async () => {
    await expectError(changePassword(gym.staff, 'incorrect'), 401, 'BAD_CREDENTIALS');
});

test('an e-mail change requires the current password', async () => {
    await expectError(
        requestEmailChange(gym.staff, NEW_EMAIL, 'incorrect'),
        401,
        'BAD_CREDENTIALS',
    );

    assert.deepEqual(await gym.readMail(NEW_EMAIL), []);
});

test('the e-mail changes only when the code sent to the new address is entered', async () => {
    await expectSuccess(requestEmailChange(gym.staff, NEW_EMAIL));
    await expectFields(gym.staff.get('/users/me'), { email: gym.staff.email });

    await expectFields(confirmEmailChange(gym.staff, await gym.readLatestCode(NEW_EMAIL)), {
        email: NEW_EMAIL,
    });
});

test('a code sent to one address does not confirm another', async () => {
    await expectSuccess(requestEmailChange(gym.staff, NEW_EMAIL));
    const code = await gym.readLatestCode(NEW_EMAIL);
    await expectSuccess(requestEmailChange(gym.staff, 'other@example.com'));

    await expectError(confirmEmailChange(gym.staff, code), 422, 'INVALID_CODE');
});

test('an address in use is reported only after its code is entered', async () => {
    const { email } = await gym.createUser('member');

    await expectSuccess(requestEmailChange(gym.staff, email));

    await expectError(
        confirmEmailChange(gym.staff, await gym.readLatestCode(email)),
        409,
        'EMAIL_TAKEN',
    );
});
