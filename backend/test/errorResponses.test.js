import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { cancelWindow, changeStatus } from './support/bookingRequests.js';
import { assertFields } from './support/responses.js';
import { startTestGym } from './support/testGym.js';

const UNKNOWN_ID = randomUUID();

// No test changes a record, so they share one Staff user.
const gym = await startTestGym();
await gym.reset();
const { staff } = gym;
after(() => gym.stop());

test('an unknown route gives NOT_FOUND with only a code and a message', async () => {
    const error = await expectError(staff.get('/unknown'), 404, 'NOT_FOUND');
    assert.deepEqual(Object.keys(error), ['code', 'message']);
});

for (const [recordType, sendRequest] of Object.entries({
    booking: () => changeStatus(staff, { id: UNKNOWN_ID }, 'confirmed'),
    'group window': () => cancelWindow(staff, { id: UNKNOWN_ID }),
    member: () => staff.get('/credits', { memberId: UNKNOWN_ID }),
    provider: () => staff.get('/slots', { providerId: UNKNOWN_ID, date: '2027-03-03' }),
    user: () => staff.patch(`/users/${UNKNOWN_ID}`, { name: 'Ana' }),
})) {
    test(`an unknown ${recordType} gives NOT_FOUND`, async () => {
        await expectError(sendRequest(), 404, 'NOT_FOUND');
    });
}

test('the id of a user with another role gives NOT_FOUND', async () => {
    await expectError(staff.get('/credits', { memberId: staff.id }), 404, 'NOT_FOUND');
    await expectError(
        staff.put(`/providers/${staff.id}/availability`, { rules: [] }),
        404,
        'NOT_FOUND',
    );
});

test('malformed JSON gives INVALID_INPUT', async () => {
    const response = await fetch(`${gym.url}/auth/sign-in`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: '{"email":',
    });
    await expectError(
        { status: response.status, body: await response.json() },
        400,
        'INVALID_INPUT',
    );
});

test('an oversized body gives TOO_LARGE', async () => {
    await expectError(staff.put('/users/me', { name: 'x'.repeat(200000) }), 413, 'TOO_LARGE');
});

test('a JSON body with another Content-Type is applied, not ignored', async () => {
    const response = gym.staff.patch(
        '/settings',
        { autoConfirm: true },
        { 'Content-Type': 'text/plain' },
    );
    assertFields(await expectSuccess(response), { autoConfirm: true });
});
