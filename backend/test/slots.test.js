import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelBooking, cancelWindow, requestSlot } from './support/bookingRequests.js';
import { readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const DATE = '2027-03-03';
const BUSY_INTERVAL = { start: `${DATE}T10:00:00Z`, end: `${DATE}T11:00:00Z` };
let trainer;
let member;

const getSlots = () => member.get('/slots', { providerId: trainer.id, date: DATE });
const listStartTimes = async () =>
    (await readItemValues(getSlots(), 'start')).map(start => start.slice(11, 16));
const createTimeOff = fields =>
    expectSuccess(gym.staff.post('/time-off', { ...BUSY_INTERVAL, ...fields }));
const createTrainerWindow = () => gym.createWindow({ ...BUSY_INTERVAL, providerId: trainer.id });

beforeEach(async () => {
    trainer = await gym.createProvider({
        rules: [{ weekday: 3, startTime: '09:00', endTime: '12:00', slotMinutes: 60 }],
    });
    member = await gym.createMember();
});

test('free slots are listed as UTC intervals', async () => {
    assert.deepEqual(await expectSuccess(getSlots()), {
        items: [
            { start: '2027-03-03T09:00:00.000Z', end: '2027-03-03T10:00:00.000Z' },
            { start: '2027-03-03T10:00:00.000Z', end: '2027-03-03T11:00:00.000Z' },
            { start: '2027-03-03T11:00:00.000Z', end: '2027-03-03T12:00:00.000Z' },
        ],
    });
});

test('only slots in the future are listed', async () => {
    gym.clock.setTime('2027-03-03T10:00:00Z');
    assert.deepEqual(await listStartTimes(), ['11:00']);
});

for (const [description, createConflict] of Object.entries({
    'a tentative booking': async () => gym.bookSlot(await gym.createMember(), trainer),
    'an empty group window': createTrainerWindow,
    'time off': () => createTimeOff({ providerId: trainer.id }),
    'a gym closure': () => createTimeOff(),
})) {
    test(`a slot covered by ${description} is unlisted and SLOT_TAKEN`, async () => {
        await createConflict();
        assert.deepEqual(await listStartTimes(), ['09:00', '11:00']);
        await expectError(requestSlot(member, trainer), 409, 'SLOT_TAKEN');
    });
}

test('a partial overlap removes the whole slot', async () => {
    await createTimeOff({ start: `${DATE}T09:59:00Z`, end: `${DATE}T10:01:00Z` });
    assert.deepEqual(await listStartTimes(), ['11:00']);
});

test('a booking still blocks the slots that it overlaps after slotMinutes changes', async () => {
    await gym.bookSlot(member, trainer);
    const rules = [{ weekday: 3, startTime: '09:00', endTime: '12:00', slotMinutes: 45 }];
    await expectSuccess(gym.staff.put(`/providers/${trainer.id}/availability`, { rules }));
    assert.deepEqual(await listStartTimes(), ['09:00', '11:15']);
});

test("another provider's busy time removes no slot", async () => {
    const physio = await gym.createProvider({ role: 'physio' });
    await gym.bookSlot(await gym.createMember(), physio, `${DATE}T09:00:00Z`);
    await createTimeOff({ providerId: physio.id });
    assert.deepEqual(await listStartTimes(), ['09:00', '10:00', '11:00']);
});

test('a slot can be booked again after a cancellation', async () => {
    await expectSuccess(cancelBooking(member, await gym.bookSlot(member, trainer)));
    assert.deepEqual(await listStartTimes(), ['09:00', '10:00', '11:00']);
    await expectSuccess(requestSlot(member, trainer));
});

test('cancelling a group window frees its slot', async () => {
    await expectSuccess(cancelWindow(gym.staff, await createTrainerWindow()));
    assert.deepEqual(await listStartTimes(), ['09:00', '10:00', '11:00']);
});

test('a deactivated provider has no slots', async () => {
    await expectSuccess(gym.staff.patch(`/users/${trainer.id}`, { active: false }));
    assert.deepEqual(await listStartTimes(), []);
    await expectError(requestSlot(member, trainer), 422, 'NOT_BOOKABLE');
});

test('booking-days counts the free slots of 14 dates from today', async () => {
    await gym.bookSlot(member, trainer);
    const { items } = await expectSuccess(member.get('/booking-days', { providerId: trainer.id }));
    assert.deepEqual([items[0].date, items.at(-1).date], ['2027-03-01', '2027-03-14']);
    assert.deepEqual(
        items.map(day => day.freeCount),
        [0, 0, 2, 0, 0, 0, 0, 0, 0, 3, 0, 0, 0, 0],
    );
});

test('booking-days without providerId counts the group windows that are not full', async () => {
    await gym.createWindow();
    await gym.bookWindow(member, await gym.createWindow({ capacity: 1 }));
    assert.deepEqual(
        await readItemValues(member.get('/booking-days'), 'freeCount'),
        [0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
    );
});

test('booking-days carries the slots of the first available date only', async () => {
    const { items } = await expectSuccess(member.get('/booking-days', { providerId: trainer.id }));
    const slots = await expectSuccess(
        member.get('/slots', { providerId: trainer.id, date: '2027-03-03' }),
    );

    assert.deepEqual(
        items.filter(day => day.sessions),
        [{ date: '2027-03-03', freeCount: 3, sessions: slots.items }],
    );
});

test('booking-days carries the group windows of the first available date', async () => {
    const groupWindow = await gym.createWindow();
    const { items } = await expectSuccess(member.get('/booking-days'));

    assert.deepEqual(items[2].sessions, [groupWindow]);
});

test('for a provider, booking-days counts only the windows that they lead', async () => {
    await gym.createWindow();
    await gym.createWindow({
        providerId: trainer.id,
        start: '2027-03-04T18:00:00Z',
        end: '2027-03-04T19:00:00Z',
    });

    assert.deepEqual(
        await readItemValues(trainer.get('/booking-days'), 'freeCount'),
        [0, 0, 0, 1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0],
    );
});
