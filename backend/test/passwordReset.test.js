import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { expectError, expectSuccess } from './support/apiClient.js';
import { NEW_PASSWORD, createAuthClient } from './support/authClient.js';
import { isStoredInPlaintext } from './support/databaseDump.js';
import { countOutcomes, expectInvalidField, startConcurrently } from './support/responses.js';
import { gym } from './support/sharedGym.js';
import { waitUntil } from './support/waitUntil.js';

const EMAIL = 'ana@example.com';
const auth = createAuthClient(gym);
let member;
let code;

const expectInvalidCode = response => expectError(response, 422, 'INVALID_CODE');
const submitIncorrectCode = () =>
    auth.resetPassword(EMAIL, code === '00000000' ? '11111111' : '00000000');

beforeEach(async () => {
    member = await gym.createUser('member', { email: EMAIL });
    code = await auth.obtainCode(EMAIL);
});

test('the mail text contains the code as 8 unbroken digits', async () => {
    const messages = await gym.readMail(EMAIL);
    assert.equal(messages.length, 1);
    assert.match(messages[0].text, /\b\d{8}\b/);
});

test('the code is stored hashed', async () => {
    assert.equal(await isStoredInPlaintext(gym.db, code), false);
});

test('a reset replaces the password', async () => {
    assert.equal((await auth.resetPassword(EMAIL, code)).status, 204);
    await expectSuccess(auth.signIn(EMAIL, NEW_PASSWORD));
    await expectError(auth.signIn(EMAIL, member.password), 401, 'BAD_CREDENTIALS');
});

test('the password is stored as an argon2id hash', async () => {
    await expectSuccess(auth.resetPassword(EMAIL, code));
    const account = await gym.db.queryRow(sql`SELECT * FROM accounts WHERE email = ${EMAIL}`);
    assert.match(account.password_hash, /^\$argon2id\$/);
});

test('forgot and reset ignore the case and surrounding spaces of the e-mail', async () => {
    await expectSuccess(auth.requestCode('Ana@Example.com '));
    assert.equal((await gym.readMail(EMAIL)).length, 2);
    await expectSuccess(auth.resetPassword('Ana@Example.com ', await gym.readLatestCode(EMAIL)));
});

test('a code works once, even when submitted concurrently', async () => {
    const responses = startConcurrently(3, () => auth.resetPassword(EMAIL, code));
    assert.deepEqual(await countOutcomes(responses), { 204: 1, INVALID_CODE: 2 });
});

test('a code works until 10 minutes have passed', async () => {
    gym.clock.setTime('2027-03-01T08:09:59Z');
    await expectSuccess(auth.resetPassword(EMAIL, code));
});

test('a code expires after 10 minutes', async () => {
    gym.clock.setTime('2027-03-01T08:10:01Z');
    await expectInvalidCode(auth.resetPassword(EMAIL, code));
});

test('a code works on the fifth attempt', async () => {
    await Promise.all(startConcurrently(4, submitIncorrectCode).map(expectInvalidCode));
    await expectSuccess(auth.resetPassword(EMAIL, code));
});

test('a code is refused on the sixth attempt', async () => {
    await Promise.all(startConcurrently(5, submitIncorrectCode).map(expectInvalidCode));
    await expectInvalidCode(auth.resetPassword(EMAIL, code));
});

test('a new code replaces the previous one', async () => {
    const newCode = await auth.obtainCode(EMAIL);
    await expectInvalidCode(auth.resetPassword(EMAIL, code));
    await expectSuccess(auth.resetPassword(EMAIL, newCode));
});

test('a code does not work for another account', async () => {
    await auth.obtainCode(gym.staff.email);
    await expectInvalidCode(auth.resetPassword(gym.staff.email, code));
});

test('forgot responds 204 to an unknown e-mail and sends nothing', async () => {
    assert.equal((await auth.requestCode('unknown@example.com')).status, 204);
    assert.deepEqual(await gym.readMail('unknown@example.com'), []);
});

test('reset gives an unknown e-mail the same error as an incorrect code', async () => {
    assert.deepEqual(
        await expectInvalidCode(auth.resetPassword('unknown@example.com', code)),
        await expectInvalidCode(submitIncorrectCode()),
    );
});

for (const [description, password] of [
    ['7-character', 'k3#vQz9'],
    ['129-character', 'k'.repeat(129)],
    ['common', 'Password123'],
]) {
    test(`a ${description} password is refused without consuming the code`, async () => {
        await expectInvalidField(auth.resetPassword(EMAIL, code, password), 'password');
        await expectSuccess(auth.resetPassword(EMAIL, code));
    });
}

for (const password of ['k3#vQz9w', 'k3#vQz9w'.repeat(16)]) {
    test(`a password of ${password.length} characters is accepted`, async () => {
        await expectSuccess(auth.resetPassword(EMAIL, code, password));
        await expectSuccess(auth.signIn(EMAIL, password));
    });
}

test('a retried delivery does not invalidate a newer reset code', async testContext => {
    const { email } = gym.staff;
    const send = testContext.mock.method(gym.dependencies.mailer, 'send', () =>
        Promise.reject(new Error('SMTP server unavailable')),
    );
    await expectSuccess(auth.requestCode(email));
    await waitUntil(() =>
        gym.db.queryRow(sql`SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL`),
    );
    send.mock.restore();
    await expectSuccess(auth.requestCode(email));
    const [firstDelivered] = await gym.readMail(email);
    await expectSuccess(auth.resetPassword(email, firstDelivered.text.match(/\d{8}/)[0]));
});

test('a password that normalizes to a common one is refused', async () => {
    const { email } = gym.staff;
    await expectInvalidField(
        auth.resetPassword(email, await auth.obtainCode(email), 'ｐａｓｓｗｏｒｄ'),
        'password',
    );
});
