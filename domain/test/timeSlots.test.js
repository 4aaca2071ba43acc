import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listScheduledSlots } from '../index.js';

const toUtcTime = instant => new Date(instant).toISOString().slice(11, 16);

/** `hours` are in `timezone`, and the returned ranges are in UTC. The default date is a Monday. */
const listSlotRanges = (
    hours,
    { slotMinutes = 60, weekday = 1, date = '2027-03-01', timezone = 'UTC' } = {},
) => {
    const rules = hours.map(range => {
        const [startTime, endTime] = range.split('-');
        return { weekday, startTime, endTime, slotMinutes };
    });
    return listScheduledSlots(rules, date, timezone).map(
        slot => `${toUtcTime(slot.start)}-${toUtcTime(slot.end)}`,
    );
};

const NEW_YORK_DST_START = { timezone: 'America/New_York', weekday: 0, date: '2027-03-14' };
const NEW_YORK_DST_END = { ...NEW_YORK_DST_START, date: '2027-11-07' };

test('a slot must fit whole within its rule', () => {
    assert.deepEqual(listSlotRanges(['09:00-11:00'], { slotMinutes: 45 }), [
        '09:00-09:45',
        '09:45-10:30',
    ]);
});

test('slots step from the start of their rule', () => {
    assert.deepEqual(listSlotRanges(['09:10-10:10'], { slotMinutes: 30 }), [
        '09:10-09:40',
        '09:40-10:10',
    ]);
});

test('a rule can end at 24:00', () => {
    assert.deepEqual(listSlotRanges(['22:00-24:00']), ['22:00-23:00', '23:00-00:00']);
});

test('a split shift yields the slots of both rules in start order', () => {
    assert.deepEqual(listSlotRanges(['14:00-17:00', '09:00-12:00']), [
        '09:00-10:00',
        '10:00-11:00',
        '11:00-12:00',
        '14:00-15:00',
        '15:00-16:00',
        '16:00-17:00',
    ]);
});

test('a rule for another weekday yields no slots', () => {
    assert.deepEqual(listSlotRanges(['09:00-12:00'], { weekday: 0 }), []);
});

test('the skipped hour has no slot', () => {
    assert.deepEqual(listSlotRanges(['01:00-04:00'], NEW_YORK_DST_START), [
        '06:00-07:00',
        '07:00-08:00',
    ]);
});

test('the repeated hour has two slots', () => {
    assert.deepEqual(listSlotRanges(['00:00-03:00'], NEW_YORK_DST_END), [
        '04:00-05:00',
        '05:00-06:00',
        '06:00-07:00',
        '07:00-08:00',
    ]);
});

for (const [timezone, weekday, date, hours, expectedRange] of [
    ['America/New_York', 1, '2027-11-01', '09:00-10:00', '13:00-14:00'],
    ['America/New_York', 1, '2027-11-08', '09:00-10:00', '14:00-15:00'],
    ['Europe/Berlin', 2, '2027-10-26', '13:00-14:00', '11:00-12:00'],
    ['Europe/Berlin', 2, '2027-11-02', '13:00-14:00', '12:00-13:00'],
]) {
    test(`a weekly ${hours} rule in ${timezone} is ${expectedRange} UTC on ${date}`, () => {
        assert.deepEqual(listSlotRanges([hours], { timezone, weekday, date }), [expectedRange]);
    });
}
