import {
    getBookingHorizon,
    getDateRangeInterval,
    getWeekday,
    getWindowConflict,
    isIntervalFree,
    isWithinHorizon,
    listScheduledSlots,
    toEpochMs,
    toGymDate,
} from '@kettlebook/domain';
import { ApiError, requireRecord } from '../errors.js';
import { findProviderSchedule } from '../models/providerSchedules.js';

/**
 * @typedef {object} Session A slot or group window at a time that the caller is allowed to book.
 * @property {Date} start
 * @property {Date} end
 * @property {?string} providerId
 * @property {string} [groupWindowId]
 * @property {'SLOT_TAKEN' | 'WINDOW_FULL' | null} conflict Null while it is free.
 */

const getCallerHorizon = ({ caller, now, settings }) =>
    getBookingHorizon(caller, now, settings.timezone);

/**
 * Listing slots and booking one both use this function, so they cannot disagree.
 * @param {{providerId: string, dates: string[], ignoredBookingId?: string}} query `dates` ascend.
 * @returns {Promise<{start: number, end: number, isFree: boolean}[][]>} The slots of each date.
 */
export const listProviderSlots = async ({ providerId, dates, ignoredBookingId }, context) => {
    const { timezone } = context.settings;
    const interval = getDateRangeInterval(dates[0], dates.at(-1), timezone);
    const schedule = await findProviderSchedule(
        context.db,
        providerId,
        interval,
        dates.map(getWeekday),
    );
    const { active, rules, busyIntervals } = requireRecord(schedule, 'Provider', providerId);
    const otherIntervals = busyIntervals
        .filter(({ id }) => id !== ignoredBookingId)
        .map(({ start, end }) => ({ start: toEpochMs(start), end: toEpochMs(end) }));
    const horizon = getCallerHorizon(context);

    return dates.map(date =>
        listScheduledSlots(active ? rules : [], date, timezone)
            .filter(slot => isWithinHorizon(slot, horizon))
            .map(slot => ({
                start: slot.start,
                end: slot.end,
                isFree: isIntervalFree(slot, otherIntervals),
            })),
    );
};

/**
 * @param {{providerId: string, starts: Date[], ignoredBookingId?: string}} query `starts` ascend.
 * @returns {Promise<(Session | undefined)[]>} Undefined for a start that is not a bookable slot.
 */
export const findSlotSessions = async ({ providerId, starts, ignoredBookingId }, context) => {
    const dates = starts.map(start => toGymDate(start, context.settings.timezone));
    const slotsByDate = await listProviderSlots({ providerId, dates, ignoredBookingId }, context);

    return starts.map((start, index) => {
        const slot = slotsByDate[index].find(candidate => candidate.start === start.getTime());
        return (
            slot && {
                start,
                end: new Date(slot.end),
                providerId,
                conflict: slot.isFree ? null : 'SLOT_TAKEN',
            }
        );
    });
};

export const createUnbookableSlotError = ({ providerId, start }) =>
    new ApiError(
        'NOT_BOOKABLE',
        `start ${start.toISOString()} is in the past, too far ahead or not a slot of provider ${providerId}`,
    );

/** @returns {Promise<Session>} */
export const requireSlotSession = async ({ providerId, start, ignoredBookingId }, context) => {
    const [session] = await findSlotSessions(
        { providerId, starts: [start], ignoredBookingId },
        context,
    );
    if (!session) {
        throw createUnbookableSlotError({ providerId, start });
    }
    return session;
};

/** @returns {Session} */
export const toWindowSession = groupWindow => ({
    start: groupWindow.start,
    end: groupWindow.end,
    providerId: groupWindow.providerId,
    groupWindowId: groupWindow.id,
    conflict: getWindowConflict(groupWindow),
});

/** @returns {Session[]} The windows, free or full, that are not cancelled, started or too far ahead. */
export const toWindowSessions = (groupWindows, context) => {
    const horizon = getCallerHorizon(context);
    return groupWindows
        .filter(groupWindow => !groupWindow.cancelled && isWithinHorizon(groupWindow, horizon))
        .map(toWindowSession);
};

/** @returns {Session} */
export const requireWindowSession = (groupWindow, context) => {
    const [session] = toWindowSessions([groupWindow], context);
    if (!session) {
        throw new ApiError(
            'NOT_BOOKABLE',
            `Group window ${groupWindow.id} is cancelled, has started or is too far ahead`,
        );
    }
    return session;
};
