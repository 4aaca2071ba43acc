import { MINUTE_MS, addDays, getWeekday, toEpochMs, toGymDate, toInstant } from './gymTime.js';
import { isMember } from './roles.js';

export const SLOT_DURATIONS_MINUTES = [30, 45, 60];
/** The number of dates that a member can book, today included, and the length of the date strip. */
export const BOOKING_DAY_COUNT = 14;
const EMPLOYEE_MAX_DAYS_AHEAD = 366;

export const getLastBookableDate = (user, today) =>
    addDays(today, isMember(user) ? BOOKING_DAY_COUNT - 1 : EMPLOYEE_MAX_DAYS_AHEAD);

/** @returns {import('./gymTime.js').Interval} The interval in which `user` can start a session. */
export const getBookingHorizon = (user, now, timezone) => ({
    start: toEpochMs(now),
    end: toInstant(
        getLastBookableDate(user, toGymDate(now, timezone)),
        '24:00',
        timezone,
    ).getTime(),
});

export const isWithinHorizon = (session, horizon) =>
    toEpochMs(horizon.start) < toEpochMs(session.start) &&
    toEpochMs(session.start) < toEpochMs(horizon.end);

/** The rules of `date`'s weekday as instants, in start order. */
export const listShifts = (rules, date, timezone) => {
    const weekday = getWeekday(date);
    const shifts = rules
        .filter(rule => rule.weekday === weekday)
        .sort((first, second) => first.startTime.localeCompare(second.startTime))
        .map(rule => ({
            startMs: toInstant(date, rule.startTime, timezone).getTime(),
            endMs: toInstant(date, rule.endTime, timezone).getTime(),
            slotMs: rule.slotMinutes * MINUTE_MS,
        }));
    // An end time that daylight saving skips moves forward, and must not reach into a later shift.
    return shifts.map((shift, index) => ({
        startMs: shift.startMs,
        slotMs: shift.slotMs,
        endMs: Math.min(shift.endMs, ...shifts.slice(index + 1).map(later => later.startMs)),
    }));
};

const splitIntoSlots = ({ startMs, endMs, slotMs }) => {
    const slots = [];
    for (let slotStartMs = startMs; slotStartMs + slotMs <= endMs; slotStartMs += slotMs) {
        slots.push({ start: slotStartMs, end: slotStartMs + slotMs });
    }
    return slots;
};

/**
 * Every slot that the availability rules define on `date`, busy or not, in start order.
 * @param {import('./records.js').AvailabilityRule[]} rules
 * @returns {{start: number, end: number}[]} Epoch milliseconds, which compare faster than Dates.
 */
export const listScheduledSlots = (rules, date, timezone) =>
    listShifts(rules, date, timezone).flatMap(splitIntoSlots);

/** True if the rules cover all of `session`. Adjacent rules count as one shift. */
export const isWithinAvailability = (session, rules, timezone) => {
    const date = toGymDate(session.start, timezone);
    let coveredUntilMs = toEpochMs(session.start);
    for (const shift of listShifts(rules, date, timezone)) {
        if (shift.startMs <= coveredUntilMs) {
            coveredUntilMs = Math.max(coveredUntilMs, shift.endMs);
        }
    }
    return coveredUntilMs >= toEpochMs(session.end);
};

/** Takes epoch milliseconds, because it runs for every pair of slot and busy interval. */
export const isIntervalFree = ({ start, end }, busyIntervals) =>
    !busyIntervals.some(busy => busy.start < end && start < busy.end);

export const getRemainingCapacity = groupWindow => groupWindow.capacity - groupWindow.bookedCount;

export const isWindowFull = groupWindow => getRemainingCapacity(groupWindow) <= 0;

/** @returns {'SLOT_TAKEN' | 'WINDOW_FULL' | null} Null if the window can take another booking. */
export const getWindowConflict = groupWindow => {
    if (groupWindow.suspended) {
        return 'SLOT_TAKEN';
    }
    return isWindowFull(groupWindow) ? 'WINDOW_FULL' : null;
};
