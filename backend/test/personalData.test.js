import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { dumpTables } from './support/databaseDump.js';
import { postRecord } from './support/medicalRequests.js';
import { SMALL_JPEG } from './support/photoFiles.js';
import { expectFields, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let physio;
let member;
let booking;

const eraseAccount = () =>
    expectSuccess(gym.staff.delete(`/users/${member.id}`, { affected: 'cancel' }));

beforeEach(async () => {
    physio = await gym.createProvider({ role: 'physio' });
    member = await gym.createMember({
        name: 'Inés Díaz',
        email: 'ines@example.com',
        phone: '07700 900461',
        hasMembership: false,
    });
    await gym.createMembership(member, { notes: 'Inés pays late' });
    booking = await gym.bookSlot(member, physio);
    await expectSuccess(postRecord(physio, member, { photos: SMALL_JPEG }));
});

test("the copy holds the member's bookings, ledger and medical photos", async () => {
    const copy = await expectSuccess(member.get('/users/me/data'));

    assert.deepEqual(copy.bookings, [booking]);
    assert.deepEqual(
        copy.creditLedger.map(entry => entry.delta),
        [10, -1],
    );
    assert.match(copy.medicalRecords[0].photos[0], /^data:image\/jpeg;base64,\/9j\//);
});

test("the copy leaves out staff's membership notes", async () => {
    assert.doesNotMatch(
        JSON.stringify(await expectSuccess(member.get('/users/me/data'))),
        /pays late/,
    );
});

test('a deletion request is listed for general Staff and notifies them once', async () => {
    await expectSuccess(member.put('/users/me/deletion-request'));
    await expectSuccess(member.put('/users/me/deletion-request'));

    assert.deepEqual(await readItemValues(gym.staff.get('/deletion-requests'), 'id'), [member.id]);
    assert.deepEqual(await readItemValues(gym.staff.get('/notifications'), 'kind'), [
        'deletionRequested',
    ]);
});

test('deletion first lists the upcoming bookings', async () => {
    await expectError(gym.staff.delete(`/users/${member.id}`), 409, 'AFFECTS_BOOKINGS');
});

test('deletion leaves no personal detail in the database and ends the sign-in', async () => {
    await eraseAccount();

    assert.doesNotMatch(
        JSON.stringify(await dumpTables(gym.db)),
        /Inés|diaz|ines@|7700900461|1990-01-01/,
    );
    await expectError(member.get('/users/me'), 401, 'UNAUTHENTICATED');
});

test("deletion keeps the gym's totals", async () => {
    await gym.setBookingStatus(booking, 'confirmed');
    gym.clock.setTime('2027-03-03T12:00:00Z');
    await gym.setBookingStatus(booking, 'attended');

    await eraseAccount();

    await expectFields(gym.staff.get('/dashboard'), {
        clientCount: 1,
        week: { sessions: 1, attended: 1, noShows: 0 },
    });
});

test('a deleted member is found only by their whole number, with their clinical records', async () => {
    await eraseAccount();

    assert.deepEqual(await readItemValues(gym.staff.get('/clients'), 'id'), []);
    assert.deepEqual(await readItemValues(physio.get('/clients', { q: member.memberNo }), 'id'), [
        member.id,
    ]);
    assert.deepEqual(
        await readItemValues(physio.get('/medical', { memberId: member.id }), 'note'),
        ['Knee pain'],
    );
});

test('a deleted member cannot be reactivated', async () => {
    await eraseAccount();

    await expectError(
        gym.staff.patch(`/users/${member.id}`, { active: true }),
        422,
        'INVALID_TRANSITION',
    );
});
