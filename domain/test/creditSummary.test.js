import assert from 'node:assert/strict';
import { test } from 'node:test';
import { summarizeCredits } from '../index.js';

const TODAY = '2027-03-10';

const createBatch = (fields, index) => ({
    id: `batch-${index}`,
    remaining: 1,
    validFrom: '2027-03-01',
    validUntil: '2027-03-31',
    createdAt: '2027-02-01T00:00:00Z',
    ...fields,
});
const summarizeBatches = (...batchFields) => summarizeCredits(batchFields.map(createBatch), TODAY);

test('without batches there are no credits and no expiry', () => {
    const summary = summarizeBatches();
    assert.equal(summary.usableCount, 0);
    assert.equal(summary.nextExpiry, undefined);
    assert.equal(summary.isExpiringSoon, false);
});

test('usableCount includes batches that start or end today', () => {
    const summary = summarizeBatches(
        { remaining: 2, validFrom: TODAY },
        { remaining: 5, validUntil: TODAY },
    );
    assert.equal(summary.usableCount, 7);
});

test('usableCount excludes expired and future batches', () => {
    const summary = summarizeBatches({ validUntil: '2027-03-09' }, { validFrom: '2027-03-11' });
    assert.equal(summary.usableCount, 0);
});

test('nextExpiry is the earliest validUntil of a batch with credits', () => {
    const summary = summarizeBatches(
        { validUntil: '2027-04-30' },
        { validUntil: '2027-03-20' },
        { validUntil: '2027-03-11', remaining: 0 },
    );
    assert.equal(summary.nextExpiry, '2027-03-20');
});

test('nextExpiryCount sums the batches that expire on nextExpiry', () => {
    const summary = summarizeBatches(
        { remaining: 2 },
        { remaining: 3 },
        { remaining: 9, validUntil: '2027-04-30' },
    );
    assert.equal(summary.nextExpiryCount, 5);
});

for (const [validUntil, expected] of Object.entries({
    '2027-03-10': true,
    '2027-03-17': true,
    '2027-03-18': false,
})) {
    test(`on ${TODAY}, isExpiringSoon is ${expected} for validUntil ${validUntil}`, () => {
        assert.equal(summarizeBatches({ validUntil }).isExpiringSoon, expected);
    });
}
