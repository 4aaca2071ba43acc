import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { gym } from './support/sharedGym.js';

// Auckland is at UTC+13, so its Monday 2027-03-08 starts at 2027-03-07T11:00Z.
const SUNDAY_WINDOW = { start: '2027-03-07T10:30:00Z', end: '2027-03-07T11:30:00Z' };
const MONDAY_WINDOW = { start: '2027-03-07T11:00:00Z', end: '2027-03-07T12:00:00Z' };

for (const [now, expected] of Object.entries({
    '2027-03-07T10:59:59Z': { date: '2027-03-07', sessionCount: 1, weekSessions: 1 },
    '2027-03-07T11:00:00Z': { date: '2027-03-08', sessionCount: 2, weekSessions: 2 },
})) {
    test(`at ${now}, a gym in Auckland counts the day and week of ${expected.date}`, async () => {
        await gym.reset({ timezone: 'Pacific/Auckland' });
        for (const interval of [SUNDAY_WINDOW, MONDAY_WINDOW, MONDAY_WINDOW]) {
            await gym.createWindow(interval);
        }
        gym.clock.setTime(now);
        const { date, sessionCount, week } = await expectSuccess(gym.staff.get('/dashboard'));
        assert.deepEqual({ date, sessionCount, weekSessions: week.sessions }, expected);
    });
}
