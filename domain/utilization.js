import {
    MINUTE_MS,
    countDays,
    listDates,
    toEpochMs,
    toGymDate,
    toMinutesOfDay,
} from './gymTime.js';
import { listShifts } from './slots.js';

const sumValues = values => values.reduce((sum, value) => sum + value, 0);

const getRuleMinutes = ({ startTime, endTime }) =>
    toMinutesOfDay(endTime) - toMinutesOfDay(startTime);

const countMinutesLost = (interval, rules, timezone) => {
    const [startMs, endMs] = [interval.start, interval.end].map(toEpochMs);
    const firstDate = toGymDate(startMs, timezone);
    const dates = listDates(firstDate, countDays(firstDate, toGymDate(endMs, timezone)));
    const overlapsMs = dates
        .flatMap(date => listShifts(rules, date, timezone))
        .map(shift => Math.max(0, Math.min(shift.endMs, endMs) - Math.max(shift.startMs, startMs)));
    return sumValues(overlapsMs) / MINUTE_MS;
};

/**
 * A provider's weekly hours over a date range, less their time off.
 * @param {{weekdayCounts: number[], timeOff: import('./gymTime.js').Interval[]}} schedule The
 *   intervals are disjoint and lie within the range.
 */
export const countAvailableMinutes = ({ rules, timeOff, weekdayCounts, timezone }) => {
    const scheduledMinutes = sumValues(
        rules.map(rule => getRuleMinutes(rule) * weekdayCounts[rule.weekday]),
    );
    const lostMinutes = sumValues(
        timeOff.map(interval => countMinutesLost(interval, rules, timezone)),
    );
    return Math.max(0, scheduledMinutes - lostMinutes);
};
