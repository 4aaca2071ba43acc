import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getMembershipStatus, hasActiveMembership, selectCurrentMembership } from '../index.js';
import { suggestNextMembership } from '../memberships.js';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31', status: 'active' };
const MARCH = { startDate: '2027-03-01', endDate: '2027-03-31', status: 'active' };
const MAY = { startDate: '2027-05-01', endDate: '2027-05-31', status: 'active' };

for (const [status, date, expected] of [
    ['active', '2027-03-31', 'active'],
    ['active', '2027-04-01', 'expired'],
    ['frozen', '2027-03-31', 'frozen'],
    ['frozen', '2027-04-01', 'expired'],
    ['cancelled', '2027-03-31', 'cancelled'],
]) {
    test(`status ${status} with endDate 2027-03-31 reads as ${expected} on ${date}`, () => {
        assert.equal(getMembershipStatus({ ...MARCH, status }, date), expected);
    });
}

test('a membership is active from startDate through endDate', () => {
    const dates = ['2027-02-28', '2027-03-01', '2027-03-31', '2027-04-01'];
    assert.deepEqual(
        dates.filter(date => hasActiveMembership([MARCH], date)),
        ['2027-03-01', '2027-03-31'],
    );
});

for (const status of ['frozen', 'cancelled']) {
    test(`a ${status} membership is not active`, () => {
        assert.equal(hasActiveMembership([{ ...MARCH, status }], '2027-03-10'), false);
    });
}

for (const [description, today, expected] of [
    ['the one that covers today', '2027-03-31', MARCH],
    ['the next one when none covers today', '2027-02-01', MARCH],
    ['the latest one when all have ended', '2027-06-01', MAY],
]) {
    test(`the current membership is ${description}`, () => {
        assert.equal(selectCurrentMembership([MAY, JANUARY, MARCH], today), expected);
    });
}

test('a replacement takes precedence over the cancelled membership that it overlaps', () => {
    const cancelled = { ...MARCH, startDate: '2027-02-01', status: 'cancelled' };
    assert.equal(selectCurrentMembership([cancelled, MARCH], '2027-03-10'), MARCH);
});

test('the current membership is null when there are no records', () => {
    assert.equal(selectCurrentMembership([], '2027-03-10'), null);
});

test('a renewal repeats the plan and its length from the day after it ends', () => {
    const memberships = [
        { planName: 'Quarter', status: 'active', startDate: '2027-01-08', endDate: '2027-04-07' },
    ];
    assert.deepEqual(suggestNextMembership(memberships, '2027-03-01'), {
        planName: 'Quarter',
        startDate: '2027-04-08',
        endDate: '2027-07-07',
    });
});

test('the renewal of a lapsed membership starts today', () => {
    const memberships = [
        { planName: 'Month', status: 'expired', startDate: '2026-02-01', endDate: '2026-02-28' },
    ];
    assert.deepEqual(suggestNextMembership(memberships, '2027-03-01'), {
        planName: 'Month',
        startDate: '2027-03-01',
        endDate: '2027-03-31',
    });
});
