import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { readMailBySubject } from './support/mailMessages.js';
import { gym } from './support/sharedGym.js';

const resendInvitation = user => gym.staff.post(`/users/${user.id}/invitation`);
const editUser = (user, fields) => expectSuccess(gym.staff.patch(`/users/${user.id}`, fields));
const countInvitations = async user =>
    (await readMailBySubject(gym, user, 'Your account is ready')).length;

const inviteUser = async fields => {
    const user = await expectSuccess(
        gym.staff.post('/users', {
            role: 'member',
            name: 'Ana',
            phone: '07700 900123',
            email: 'ana@example.com',
            ...fields,
        }),
    );
    await gym.waitForJobs();
    return user;
};

for (const role of ['member', 'trainer']) {
    test(`a ${role} without a password receives a second invitation`, async () => {
        const user = await inviteUser({ role });
        await expectSuccess(resendInvitation(user));
        assert.equal(await countInvitations(user), 2);
    });
}

test('a resent invitation goes only to the corrected address', async () => {
    const user = await inviteUser();
    const correctedUser = await editUser(user, { email: 'other@example.com' });
    await gym.waitForJobs();
    await expectSuccess(resendInvitation(user));
    assert.equal(await countInvitations(user), 1);
    assert.equal(await countInvitations(correctedUser), 2);
});

for (const [description, createUser] of Object.entries({
    'has a password': () => gym.createUser('member'),
    'has no e-mail': () => inviteUser({ email: null }),
    'is deactivated': async () => editUser(await inviteUser(), { active: false }),
})) {
    test(`a user who ${description} cannot be invited`, async () => {
        await expectError(resendInvitation(await createUser()), 422, 'INVALID_TRANSITION');
    });
}

test('inviting an unknown user is NOT_FOUND', async () => {
    await expectError(resendInvitation({ id: randomUUID() }), 404, 'NOT_FOUND');
});
