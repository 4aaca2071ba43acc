import moment from 'moment-timezone';

/**
 * @typedef {string} CalendarDate `YYYY-MM-DD`, with no timezone. Sorts and compares as a string.
 * @typedef {string} TimeOfDay `HH:mm`, from `00:00` to `24:00`.
 * @typedef {Date | string | number} Instant A Date, an ISO 8601 string or epoch milliseconds.
 * @typedef {{start: Instant, end: Instant}} Interval Includes `start`, excludes `end`.
 */

export const DATE_FORMAT = 'YYYY-MM-DD';
export const MINUTE_MS = 60 * 1000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DAYS_PER_WEEK = 7;

// UTC has no daylight saving, so calendar arithmetic is independent of the process timezone.
const parseDate = date => moment.utc(Date.parse(date));

export const toEpochMs = instant =>
    typeof instant === 'string' ? Date.parse(instant) : instant.valueOf();

export const addMilliseconds = (instant, durationMs) => new Date(toEpochMs(instant) + durationMs);

/** @param {string} pattern A moment format string. */
export const formatInstant = (instant, timezone, pattern) =>
    moment.tz(toEpochMs(instant), timezone).format(pattern);

// Date conversions run on every request, so they use the zone's offsets without building a moment.
const toUtcDate = epochMs => new Date(epochMs).toISOString().slice(0, DATE_FORMAT.length);

/** @returns {CalendarDate} The date in `timezone` at `instant`. */
export const toGymDate = (instant, timezone) => {
    const epochMs = toEpochMs(instant);
    return toUtcDate(epochMs - moment.tz.zone(timezone).utcOffset(epochMs) * MINUTE_MS);
};

export const toMinutesOfDay = time => Number(time.slice(0, -3)) * 60 + Number(time.slice(-2));

/**
 * A time that daylight saving skips moves forward; a repeated one resolves to its first occurrence.
 * @returns {Date} The instant at which clocks in `timezone` show `time` on `date`.
 */
export const toInstant = (date, time, timezone) => {
    const localMs = Date.parse(date) + toMinutesOfDay(time) * MINUTE_MS;
    return new Date(localMs + moment.tz.zone(timezone).parse(localMs) * MINUTE_MS);
};

// Date.parse rolls 30 February over into March, which the round trip detects.
export const isCalendarDate = text =>
    !Number.isNaN(Date.parse(text)) && toUtcDate(Date.parse(text)) === text;

export const addDays = (date, dayCount) => toUtcDate(Date.parse(date) + dayCount * DAY_MS);

/** @returns {number} 0 for Sunday to 6 for Saturday. */
export const getWeekday = date => new Date(date).getUTCDay();

export const listDates = (firstDate, dayCount) =>
    Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));

/** The number of dates from `firstDate` to `lastDate`, both included. */
export const countDays = (firstDate, lastDate) =>
    (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS + 1;

/** @returns {number[]} How often each weekday, Sunday first, occurs from `firstDate` to `lastDate`. */
export const countWeekdays = (firstDate, lastDate) => {
    const dayCount = countDays(firstDate, lastDate);
    const firstWeekday = getWeekday(firstDate);
    return Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => {
        const daysUntilFirst = (weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
        return Math.max(0, Math.ceil((dayCount - daysUntilFirst) / DAYS_PER_WEEK));
    });
};

/** The last date of a term of `monthCount` months: one month from 8 January ends on 7 February. */
export const getTermEndDate = (startDate, monthCount) =>
    parseDate(startDate).add(monthCount, 'months').subtract(1, 'day').format(DATE_FORMAT);

/** The last date of a term that moves to `newStartDate` and keeps its whole months, or else its days. */
export const moveTermEndDate = ({ startDate, endDate }, newStartDate) => {
    const monthCount = parseDate(addDays(endDate, 1)).diff(parseDate(startDate), 'months');
    return getTermEndDate(startDate, monthCount) === endDate
        ? getTermEndDate(newStartDate, monthCount)
        : addDays(newStartDate, countDays(startDate, endDate) - 1);
};

export const getLaterDate = (firstDate, secondDate) =>
    firstDate > secondDate ? firstDate : secondDate;

/** Monday to Sunday of the week that contains `date`. */
export const listWeekDates = date =>
    listDates(parseDate(date).startOf('isoWeek').format(DATE_FORMAT), DAYS_PER_WEEK);

/** Repeats at the same local time, so the UTC time follows daylight saving. */
export const listWeeklyInstants = (firstInstant, weekCount, timezone) =>
    Array.from({ length: weekCount }, (_, index) =>
        moment.tz(toEpochMs(firstInstant), timezone).add(index, 'weeks').toDate(),
    );

/** @returns {Interval} From the start of `firstDate` to the end of `lastDate` in `timezone`. */
export const getDateRangeInterval = (firstDate, lastDate, timezone) => ({
    start: toInstant(firstDate, '00:00', timezone),
    end: toInstant(lastDate, '24:00', timezone),
});

export const hasOverlap = (first, second) =>
    toEpochMs(first.start) < toEpochMs(second.end) &&
    toEpochMs(second.start) < toEpochMs(first.end);

export const hasStarted = (interval, now) => toEpochMs(interval.start) <= toEpochMs(now);
