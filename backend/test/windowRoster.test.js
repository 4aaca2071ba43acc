import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking, cancelWindow } from './support/bookingRequests.js';
import { expectFields, expectInvalidField, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let trainer;
let groupWindow;
let bookings;

const setRosterStatus = (status, caller = trainer) =>
    caller.post(`/group-windows/${groupWindow.id}/roster-status`, { status });
const readStatus = async ({ id }) => (await expectSuccess(gym.staff.get(`/bookings/${id}`))).status;
const readStatuses = () => Promise.all(bookings.map(readStatus));

beforeEach(async () => {
    trainer = await gym.createProvider();
    groupWindow = await gym.createWindow({ providerId: trainer.id });
    bookings = [
        await gym.bookWindow(await gym.createMember(), groupWindow),
        await gym.bookWindow(await gym.createMember(), groupWindow),
    ];
});

test("the groupWindowId filter lists only that window's bookings", async () => {
    const otherWindow = await gym.createWindow();
    const otherBooking = await gym.bookWindow(await gym.createMember(), otherWindow);
    const response = gym.staff.get('/bookings', { groupWindowId: otherWindow.id });
    assert.deepEqual(await readItemValues(response, 'id'), [otherBooking.id]);
});

for (const role of ['member', 'trainer', 'doctor']) {
    test(`an unrelated ${role} lists none of the roster`, async () => {
        const caller = await gym.createUser(role);
        const response = caller.get('/bookings', { groupWindowId: groupWindow.id });
        assert.deepEqual(await readItemValues(response, 'id'), []);
    });
}

test('"confirmed" confirms every tentative booking', async () => {
    await expectFields(setRosterStatus('confirmed'), { changedCount: 2 });
    assert.deepEqual(await readStatuses(), ['confirmed', 'confirmed']);
});

test('"confirmed" skips a cancelled booking', async () => {
    await expectSuccess(cancelBooking(gym.staff, bookings[0], { reason: 'Unwell' }));
    await expectFields(setRosterStatus('confirmed'), { changedCount: 1 });
    assert.deepEqual(await readStatuses(), ['cancelled', 'confirmed']);
});

test('"confirmed" does not change a booking outside the window', async () => {
    const otherBooking = await gym.bookSlot(await gym.createMember(), trainer);
    await expectSuccess(setRosterStatus('confirmed'));
    assert.equal(await readStatus(otherBooking), 'tentative');
});

test('"attended" marks no booking before the window starts', async () => {
    await expectSuccess(setRosterStatus('confirmed'));
    await expectFields(setRosterStatus('attended'), { changedCount: 0 });
    assert.deepEqual(await readStatuses(), ['confirmed', 'confirmed']);
});

test('"attended" skips a tentative booking', async () => {
    await gym.setBookingStatus(bookings[0], 'confirmed');
    gym.clock.setTime(groupWindow.start);
    await expectSuccess(setRosterStatus('attended'));
    assert.deepEqual(await readStatuses(), ['attended', 'tentative']);
});

test('"attended" skips a no-show', async () => {
    await expectSuccess(setRosterStatus('confirmed'));
    gym.clock.setTime(groupWindow.start);
    await gym.setBookingStatus(bookings[0], 'no_show');
    await expectSuccess(setRosterStatus('attended'));
    assert.deepEqual(await readStatuses(), ['no_show', 'attended']);
});

test('"cancelled" is not a roster status', async () => {
    await expectInvalidField(setRosterStatus('cancelled'), 'status');
});

test("Staff can change any provider's roster", async () => {
    await expectFields(setRosterStatus('confirmed', gym.staff), { changedCount: 2 });
});

test("a provider cannot change another provider's roster", async () => {
    await expectError(setRosterStatus('confirmed', await gym.createProvider()), 403, 'FORBIDDEN');
});

test("a cancelled window's roster cannot be changed", async () => {
    await expectSuccess(cancelWindow(gym.staff, groupWindow));
    await expectError(setRosterStatus('confirmed'), 422, 'INVALID_TRANSITION');
});

test('a roster is in name order', async () => {
    const otherWindow = await gym.createWindow();
    for (const name of ['Zoe Adams', 'Émile Roux', 'ben Ito', 'Ana Díaz']) {
        await gym.bookWindow(await gym.createMember({ name }), otherWindow);
    }

    const members = await readItemValues(
        gym.staff.get('/bookings', { groupWindowId: otherWindow.id }),
        'member',
    );

    assert.deepEqual(
        members.map(member => member.name),
        ['Ana Díaz', 'ben Ito', 'Émile Roux', 'Zoe Adams'],
    );
});
