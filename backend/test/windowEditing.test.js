import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelWindow, requestSlot } from './support/bookingRequests.js';
import { expectFields, expectInvalidField } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const INTERVAL = { start: '2027-03-03T10:00:00.000Z', end: '2027-03-03T11:00:00.000Z' };
let trainer;
let groupWindow;
let booking;

const patchWindow = fields => gym.staff.patch(`/group-windows/${groupWindow.id}`, fields);
const getBooking = caller => caller.get(`/bookings/${booking.id}`);

beforeEach(async () => {
    trainer = await gym.createProvider();
    groupWindow = await gym.createWindow({ ...INTERVAL, providerId: trainer.id });
    booking = await gym.bookWindow(await gym.createMember(), groupWindow);
});

test('PATCH changes only the given fields', async () => {
    await expectFields(patchWindow({ title: 'Yoga' }), {
        ...INTERVAL,
        title: 'Yoga',
        providerId: trainer.id,
        capacity: 10,
        bookedCount: 1,
    });
});

test('capacity can drop to bookedCount', async () => {
    await expectFields(patchWindow({ capacity: 1 }), { capacity: 1 });
});

test('capacity cannot drop below bookedCount', async () => {
    await gym.bookWindow(await gym.createMember(), groupWindow);
    const { limit } = await expectInvalidField(patchWindow({ capacity: 1 }), 'capacity');
    assert.equal(limit, 2);
});

test('changing the provider transfers access to the bookings', async () => {
    const newTrainer = await gym.createProvider();
    await expectSuccess(patchWindow({ providerId: newTrainer.id }));
    await expectFields(getBooking(newTrainer), { providerId: newTrainer.id });
    await expectError(getBooking(trainer), 403, 'FORBIDDEN');
});

test('changing the provider transfers the busy time', async () => {
    const [newTrainer, member] = [await gym.createProvider(), await gym.createMember()];
    await expectSuccess(patchWindow({ providerId: newTrainer.id }));
    await expectError(requestSlot(member, newTrainer), 409, 'SLOT_TAKEN');
    await expectSuccess(requestSlot(member, trainer));
});

test('removing the provider also removes it from the bookings', async () => {
    await expectFields(patchWindow({ providerId: null }), { providerId: null });
    await expectFields(getBooking(gym.staff), { providerId: null });
});

for (const [description, makeUnavailable] of Object.entries({
    'leads another window then': providerId => gym.createWindow({ ...INTERVAL, providerId }),
    'has time off then': providerId =>
        expectSuccess(gym.staff.post('/time-off', { ...INTERVAL, providerId })),
    'is deactivated': providerId =>
        expectSuccess(gym.staff.patch(`/users/${providerId}`, { active: false })),
})) {
    test(`a provider who ${description} cannot be assigned`, async () => {
        const { id: providerId } = await gym.createProvider();
        await makeUnavailable(providerId);
        await expectError(patchWindow({ providerId }), 409, 'SLOT_TAKEN');
    });
}

test('general Staff cannot be assigned as the provider', async () => {
    await expectError(patchWindow({ providerId: gym.staff.id }), 404, 'NOT_FOUND');
});

test('a started window can be saved with its unchanged times', async () => {
    gym.clock.setTime(INTERVAL.start);
    await expectFields(patchWindow({ ...INTERVAL, capacity: 12 }), { capacity: 12 });
});

test('a cancelled window cannot be edited', async () => {
    await expectSuccess(cancelWindow(gym.staff, groupWindow));
    await expectError(patchWindow({ title: 'Yoga' }), 422, 'INVALID_TRANSITION');
});
