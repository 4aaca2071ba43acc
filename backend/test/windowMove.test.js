import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { readMailBySubject } from './support/mailMessages.js';
import { editMembership } from './support/membershipRequests.js';
import { expectFields, expectInvalidField } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const NEXT_DAY = { start: '2027-03-04T10:00:00.000Z', end: '2027-03-04T11:00:00.000Z' };
const AFTER_BATCH_EXPIRY = { start: '2027-03-06T10:00:00.000Z', end: '2027-03-06T11:00:00.000Z' };
let trainer;
let member;
let groupWindow;
let booking;

const patchWindow = fields => gym.staff.patch(`/group-windows/${groupWindow.id}`, fields);
const getBooking = () => member.get(`/bookings/${booking.id}`);

const expectBookingAffected = async responsePromise => {
    const { bookings } = await expectError(responsePromise, 409, 'AFFECTS_BOOKINGS');
    assert.deepEqual(
        bookings.map(({ id }) => id),
        [booking.id],
    );
};

beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember({ creditCount: 0 });
    await gym.createBatch(member, { total: 1, validUntil: '2027-03-05' });
    groupWindow = await gym.createWindow({ providerId: trainer.id });
    booking = await gym.bookWindow(member, groupWindow);
});

test('a booking moves with its window and keeps its status', async () => {
    await gym.setBookingStatus(booking, 'confirmed');
    await expectFields(patchWindow(NEXT_DAY), { ...NEXT_DAY, bookedCount: 1 });
    await expectFields(getBooking(), { ...NEXT_DAY, status: 'confirmed' });
});

test("a move within the batch's validity changes no balance", async () => {
    await gym.createBatch(member, { total: 5 });
    await expectSuccess(patchWindow(NEXT_DAY));
    assert.deepEqual(await gym.getRemainingCredits(member), [0, 5]);
});

test("a move past the batch's expiry refunds it and charges a batch that is valid then", async () => {
    const laterBatch = await gym.createBatch(member, { total: 5 });
    await expectSuccess(patchWindow(AFTER_BATCH_EXPIRY));
    await expectFields(getBooking(), { creditBatchId: laterBatch.id });
    assert.deepEqual(await gym.getRemainingCredits(member), [1, 4]);
});

test('the member receives one e-mail with the new time', async () => {
    await expectSuccess(patchWindow(NEXT_DAY));
    const messages = await readMailBySubject(gym, member, 'Your session has changed');
    assert.equal(messages.length, 1);
    assert.match(messages[0].text, /Thursday 4 March at 10:00/);
});

test('a window can move to a time that overlaps its current one', async () => {
    const interval = { start: '2027-03-03T18:30:00.000Z', end: '2027-03-03T19:30:00.000Z' };
    await expectSuccess(patchWindow(interval));
    await expectFields(getBooking(), interval);
});

test('a booking is affected when no batch covers the new date', async () => {
    await expectBookingAffected(patchWindow(AFTER_BATCH_EXPIRY));
});

test('a booking is affected when no membership covers the new date', async () => {
    await expectSuccess(editMembership(gym.staff, member.membership, { endDate: '2027-03-03' }));
    await expectBookingAffected(patchWindow(NEXT_DAY));
});

test("a booking that would overlap another of the member's cannot be kept", async () => {
    await gym.createBatch(member);
    await gym.bookSlot(member, await gym.createProvider(), NEXT_DAY.start);
    await expectBookingAffected(patchWindow({ ...NEXT_DAY, affected: 'keep' }));
});

test('"cancel" refunds the affected booking and moves the others', async () => {
    const otherBooking = await gym.bookWindow(await gym.createMember(), groupWindow);
    await expectFields(patchWindow({ ...AFTER_BATCH_EXPIRY, affected: 'cancel' }), {
        bookedCount: 1,
    });
    await expectFields(getBooking(), { status: 'cancelled' });
    assert.deepEqual(await gym.getRemainingCredits(member), [1]);
    await expectFields(gym.staff.get(`/bookings/${otherBooking.id}`), AFTER_BATCH_EXPIRY);
});

test("a window cannot move onto another of its provider's windows", async () => {
    await gym.createWindow({ ...NEXT_DAY, providerId: trainer.id });
    await expectError(patchWindow(NEXT_DAY), 409, 'SLOT_TAKEN');
});

test('a window cannot move into the past', async () => {
    await expectInvalidField(
        patchWindow({ start: '2027-03-01T06:00:00Z', end: '2027-03-01T07:00:00Z' }),
        'start',
    );
});

test('start cannot move to the stored end', async () => {
    await expectInvalidField(patchWindow({ start: '2027-03-03T19:00:00Z' }), 'end');
});

test('a window that has started cannot move', async () => {
    gym.clock.setTime(groupWindow.start);
    await expectError(patchWindow(NEXT_DAY), 422, 'INVALID_TRANSITION');
});
