import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { cancelBooking } from './support/bookingRequests.js';
import { expectFields, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let trainer;
let member;
let booking;

const listIds = (caller = gym.staff) =>
    readItemValues(caller.get('/bookings', { scope: 'needsAction' }), 'id');

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember();
    booking = await gym.bookSlot(member, trainer, '2027-03-03T10:00:00Z');
});

for (const now of ['2027-03-01T08:00:00Z', '2027-06-01T08:00:00Z']) {
    test(`a tentative booking for March 3 needs action at ${now}`, async () => {
        gym.clock.setTime(now);
        assert.deepEqual(await listIds(), [booking.id]);
    });
}

test('a confirmed booking needs no action before it starts', async () => {
    await gym.setBookingStatus(booking, 'confirmed');
    gym.clock.setTime('2027-03-03T09:59:59.999Z');
    assert.deepEqual(await listIds(), []);
});

for (const now of ['2027-03-03T10:00:00Z', '2027-06-01T08:00:00Z']) {
    test(`a confirmed booking that has started and is unmarked needs action at ${now}`, async () => {
        await gym.setBookingStatus(booking, 'confirmed');
        gym.clock.setTime(now);
        assert.deepEqual(await listIds(), [booking.id]);
    });
}

for (const status of ['attended', 'no_show']) {
    test(`a booking marked ${status} needs no action`, async () => {
        gym.clock.setTime(booking.start);
        await gym.setBookingStatus(booking, 'confirmed');
        await gym.setBookingStatus(booking, status);
        assert.deepEqual(await listIds(), []);
    });
}

test('a cancelled booking needs no action', async () => {
    await expectSuccess(cancelBooking(member, booking));
    gym.clock.setTime(booking.end);
    assert.deepEqual(await listIds(), []);
});

test('a provider lists only their own bookings that need action', async () => {
    await gym.bookWindow(member, await gym.createWindow());
    assert.deepEqual(await listIds(trainer), [booking.id]);
});

test("needsActionCount counts the caller's bookings of any date", async () => {
    await gym.bookWindow(member, await gym.createWindow());
    gym.clock.setTime('2027-06-01T08:00:00Z');
    await expectFields(trainer.get('/dashboard'), { needsActionCount: 1 });
    await expectFields(gym.staff.get('/dashboard'), { needsActionCount: 2 });
});

test('bookings that need action are listed earliest first', async () => {
    await gym.bookSlot(member, trainer, '2027-03-01T10:00:00Z');
    await gym.bookSlot(member, trainer, '2027-03-14T10:00:00Z');
    const response = gym.staff.get('/bookings', { scope: 'needsAction' });
    assert.deepEqual(await readItemValues(response, 'start'), [
        '2027-03-01T10:00:00.000Z',
        '2027-03-03T10:00:00.000Z',
        '2027-03-14T10:00:00.000Z',
    ]);
});
