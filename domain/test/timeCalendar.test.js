import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addDays,
    getCancelDeadline,
    getDateRangeInterval,
    getLastBookableDate,
    getWeekday,
    hasOverlap,
    listDates,
    moveTermEndDate,
    toGymDate,
} from '../index.js';

for (const [timezone, instant, expectedDate] of [
    ['Pacific/Tongatapu', '2027-03-01T11:00:00Z', '2027-03-02'],
    ['America/Los_Angeles', '2027-03-01T07:59:59Z', '2027-02-28'],
    ['Europe/London', '2027-06-30T23:00:00Z', '2027-07-01'],
]) {
    test(`${instant} is on ${expectedDate} in ${timezone}`, () => {
        assert.equal(toGymDate(instant, timezone), expectedDate);
    });
}

for (const [timezone, date, start, end] of [
    ['America/New_York', '2027-03-14', '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
    ['America/New_York', '2027-11-07', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
    ['Asia/Kathmandu', '2027-12-31', '2027-12-30T18:15Z', '2027-12-31T18:15Z'],
    // Havana skipped from 00:00 to 01:00 on 2025-03-09.
    ['America/Havana', '2025-03-08', '2025-03-08T05:00Z', '2025-03-09T05:00Z'],
    ['America/Havana', '2025-03-09', '2025-03-09T05:00Z', '2025-03-10T04:00Z'],
]) {
    test(`${date} in ${timezone} spans ${start} to ${end}`, () => {
        assert.deepEqual(getDateRangeInterval(date, date, timezone), {
            start: new Date(start),
            end: new Date(end),
        });
    });
}

test('Sunday is weekday 0 and Saturday is weekday 6', () => {
    assert.deepEqual(['2027-03-07', '2027-03-13'].map(getWeekday), [0, 6]);
});

test('addDays crosses year and leap day boundaries', () => {
    assert.equal(addDays('2028-01-01', -1), '2027-12-31');
    assert.equal(addDays('2028-02-28', 1), '2028-02-29');
});

test('listDates lists each date once across a clock change', () => {
    assert.deepEqual(listDates('2027-11-06', 3), ['2027-11-06', '2027-11-07', '2027-11-08']);
});

for (const [role, expectedDate] of [
    ['member', '2027-03-14'],
    ['trainer', '2028-03-01'],
    ['staff', '2028-03-01'],
]) {
    test(`on 2027-03-01, role ${role} can book through ${expectedDate}`, () => {
        assert.equal(getLastBookableDate({ role }, '2027-03-01'), expectedDate);
    });
}

test('the cancellation deadline counts elapsed hours across a clock change', () => {
    const deadline = getCancelDeadline(
        { start: '2027-03-14T09:00-04:00' },
        { cancelLeadHours: 12 },
    );
    assert.deepEqual(deadline, new Date('2027-03-13T20:00-05:00'));
});

test('an interval excludes its end', () => {
    assert.equal(hasOverlap({ start: 0, end: 10 }, { start: 10, end: 20 }), false);
    assert.equal(hasOverlap({ start: 10, end: 20 }, { start: 0, end: 10 }), false);
    assert.equal(hasOverlap({ start: 0, end: 11 }, { start: 10, end: 20 }), true);
});

for (const [description, endDate, expectedEndDate] of [
    ['one month', '2027-02-07', '2027-02-28'],
    ['a year', '2028-01-07', '2028-01-31'],
    ['one day', '2027-01-08', '2027-02-01'],
    ['40 days', '2027-02-16', '2027-03-12'],
]) {
    test(`a moved term of ${description} keeps its length`, () => {
        assert.equal(
            moveTermEndDate({ startDate: '2027-01-08', endDate }, '2027-02-01'),
            expectedEndDate,
        );
    });
}
