import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking } from './support/bookingRequests.js';
import { postRecord, postRecordVersion } from './support/medicalRequests.js';
import { expectFields, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const changeRole = (user, role) => expectSuccess(gym.staff.patch(`/users/${user.id}`, { role }));

for (const [action, sendRequest] of Object.entries({
    edit: (caller, record) => postRecordVersion(caller, record, { note: 'No findings' }),
    retract: (caller, record) => caller.post(`/medical/${record.id}/retract`, { reason: 'Mine' }),
})) {
    test(`a member who became a physio cannot ${action} their own medical record`, async () => {
        const member = await gym.createMember();
        const record = await expectSuccess(postRecord(await gym.createUser('doctor'), member));
        await changeRole(member, 'physio');

        await expectError(sendRequest(member, record), 404, 'NOT_FOUND');
    });
}

test('a waiting member who became a trainer is not booked', async () => {
    const groupWindow = await gym.createWindow({ capacity: 1 });
    const booking = await gym.bookWindow(await gym.createMember(), groupWindow);
    const member = await gym.createMember();
    await expectSuccess(member.post(`/group-windows/${groupWindow.id}/waitlist`));
    await changeRole(member, 'trainer');

    await expectSuccess(cancelBooking(gym.staff, booking, { reason: 'Unwell' }));

    await expectFields(gym.staff.get(`/group-windows/${groupWindow.id}`), { bookedCount: 0 });
});

test('the calendar feed stops for a trainer who became general Staff and cannot revoke it', async () => {
    const trainer = await gym.createUser('trainer');
    const { url } = await expectSuccess(trainer.put('/calendar-feed'));

    await changeRole(trainer, 'staff');

    assert.equal((await gym.anonymous.get(new URL(url).pathname)).status, 404);
});

test('a provider who becomes a member loses the notifications about their clients', async () => {
    const provider = await gym.createProvider();
    await gym.bookSlot(await gym.createMember(), provider);

    await expectSuccess(
        gym.staff.patch(`/users/${provider.id}`, { role: 'member', affected: 'cancel' }),
    );

    await expectFields(provider.get('/notifications'), { items: [] });
});

test('clinicians can still read the records of a member who became an employee', async () => {
    const [clinician, client] = [await gym.createUser('doctor'), await gym.createMember()];
    await expectSuccess(postRecord(clinician, client));

    await expectSuccess(gym.staff.patch(`/users/${client.id}`, { role: 'trainer' }));

    assert.deepEqual(
        await readItemValues(clinician.get('/medical', { memberId: client.id }), 'note'),
        ['Knee pain'],
    );
});
