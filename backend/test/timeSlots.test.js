import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { requestSlot } from './support/bookingRequests.js';
import { expectFields, readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let trainer;
let member;

const setUpSchedule = async ({ timezone, now, ...rule }) => {
    await expectSuccess(gym.staff.patch('/settings', { timezone }));
    gym.clock.setTime(now);
    trainer = await gym.createProvider({ rules: [{ slotMinutes: 60, ...rule }] });
    member = await gym.createMember();
};

/** Asserts the complete list of slot starts on `date`, then books each slot. */
const expectBookableStarts = async (date, expectedStarts) => {
    const response = member.get('/slots', { providerId: trainer.id, date });
    assert.deepEqual(await readItemValues(response, 'start'), expectedStarts);
    for (const start of expectedStarts) {
        await expectFields(requestSlot(member, trainer, { start }), { start });
    }
};

test('09:00 in New York is bookable on both sides of a clock change', async () => {
    await setUpSchedule({
        timezone: 'America/New_York',
        now: '2027-10-31T12:00:00Z',
        weekday: 1,
        startTime: '09:00',
        endTime: '10:00',
    });
    await expectBookableStarts('2027-11-01', ['2027-11-01T13:00:00.000Z']);
    await expectBookableStarts('2027-11-08', ['2027-11-08T14:00:00.000Z']);
});

test('01:00 to 04:00 has two slots on the day that New York skips an hour', async () => {
    await setUpSchedule({
        timezone: 'America/New_York',
        now: '2027-03-10T12:00:00Z',
        weekday: 0,
        startTime: '01:00',
        endTime: '04:00',
    });
    await expectBookableStarts('2027-03-14', [
        '2027-03-14T06:00:00.000Z',
        '2027-03-14T07:00:00.000Z',
    ]);
});

test('both occurrences of a repeated hour are bookable', async () => {
    await setUpSchedule({
        timezone: 'America/New_York',
        now: '2027-11-01T12:00:00Z',
        weekday: 0,
        startTime: '01:00',
        endTime: '02:00',
    });
    await expectBookableStarts('2027-11-07', [
        '2027-11-07T05:00:00.000Z',
        '2027-11-07T06:00:00.000Z',
    ]);
});

test("slots that end at 24:00 belong to the gym's weekday, not the UTC weekday", async () => {
    await setUpSchedule({
        timezone: 'America/Los_Angeles',
        now: '2027-03-01T12:00:00Z',
        weekday: 0,
        startTime: '22:00',
        endTime: '24:00',
    });
    await expectBookableStarts('2027-03-07', [
        '2027-03-08T06:00:00.000Z',
        '2027-03-08T07:00:00.000Z',
    ]);
});

test('a rule that ends in the skipped hour does not duplicate a slot of the next rule', async () => {
    await expectSuccess(gym.staff.patch('/settings', { timezone: 'America/New_York' }));
    const trainer = await gym.createProvider({
        rules: [
            { weekday: 0, startTime: '01:00', endTime: '02:30', slotMinutes: 30 },
            { weekday: 0, startTime: '03:00', endTime: '04:00', slotMinutes: 30 },
        ],
    });
    const starts = await readItemValues(
        trainer.get('/slots', { providerId: trainer.id, date: '2027-03-14' }),
        'start',
    );
    assert.deepEqual(
        starts.map(start => start.slice(11, 16)),
        ['06:00', '06:30', '07:00', '07:30'],
    );
});
