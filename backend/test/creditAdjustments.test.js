import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { expectSuccess } from './support/apiClient.js';
import { cancelBooking, requestSlot } from './support/bookingRequests.js';
import {
    assertFields,
    countOutcomes,
    expectFields,
    expectInvalidField,
    readItemValues,
    startConcurrently,
} from './support/responses.js';
import { gym } from './support/sharedGym.js';

let member;

const postAdjustment = (fields, headers) =>
    gym.staff.post(
        `/credits/${member.batch.id}/adjustments`,
        { reason: 'Goodwill', ...fields },
        headers,
    );
const getLedger = () => member.get(`/credits/${member.batch.id}/ledger`);
const readLatestEntry = async () => (await expectSuccess(getLedger())).items[0];
const spendCredit = async () => gym.bookSlot(member, await gym.createProvider());

beforeEach(async () => {
    member = await gym.createMember({ creditCount: 10 });
});

for (const [delta, expected] of [
    [2, { total: 12, remaining: 11 }],
    [-3, { total: 7, remaining: 6 }],
]) {
    test(`an adjustment of ${delta} moves total with remaining`, async () => {
        await spendCredit();
        await expectFields(postAdjustment({ delta }), expected);
    });
}

test('a refund fits after every remaining credit is removed', async () => {
    const booking = await spendCredit();
    await expectFields(postAdjustment({ delta: -9 }), { total: 1, remaining: 0 });
    await expectSuccess(cancelBooking(member, booking));
    assert.deepEqual(await gym.getRemainingCredits(member), [1]);
});

test('every credit of an unused batch can be removed', async () => {
    await expectFields(postAdjustment({ delta: -10 }), { remaining: 0 });
});

test('an adjustment cannot remove more than remains', async () => {
    await spendCredit();
    await expectInvalidField(postAdjustment({ delta: -10 }), 'delta');
});

test('concurrent removals do not overdraw the batch', async () => {
    const responses = startConcurrently(4, () => postAdjustment({ delta: -4 }));
    assert.deepEqual(await countOutcomes(responses), { 201: 2, INVALID_INPUT: 2 });
    assert.deepEqual(await gym.getRemainingCredits(member), [2]);
});

test('an adjustment shows in the ledger with its reason', async () => {
    await expectSuccess(postAdjustment({ delta: 1, reason: 'Wrong no-show' }));
    assertFields(await readLatestEntry(), {
        kind: 'adjustment',
        delta: 1,
        reason: 'Wrong no-show',
    });
});

test('an extension changes only validUntil', async () => {
    await expectFields(postAdjustment({ validUntil: '2028-01-31' }), {
        validFrom: '2027-01-01',
        validUntil: '2028-01-31',
        total: 10,
        remaining: 10,
    });
});

test('an extension shows in the ledger with its reason', async () => {
    await expectSuccess(postAdjustment({ validUntil: '2028-01-31', reason: 'Travel' }));
    assertFields(await readLatestEntry(), { kind: 'extension', delta: 0, reason: 'Travel' });
});

test('an extension makes an expired batch usable', async () => {
    await gym.createMembership(member, { startDate: '2028-01-01', endDate: '2028-12-31' });
    gym.clock.setTime('2028-01-04T08:00:00Z');
    await expectSuccess(postAdjustment({ validUntil: '2028-01-05' }));
    await expectFields(
        requestSlot(member, await gym.createProvider(), { start: '2028-01-05T10:00:00Z' }),
        { creditBatchId: member.batch.id },
    );
});

test('a validUntil before validFrom refuses the whole adjustment', async () => {
    await expectInvalidField(postAdjustment({ delta: 2, validUntil: '2026-12-31' }), 'validUntil');
    assert.deepEqual(await gym.getRemainingCredits(member), [10]);
});

test('an adjustment requires a reason', async () => {
    await expectInvalidField(postAdjustment({ delta: 1, reason: ' ' }), 'reason');
});

test('an adjustment that changes nothing is refused', async () => {
    await expectInvalidField(postAdjustment({ delta: 0, validUntil: '2027-12-31' }), 'delta');
});

test('a repeat with the same Idempotency-Key adjusts once', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };
    await expectSuccess(postAdjustment({ delta: 2 }, headers));
    await expectFields(postAdjustment({ delta: 2 }, headers), { remaining: 12 });
    assert.deepEqual(await readItemValues(getLedger(), 'delta'), [2, 10]);
});

test('an unused batch that is emptied and given 5 credits has a total of 5', async () => {
    const path = `/credits/${member.batch.id}/adjustments`;
    await expectSuccess(gym.staff.post(path, { delta: -10, reason: 'Correction' }));
    await expectFields(gym.staff.post(path, { delta: 5, reason: 'Correction' }), {
        total: 5,
        remaining: 5,
    });
});
