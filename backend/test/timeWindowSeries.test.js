import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { readItemValues } from './support/responses.js';
import { gym } from './support/sharedGym.js';

const listWindowValues = (date, key) =>
    readItemValues(gym.staff.get('/group-windows', { date }), key);

beforeEach(() => expectSuccess(gym.staff.patch('/settings', { timezone: 'Europe/Berlin' })));

test('Tuesdays at 13:00 in Berlin are 11:00Z, then 12:00Z after the clock change', async () => {
    await gym.createWindow({
        start: '2027-10-26T13:00:00+02:00',
        end: '2027-10-26T14:00:00+02:00',
        repeatUntil: '2027-11-02',
    });
    assert.deepEqual(await listWindowValues('2027-10-26', 'start'), ['2027-10-26T11:00:00.000Z']);
    assert.deepEqual(await listWindowValues('2027-11-02', 'start'), ['2027-11-02T12:00:00.000Z']);
    assert.deepEqual(await listWindowValues('2027-11-02', 'end'), ['2027-11-02T13:00:00.000Z']);
});

test('a series at 02:30 returns to 02:30 in the week after that time is skipped', async () => {
    await gym.createWindow({
        start: '2027-03-21T02:30:00+01:00',
        end: '2027-03-21T03:30:00+01:00',
        repeatUntil: '2027-04-04',
    });
    assert.deepEqual(await listWindowValues('2027-04-04', 'start'), ['2027-04-04T00:30:00.000Z']);
});

test("repeatUntil is a date in the gym's timezone", async () => {
    // The second window would start on March 8 in UTC, which is March 9 in Berlin.
    await gym.createWindow({
        start: '2027-03-02T00:30:00+01:00',
        end: '2027-03-02T01:30:00+01:00',
        repeatUntil: '2027-03-08',
    });
    assert.deepEqual(await listWindowValues('2027-03-09', 'start'), []);
});
