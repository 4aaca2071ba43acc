import { test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

test('the defaults are a 12-hour lead time and manual confirmation', async () => {
    await expectFields(gym.staff.get('/settings'), { cancelLeadHours: 12, autoConfirm: false });
});

test('PATCH changes only the given settings', async () => {
    await expectSuccess(gym.staff.patch('/settings', { autoConfirm: true }));
    await expectSuccess(gym.staff.patch('/settings', { cancelLeadHours: 0 }));
    await expectFields(gym.staff.get('/settings'), {
        autoConfirm: true,
        cancelLeadHours: 0,
        timezone: 'Europe/London',
    });
});
