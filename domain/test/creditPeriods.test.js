import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupByValidityPeriod } from '../index.js';

const TODAY = '2027-03-10';

const createBatch = (fields, index) => ({
    id: `batch-${index}`,
    remaining: 1,
    validFrom: '2027-01-01',
    validUntil: '2027-03-31',
    createdAt: '2027-01-01T00:00:00Z',
    ...fields,
});
const groupBatches = batchFields => groupByValidityPeriod(batchFields.map(createBatch), TODAY);
const listPeriodEnds = dates =>
    groupBatches(dates.map(validUntil => ({ validUntil }))).map(period => period.validUntil);
const listBatchIds = periods => periods.map(period => period.batches.map(batch => batch.id));

test('without batches there are no periods', () => {
    assert.deepEqual(groupBatches([]), []);
});

test('batches with the same dates share a period, empty ones included', () => {
    const periods = groupBatches([
        { id: 'a' },
        { id: 'b', validUntil: '2027-04-30' },
        { id: 'c', remaining: 0 },
    ]);
    assert.deepEqual(listBatchIds(periods), [['a', 'c'], ['b']]);
});

test('batches that differ only in validFrom are in separate periods', () => {
    const periods = groupBatches([{ id: 'a' }, { id: 'b', validFrom: '2027-02-01' }]);
    assert.deepEqual(listBatchIds(periods), [['a'], ['b']]);
});

test('unexpired periods are ordered by earliest expiry', () => {
    assert.deepEqual(listPeriodEnds(['2027-04-30', '2027-03-10', '2027-03-31']), [
        '2027-03-10',
        '2027-03-31',
        '2027-04-30',
    ]);
});

test('expired periods come last, ordered by latest expiry', () => {
    assert.deepEqual(listPeriodEnds(['2027-01-31', '2027-03-09', '2027-04-30']), [
        '2027-04-30',
        '2027-03-09',
        '2027-01-31',
    ]);
});

test('the input array keeps its order', () => {
    const batches = [{ id: 'a', validUntil: '2027-04-30' }, { id: 'b' }].map(createBatch);
    groupByValidityPeriod(batches, TODAY);
    assert.deepEqual(
        batches.map(batch => batch.id),
        ['a', 'b'],
    );
});
