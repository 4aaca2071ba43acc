import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking } from './support/bookingRequests.js';
import { expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const REASON = { reason: 'Trainer unwell' };
let trainer;
let member;
let booking;

// The booking starts at 2027-03-03T10:00Z and leaves 1 of 2 credits in a batch that ends that day.
beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember({ creditCount: 0 });
    await gym.createBatch(member, { total: 2, validUntil: '2027-03-03' });
    booking = await gym.bookSlot(member, trainer);
});

const expectRemainingCredits = async expected =>
    assert.deepEqual(await gym.getRemainingCredits(member), expected);

test('a member who cancels exactly at the deadline gets the credit back', async () => {
    gym.clock.setTime('2027-03-02T22:00:00Z');
    await expectFields(cancelBooking(member, booking), {
        status: 'cancelled',
        creditRestored: true,
        cancelledBy: member.id,
        updatedAt: '2027-03-02T22:00:00.000Z',
    });
    await expectRemainingCredits([2]);
});

test('a member cannot cancel 1 ms after the deadline', async () => {
    gym.clock.setTime('2027-03-02T22:00:00.001Z');
    await expectError(cancelBooking(member, booking), 422, 'TOO_LATE_TO_CANCEL');
    await expectRemainingCredits([1]);
});

test('the deadline follows cancelLeadHours', async () => {
    await expectSuccess(gym.staff.patch('/settings', { cancelLeadHours: 51 }));
    await expectError(cancelBooking(member, booking), 422, 'TOO_LATE_TO_CANCEL');
});

test('the credit returns to its original batch', async () => {
    await gym.createBatch(member, { total: 5, validUntil: '2027-03-02' });
    await gym.createBatch(member, { total: 7 });
    await expectSuccess(cancelBooking(member, booking));
    await expectRemainingCredits([5, 2, 7]);
});

test('a second cancellation is INVALID_TRANSITION and restores nothing', async () => {
    await gym.bookSlot(member, trainer, '2027-03-03T11:00:00Z');
    await expectSuccess(cancelBooking(member, booking));
    await expectError(cancelBooking(member, booking), 422, 'INVALID_TRANSITION');
    await expectRemainingCredits([1]);
});

test("a provider cancels after the session, on the batch's last day, and restores by default", async () => {
    await gym.setBookingStatus(booking, 'confirmed');
    gym.clock.setTime('2027-03-03T23:59:59Z');
    await expectFields(cancelBooking(trainer, booking, REASON), {
        status: 'cancelled',
        creditRestored: true,
        cancelledBy: trainer.id,
        cancelReason: 'Trainer unwell',
    });
    await expectRemainingCredits([2]);
});

test('nothing is restored to an expired batch', async () => {
    gym.clock.setTime('2027-03-04T00:00:00Z');
    await expectFields(cancelBooking(gym.staff, booking, { ...REASON, restoreCredit: true }), {
        status: 'cancelled',
        creditRestored: false,
    });
    await expectRemainingCredits([1]);
});

test('Staff can cancel without restoring the credit', async () => {
    await expectFields(cancelBooking(gym.staff, booking, { ...REASON, restoreCredit: false }), {
        status: 'cancelled',
        creditRestored: false,
    });
    await expectRemainingCredits([1]);
});

for (const status of ['attended', 'no_show']) {
    test(`a booking with status ${status} cannot be cancelled`, async () => {
        await gym.setBookingStatus(booking, 'confirmed');
        gym.clock.setTime(booking.start);
        await gym.setBookingStatus(booking, status);
        await expectError(cancelBooking(gym.staff, booking, REASON), 422, 'INVALID_TRANSITION');
    });
}
