import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { NEW_PASSWORD, createAuthClient } from './support/authClient.js';
import { dumpTables } from './support/databaseDump.js';
import { countOutcomes, expectFields, startConcurrently } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const EMAIL = 'ana@example.com';
const OTHER_EMAIL = 'other@example.com';
const auth = createAuthClient(gym);

const postUser = fields =>
    gym.staff.post('/users', { role: 'member', name: 'Ana', phone: '07700 900123', ...fields });
const inviteUser = fields => expectSuccess(postUser({ email: EMAIL, ...fields }));
const setEmail = (user, email) => gym.staff.patch(`/users/${user.id}`, { email });

test('a new user receives one invitation that points to "First time here?" and has no code', async () => {
    await inviteUser();
    const messages = await gym.readMail(EMAIL);
    assert.equal(messages.length, 1);
    assert.match(messages[0].text, /First time here\?/);
    assert.doesNotMatch(messages[0].text, /\d{8}/);
});

test('the invitation escapes the name in its HTML part', async () => {
    await inviteUser({ name: '<b>Ana</b>' });
    const [{ html }] = await gym.readMail(EMAIL);
    assert.match(html, /&lt;b&gt;Ana&lt;\/b&gt;/);
});

test('an invited user sets a first password with a reset code', async () => {
    const { id } = await inviteUser();
    await gym.waitForJobs();
    await expectSuccess(auth.resetPassword(EMAIL, await auth.obtainCode(EMAIL)));
    const { user } = await expectSuccess(auth.signIn(EMAIL, NEW_PASSWORD));
    assert.equal(user.id, id);
});

test('several members can have no e-mail', async () => {
    await expectFields(postUser(), { email: null });
    await expectFields(postUser({ email: '' }), { email: null });
});

test('adding an e-mail later sends the invitation', async () => {
    await expectSuccess(setEmail(await expectSuccess(postUser()), EMAIL));
    assert.equal((await gym.readMail(EMAIL)).length, 1);
});

test('a second account whose e-mail differs only in case is refused and not stored', async () => {
    await inviteUser();
    const dump = await dumpTables(gym.db);
    await expectError(postUser({ email: 'Ana@Example.com ' }), 409, 'EMAIL_TAKEN');
    assert.deepEqual(await dumpTables(gym.db), dump);
});

test('concurrent requests for one e-mail invite one user', async () => {
    const responses = startConcurrently(4, () => postUser({ email: EMAIL }));
    assert.deepEqual(await countOutcomes(responses), { 201: 1, EMAIL_TAKEN: 3 });
    assert.equal((await gym.readMail(EMAIL)).length, 1);
});

test("changing to another user's e-mail is refused and keeps the current one", async () => {
    const user = await inviteUser();
    await expectError(setEmail(user, gym.staff.email), 409, 'EMAIL_TAKEN');
    await expectFields(gym.staff.get(`/users/${user.id}`), { email: EMAIL });
});

test('correcting an e-mail invalidates the code sent to the previous address', async () => {
    const user = await inviteUser();
    await gym.waitForJobs();
    const code = await auth.obtainCode(EMAIL);
    await expectFields(setEmail(user, OTHER_EMAIL), { email: OTHER_EMAIL });
    for (const email of [EMAIL, OTHER_EMAIL]) {
        await expectError(auth.resetPassword(email, code), 422, 'INVALID_CODE');
    }
});

for (const [action, email] of [
    ['change', OTHER_EMAIL],
    ['remove', null],
]) {
    test(`Staff cannot ${action} the e-mail of a user who has a password`, async () => {
        const doctor = await gym.createUser('doctor');
        await expectError(setEmail(doctor, email), 403, 'FORBIDDEN');
        await expectSuccess(auth.signIn(doctor.email, doctor.password));
    });
}

test('Staff can resubmit the unchanged e-mail of a user who has a password', async () => {
    const doctor = await gym.createUser('doctor', { email: EMAIL });
    await expectFields(setEmail(doctor, 'Ana@Example.com '), { email: EMAIL, hasPassword: true });
});
