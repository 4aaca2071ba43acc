import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import {
    cancelBooking,
    cancelWindow,
    changeStatus,
    requestSlot,
    requestWindow,
} from './support/bookingRequests.js';
import { countOutcomes, expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const MEMBER_PATHS = ['/credits', '/membership', '/bookings'];
const FREE_START = '2027-03-04T10:00:00Z';
let trainer;
let member;
let booking;

const readMemberRecords = caller =>
    countOutcomes(MEMBER_PATHS.map(path => caller.get(path, { memberId: member.id })));
const bookForMember = (caller, provider) =>
    requestSlot(caller, provider, { memberId: member.id, start: FREE_START });
const expectForbidden = response => expectError(response, 403, 'FORBIDDEN');

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember();
    booking = await gym.bookSlot(member, trainer);
});

for (const role of ['doctor', 'physio', 'staff']) {
    test(`role ${role} can read any member's records`, async () => {
        assert.deepEqual(await readMemberRecords(await gym.createUser(role)), { 200: 3 });
    });
}

for (const role of ['member', 'trainer']) {
    test(`an unrelated ${role} cannot read a member's records`, async () => {
        assert.deepEqual(await readMemberRecords(await gym.createUser(role)), { FORBIDDEN: 3 });
    });
}

test("a trainer can read a member's records only while they share a non-cancelled booking", async () => {
    assert.deepEqual(await readMemberRecords(trainer), { 200: 3 });
    await expectSuccess(cancelBooking(member, booking));
    assert.deepEqual(await readMemberRecords(trainer), { FORBIDDEN: 3 });
});

for (const role of ['member', 'trainer', 'doctor', 'physio']) {
    test(`an unrelated ${role} has no access to a booking`, async () => {
        const caller = await gym.createUser(role);
        await expectForbidden(caller.get(`/bookings/${booking.id}`));
        await expectForbidden(changeStatus(caller, booking, 'confirmed'));
        await expectForbidden(cancelBooking(caller, booking, { reason: 'Unwell' }));
    });
}

test('a member cannot book for another member', async () => {
    await expectForbidden(bookForMember(await gym.createMember(), trainer));
});

test('a trainer books a client in their own schedule', async () => {
    await expectFields(bookForMember(trainer, trainer), { memberId: member.id });
});

test('a trainer cannot book a member who is not their client', async () => {
    const otherTrainer = await gym.createProvider();
    await expectForbidden(bookForMember(otherTrainer, otherTrainer));
});

test('a physio books any member in their own schedule', async () => {
    const physio = await gym.createProvider({ role: 'physio' });
    await expectFields(bookForMember(physio, physio), { memberId: member.id });
});

test("a provider cannot book in another provider's schedule", async () => {
    await expectForbidden(bookForMember(trainer, await gym.createProvider()));
});

for (const [action, sendRequest] of Object.entries({
    'books a client into': groupWindow =>
        requestWindow(trainer, groupWindow, { memberId: member.id }),
    cancels: groupWindow => cancelWindow(trainer, groupWindow),
})) {
    test(`a provider ${action} only their own group windows`, async () => {
        await expectForbidden(sendRequest(await gym.createWindow()));
        await expectSuccess(sendRequest(await gym.createWindow({ providerId: trainer.id })));
    });
}

test('a provider creates time off only for themself', async () => {
    const physio = await gym.createUser('physio');
    const interval = { start: FREE_START, end: '2027-03-04T11:00:00Z' };
    await expectForbidden(trainer.post('/time-off', interval));
    await expectForbidden(trainer.post('/time-off', { ...interval, providerId: physio.id }));
    await expectSuccess(trainer.post('/time-off', { ...interval, providerId: trainer.id }));
});
