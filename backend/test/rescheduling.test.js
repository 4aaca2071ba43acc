import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import {
    assertFields,
    countOutcomes,
    expectFields,
    readItemValues,
    startConcurrently,
} from './support/responses.js';
import { gym } from './support/sharedGym.js';

const ORIGINAL_START = '2027-03-03T10:00:00.000Z';
const NEW_START = '2027-03-05T14:00:00.000Z';

let trainer;
let member;
let booking;

const moveTo = (start, caller = member, { id } = booking) =>
    caller.post(`/bookings/${id}/reschedule`, { start });

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember({ creditCount: 0 });
    await gym.createBatch(member, { total: 1, validUntil: '2027-03-06' });
    booking = await gym.setBookingStatus(
        await gym.bookSlot(member, trainer, ORIGINAL_START),
        'confirmed',
    );
});

test("a member's move needs no spare credit and needs confirming again", async () => {
    await expectFields(moveTo(NEW_START), {
        id: booking.id,
        start: NEW_START,
        status: 'tentative',
    });
});

test("with auto-confirm, a member's move stays confirmed", async () => {
    await gym.staff.patch('/settings', { autoConfirm: true });

    await expectFields(moveTo(NEW_START), { status: 'confirmed' });
});

test('a move frees the original slot', async () => {
    await expectSuccess(moveTo(NEW_START));

    assertFields(await gym.bookSlot(await gym.createMember(), trainer, ORIGINAL_START), {
        start: ORIGINAL_START,
    });
});

test('within the lead time only staff can move, and the status is kept', async () => {
    gym.clock.setTime('2027-03-03T10:30:00Z');

    await expectError(moveTo(NEW_START), 422, 'TOO_LATE_TO_CANCEL');
    await expectFields(moveTo(NEW_START, trainer), { status: 'confirmed' });
});

test('a marked booking cannot move', async () => {
    gym.clock.setTime('2027-03-03T10:30:00Z');
    await gym.setBookingStatus(booking, 'no_show');

    await expectError(moveTo(NEW_START, gym.staff), 422, 'INVALID_TRANSITION');
});

test('a group booking cannot move', async () => {
    await gym.createBatch(member);
    const groupBooking = await gym.bookWindow(
        member,
        await gym.createWindow({ providerId: trainer.id }),
    );

    await expectError(moveTo(NEW_START, member, groupBooking), 422, 'INVALID_TRANSITION');
});

test("a move past the batch's expiry refunds it and charges another", async () => {
    await gym.createBatch(member, { total: 5 });

    await expectSuccess(moveTo('2027-03-08T10:00:00Z'));

    assert.deepEqual(await gym.getRemainingCredits(member), [1, 4]);
});

test('a failed move keeps the original slot', async () => {
    await expectError(moveTo('2027-03-08T10:00:00Z'), 422, 'NO_VALID_CREDITS');

    await expectFields(member.get(`/bookings/${booking.id}`), {
        start: ORIGINAL_START,
        status: 'confirmed',
    });
});

test('the same move sent twice leaves one booking and one credit spent', async () => {
    await gym.createBatch(member, { total: 5 });

    const outcomes = await countOutcomes(
        startConcurrently(2, () => moveTo('2027-03-01T14:00:00Z')),
    );

    assert.deepEqual(outcomes, { 200: 2 });
    assert.deepEqual(await readItemValues(member.get('/bookings'), 'id'), [booking.id]);
    assert.deepEqual(await gym.getRemainingCredits(member), [0, 5]);
});

test('of two moves racing for one slot, one gets 409', async () => {
    const rival = await gym.createMember();
    const rivalBooking = await gym.bookSlot(rival, trainer, '2027-03-03T11:00:00Z');

    const outcomes = await countOutcomes([
        moveTo(NEW_START),
        moveTo(NEW_START, rival, rivalBooking),
    ]);

    assert.deepEqual(outcomes, { 200: 1, SLOT_TAKEN: 1 });
});
