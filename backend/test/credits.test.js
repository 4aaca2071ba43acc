import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from './support/apiClient.js';
import { requestSlot } from './support/bookingRequests.js';
import { assertFields, expectFields } from './support/responses.js';
import { gym } from './support/sharedGym.js';

let trainer;
let member;

// The requested session is on 2027-03-03.
beforeEach(async () => {
    trainer = await gym.createProvider();
    member = await gym.createMember({ creditCount: 0 });
});

test('a new batch is full and records its creator', async () => {
    assertFields(await gym.createBatch(member, { total: 5 }), {
        memberId: member.id,
        total: 5,
        remaining: 5,
        validFrom: '2027-01-01',
        validUntil: '2027-12-31',
        createdBy: gym.staff.id,
        createdAt: '2027-03-01T08:00:00.000Z',
    });
});

test('a member lists only their own batches, expired ones included', async () => {
    await gym.createMember();
    const expiredBatch = await gym.createBatch(member, { validUntil: '2027-01-31' });
    assert.deepEqual(await expectSuccess(member.get('/credits')), { items: [expiredBatch] });
});

test('a booking charges the batch that expires first', async () => {
    await gym.createBatch(member, { total: 5, validUntil: '2027-04-30' });
    const { id } = await gym.createBatch(member, { total: 2, validUntil: '2027-03-11' });
    await expectFields(requestSlot(member, trainer), { creditBatchId: id });
    assert.deepEqual(await gym.getRemainingCredits(member), [1, 5]);
});

test('the next batch is charged once the first is empty', async () => {
    await gym.createBatch(member, { total: 1, validUntil: '2027-03-11' });
    await gym.createBatch(member, { total: 5 });
    await gym.bookSlot(member, trainer);
    await gym.bookSlot(member, trainer, '2027-03-03T11:00:00Z');
    assert.deepEqual(await gym.getRemainingCredits(member), [0, 4]);
});

test('a batch that is valid only on the session date is usable', async () => {
    const { id } = await gym.createBatch(member, {
        validFrom: '2027-03-03',
        validUntil: '2027-03-03',
    });
    await expectFields(requestSlot(member, trainer), { creditBatchId: id });
});

for (const [description, validity] of [
    ['ends before', { validUntil: '2027-03-02' }],
    ['starts after', { validFrom: '2027-03-04' }],
]) {
    test(`a batch that ${description} the session date gives NO_VALID_CREDITS`, async () => {
        await gym.createBatch(member, validity);
        await expectError(requestSlot(member, trainer), 422, 'NO_VALID_CREDITS');
        await expectFields(member.get('/bookings'), { items: [] });
    });
}
