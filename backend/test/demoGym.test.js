import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEMO_LOGINS, DEMO_PASSWORD, toDemoEmail } from '../dev/demoGym/people.js';
import { startDevBackend } from '../dev/devBackend.js';
import { createApiClient, expectSuccess } from './support/apiClient.js';

// One for each weekday, at different hours, across a daylight saving change.
const START_TIMES = [
    '2027-03-22T00:05Z',
    '2027-03-23T06:30Z',
    '2027-03-24T10:00Z',
    '2027-03-25T14:10Z',
    '2027-03-26T18:30Z',
    '2027-03-27T23:55Z',
    '2027-03-28T01:30Z',
];

for (const startTime of START_TIMES) {
    test(`the demo gym seeded at ${startTime} has a login for every role`, async testContext => {
        const backend = await startDevBackend({
            port: 0,
            clock: { getTime: () => new Date(startTime) },
        });
        testContext.after(backend.stop);

        const roles = [];
        for (const { login } of DEMO_LOGINS) {
            const credentials = { email: toDemoEmail(login), password: DEMO_PASSWORD };
            const { user } = await expectSuccess(
                createApiClient(backend.url).post('/auth/sign-in', credentials),
            );
            roles.push(user.role);
        }

        assert.deepEqual(roles, ['member', 'member', 'trainer', 'doctor', 'physio', 'staff']);
    });
}
