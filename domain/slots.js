import {
    MINUTE_MS,
    addDays,
    getWeekday,
    hasOverlap,
    toEpochMs,
    toGymDate,
    toInstant,
} from './gymTime.js';
import { isMember } from './roles.js';

export const SLOT_DURATIONS_MINUTES = [30, 45, 60];
/** The number of dates that a member can book, today included, and the length of the date strip. */
export const BOOKING_DAY_COUNT = 14;
const EMPLOYEE_MAX_DAYS_AHEAD = 366;

export const getLastBookableDate = (user, today) =>
    addDays(today, isMember(user) ? BOOKING_DAY_COUNT - 1 : EMPLOYEE_MAX_DAYS_AHEAD);

/** @returns {import('./gymTime.js').Interval} The interval in which `user` can start a session. */
export const getBookingHorizon = (user, now, timezone) => ({
    start: now,
    end: toInstant(getLastBookableDate(user, toGymDate(now, timezone)), '24:00', timezone),
});

export const isWithinHorizon = (session, horizon) =>
    toEpochMs(horizon.start) < toEpochMs(session.start) &&
    toEpochMs(session.start) < toEpochMs(horizon.end);

const listRuleSlots = (rule, date, timezone) => {
    const ruleStartMs = toInstant(date, rule.startTime, timezone).getTime();
    const ruleEndMs = toInstant(date, rule.endTime, timezone).getTime();
    const durationMs = rule.slotMinutes * MINUTE_MS;

    const slots = [];
    for (let startMs = ruleStartMs; startMs + durationMs <= ruleEndMs; startMs += durationMs) {
        slots.push({ start: new Date(startMs), end: new Date(startMs + durationMs) });
    }
    return slots;
};

/**
 * Every slot that the availability rules define on `date`, busy or not, in start order.
 * @param {import('./records.js').AvailabilityRule[]} rules
 */
export const listScheduledSlots = (rules, date, timezone) => {
    const weekday = getWeekday(date);
    return rules
        .filter(rule => rule.weekday === weekday)
        .flatMap(rule => listRuleSlots(rule, date, timezone))
        .sort((first, second) => first.start - second.start);
};

export const isIntervalFree = (interval, busyIntervals) =>
    !busyIntervals.some(busyInterval => hasOverlap(interval, busyInterval));

export const getRemainingCapacity = groupWindow => groupWindow.capacity - groupWindow.bookedCount;
