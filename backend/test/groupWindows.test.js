import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking, cancelWindow, requestWindow } from './support/bookingRequests.js';
import {
    countOutcomes,
    expectFields,
    readItemValues,
    startConcurrently,
} from './support/responses.js';
import { gym } from './support/sharedGym.js';

let groupWindow;
let member;

const listWindowValues = key =>
    readItemValues(member.get('/group-windows', { date: '2027-03-03' }), key);

const fillWindow = () =>
    Promise.all(
        [1, 2, 3].map(async creditCount => {
            const attendee = await gym.createMember({ creditCount });
            return { attendee, booking: await gym.bookWindow(attendee, groupWindow) };
        }),
    );

beforeEach(async () => {
    groupWindow = await gym.createWindow({ capacity: 3 });
    member = await gym.createMember();
});

test("a date's windows are listed in start order", async () => {
    await gym.createWindow({ title: 'Yoga', start: '2027-03-03T05:07:00Z' });
    await gym.createWindow({ start: '2027-03-04T00:00:00Z', end: '2027-03-04T01:00:00Z' });
    assert.deepEqual(await listWindowValues('title'), ['Yoga', 'Circuits']);
});

test("a group booking has its window's id and times", async () => {
    await expectFields(requestWindow(member, groupWindow), {
        type: 'group',
        status: 'tentative',
        groupWindowId: groupWindow.id,
        providerId: null,
        start: '2027-03-03T18:00:00.000Z',
        end: '2027-03-03T19:00:00.000Z',
    });
});

test('a group booking costs one credit and increments bookedCount', async () => {
    await gym.bookWindow(member, groupWindow);
    assert.deepEqual(await gym.getRemainingCredits(member), [9]);
    assert.deepEqual(await listWindowValues('bookedCount'), [1]);
});

test('a member cannot book one window twice', async () => {
    await gym.bookWindow(member, groupWindow);
    await expectError(requestWindow(member, groupWindow), 422, 'MEMBER_OVERLAP');
});

test('a full window is listed but cannot be booked', async () => {
    await fillWindow();
    assert.deepEqual(await listWindowValues('bookedCount'), [3]);
    await expectError(requestWindow(member, groupWindow), 409, 'WINDOW_FULL');
});

test('a cancellation makes a full window bookable', async () => {
    const [{ attendee, booking }] = await fillWindow();
    await expectSuccess(cancelBooking(attendee, booking));
    await expectSuccess(requestWindow(member, groupWindow));
});

for (const [description, now] of [
    ['has started', '2027-03-03T18:00:00Z'],
    ['is 14 days ahead', '2027-02-17T23:59:59Z'],
]) {
    test(`a window that ${description} is NOT_BOOKABLE`, async () => {
        gym.clock.setTime(now);
        await expectError(requestWindow(member, groupWindow), 422, 'NOT_BOOKABLE');
    });
}

test('a cancelled window is unlisted and NOT_BOOKABLE', async () => {
    await expectSuccess(cancelWindow(gym.staff, groupWindow));
    assert.deepEqual(await listWindowValues('id'), []);
    await expectError(requestWindow(member, groupWindow), 422, 'NOT_BOOKABLE');
});

test('a window during a gym closure is SLOT_TAKEN', async () => {
    const { start, end } = groupWindow;
    await expectSuccess(gym.staff.post('/time-off', { start, end }));
    await expectError(requestWindow(member, groupWindow), 409, 'SLOT_TAKEN');
});

test('cancelling a window cancels its bookings with the reason', async () => {
    const booking = await gym.bookWindow(member, groupWindow);
    await expectFields(cancelWindow(gym.staff, groupWindow), {
        id: groupWindow.id,
        bookedCount: 0,
    });
    await expectFields(member.get(`/bookings/${booking.id}`), {
        status: 'cancelled',
        cancelReason: 'Studio closed',
        cancelledBy: gym.staff.id,
        creditRestored: true,
    });
});

test('cancelling a window twice returns each credit once, to its own batch', async () => {
    const roster = await fillWindow();
    const responses = startConcurrently(2, () => cancelWindow(gym.staff, groupWindow));
    assert.deepEqual(await countOutcomes(responses), { 200: 1, INVALID_TRANSITION: 1 });
    assert.deepEqual(
        await Promise.all(roster.map(({ attendee }) => gym.getRemainingCredits(attendee))),
        [[1], [2], [3]],
    );
});

test('cancelling a window does not refund a no-show', async () => {
    const booking = await gym.bookWindow(member, groupWindow);
    gym.clock.setTime(groupWindow.start);
    await gym.setBookingStatus(booking, 'confirmed');
    await gym.setBookingStatus(booking, 'no_show');
    await expectSuccess(cancelWindow(gym.staff, groupWindow));
    assert.deepEqual(await gym.getRemainingCredits(member), [9]);
});
