import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { expectError, expectSuccess } from './support/apiClient.js';
import { NEW_PASSWORD, createAuthClient } from './support/authClient.js';
import { countOutcomes, startConcurrently } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const auth = createAuthClient(gym);

const guessPasswords = (email, attemptCount) =>
    countOutcomes(startConcurrently(attemptCount, () => auth.signIn(email, 'incorrect password')));
const signInAsStaff = () => auth.signIn(gym.staff.email, gym.staff.password);

for (const [description, email] of [
    ['a known', 'desk@example.com'],
    ['an unknown', 'unknown@example.com'],
]) {
    test(`sign-in allows 10 failed attempts for ${description} e-mail`, async () => {
        assert.deepEqual(await guessPasswords(email, 12), {
            BAD_CREDENTIALS: 10,
            TOO_MANY_REQUESTS: 2,
        });
    });

    test(`forgot allows 5 requests for ${description} e-mail`, async () => {
        const responses = startConcurrently(7, () => auth.requestCode(email));
        assert.deepEqual(await countOutcomes(responses), { 204: 5, TOO_MANY_REQUESTS: 2 });
    });
}

test('a limited account gets 429 with Retry-After, even for the correct password', async () => {
    await guessPasswords(gym.staff.email, 10);
    const response = await signInAsStaff();
    await expectError(response, 429, 'TOO_MANY_REQUESTS');
    assert.match(response.headers.get('Retry-After'), /^\d+$/);
});

test('every spelling of an e-mail shares one counter', async () => {
    await guessPasswords(' Desk@Example.com', 10);
    await expectError(signInAsStaff(), 429, 'TOO_MANY_REQUESTS');
});

test('a limited account does not affect another at the same IP address', async () => {
    const member = await gym.createUser('member');
    await guessPasswords(member.email, 11);
    await expectSuccess(signInAsStaff());
});

test('a successful sign-in clears the counter', async () => {
    await guessPasswords(gym.staff.email, 9);
    await expectSuccess(signInAsStaff());
    assert.deepEqual(await guessPasswords(gym.staff.email, 2), { BAD_CREDENTIALS: 2 });
});

test('a password reset lifts the sign-in limit', async () => {
    const { email } = gym.staff;
    await guessPasswords(email, 11);
    await expectSuccess(auth.resetPassword(email, await auth.obtainCode(email)));
    await expectSuccess(auth.signIn(email, NEW_PASSWORD));
});

test('a failed password reset does not lift the sign-in limit', async () => {
    await guessPasswords(gym.staff.email, 10);
    await expectError(auth.resetPassword(gym.staff.email, '00000000'), 422, 'INVALID_CODE');
    await expectError(signInAsStaff(), 429, 'TOO_MANY_REQUESTS');
});

test('the sign-in limit expires after 15 minutes', async () => {
    await guessPasswords(gym.staff.email, 11);
    // The rate limiter reads the system clock, so the test backdates its counters.
    await gym.db.execute(sql`UPDATE rate_limits SET expire = expire - 15 * 60 * 1000`);
    await expectSuccess(signInAsStaff());
});

test('100 users at one IP address set a first password and sign in', async () => {
    const emails = Array.from({ length: 100 }, (_, index) => `member${index}@example.com`);
    const profile = { role: 'member', name: 'Ana', phone: '07700 900123' };
    await Promise.all(
        emails.map(email => expectSuccess(gym.staff.post('/users', { ...profile, email }))),
    );
    await gym.waitForJobs();

    assert.deepEqual(await countOutcomes(emails.map(auth.requestCode)), { 204: 100 });
    await gym.waitForJobs();
    const signInResponses = emails.map(async email => {
        await expectSuccess(auth.resetPassword(email, await gym.readLatestCode(email)));
        return auth.signIn(email, NEW_PASSWORD);
    });
    assert.deepEqual(await countOutcomes(signInResponses), { 200: 100 });
});
