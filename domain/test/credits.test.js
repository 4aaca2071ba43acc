import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canRestoreCredit, isBatchExpired, isBatchUsable, selectCreditBatch } from '../index.js';

const createBatch = fields => ({
    id: 'a',
    remaining: 1,
    validFrom: '2027-03-01',
    validUntil: '2027-03-31',
    createdAt: '2027-02-01T00:00:00Z',
    ...fields,
});

const selectBatchId = (...batchFields) =>
    selectCreditBatch(batchFields.map(createBatch), '2027-03-10')?.id;

for (const [date, expected] of Object.entries({
    '2027-02-28': false,
    '2027-03-01': true,
    '2027-03-31': true,
    '2027-04-01': false,
})) {
    test(`a batch for March is ${expected ? 'usable' : 'unusable'} on ${date}`, () => {
        assert.equal(isBatchUsable(createBatch(), date), expected);
    });
}

test('a batch expires on the day after validUntil', () => {
    assert.equal(isBatchExpired(createBatch(), '2027-03-31'), false);
    assert.equal(isBatchExpired(createBatch(), '2027-04-01'), true);
});

test('the batch with the earliest validUntil is selected', () => {
    assert.equal(selectBatchId({ id: 'a' }, { id: 'b', validUntil: '2027-03-11' }), 'b');
});

test('an empty batch is skipped', () => {
    assert.equal(
        selectBatchId({ id: 'a', validUntil: '2027-03-11', remaining: 0 }, { id: 'b' }),
        'b',
    );
});

test('no batch is selected when none covers the session date', () => {
    assert.equal(
        selectBatchId({ validUntil: '2027-03-09' }, { validFrom: '2027-03-11' }),
        undefined,
    );
});

test('a tie is resolved independently of input order', () => {
    assert.equal(selectBatchId({ id: 'a' }, { id: 'b' }), 'a');
    assert.equal(selectBatchId({ id: 'b' }, { id: 'a' }), 'a');
});

test('a credit is restorable through validUntil', () => {
    const booking = { creditRestored: false, creditValidUntil: '2027-03-31' };
    assert.equal(canRestoreCredit(booking, '2027-03-31'), true);
    assert.equal(canRestoreCredit(booking, '2027-04-01'), false);
});

test('a restored credit cannot be restored again', () => {
    const booking = { creditRestored: true, creditValidUntil: '2027-03-31' };
    assert.equal(canRestoreCredit(booking, '2027-03-01'), false);
});
