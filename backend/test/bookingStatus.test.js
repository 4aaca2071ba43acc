import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking, changeStatus } from './support/bookingRequests.js';
import { expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let trainer;
let member;
let booking;

const requestStatus = status => changeStatus(trainer, booking, status);

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember();
    booking = await gym.bookSlot(member, trainer);
});

test('a provider confirms a tentative booking', async () => {
    gym.clock.setTime('2027-03-02T09:00:00Z');
    await expectFields(requestStatus('confirmed'), {
        id: booking.id,
        status: 'confirmed',
        updatedAt: '2027-03-02T09:00:00.000Z',
    });
});

for (const status of ['attended', 'no_show']) {
    test(`${status} is NOT_STARTED before the start`, async () => {
        await gym.setBookingStatus(booking, 'confirmed');
        gym.clock.setTime('2027-03-03T09:59:59.999Z');
        await expectError(requestStatus(status), 422, 'NOT_STARTED');
    });

    test(`${status} is accepted at the start and restores no credit`, async () => {
        await gym.setBookingStatus(booking, 'confirmed');
        gym.clock.setTime('2027-03-03T10:00:00Z');
        await expectFields(requestStatus(status), { status, creditRestored: false });
        assert.deepEqual(await gym.getRemainingCredits(member), [9]);
    });
}

test('a tentative booking cannot be marked attended', async () => {
    gym.clock.setTime(booking.start);
    await expectError(requestStatus('attended'), 422, 'INVALID_TRANSITION');
});

test('a cancelled booking cannot be confirmed', async () => {
    await expectSuccess(cancelBooking(member, booking));
    await expectError(requestStatus('confirmed'), 422, 'INVALID_TRANSITION');
});

test('an unconfirmed booking keeps its status after it ends', async () => {
    gym.clock.setTime('2027-04-01T00:00:00Z');
    await expectFields(member.get(`/bookings/${booking.id}`), { status: 'tentative' });
});
