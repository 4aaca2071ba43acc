import { hasStarted, toGymDate } from '@kettlebook/domain';
import { ApiError, createFieldError, requireRecord } from '../errors.js';
import { findOpenBookings } from '../models/bookings.js';
import { findGroupWindow } from '../models/groupWindows.js';
import { findProviderSchedule } from '../models/providerSchedules.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { hasGymClosure } from '../models/timeOff.js';
import { authorizeScheduleAccess } from './permissions.js';

export const requireGroupWindow = async (id, { db }) =>
    requireRecord(await findGroupWindow(db, id), 'Group window', id);

/** Takes the whole-gym lock and returns a window that the caller manages and that is not cancelled. */
export const lockGroupWindow = async (id, context) => {
    await lockSchedule(context.db, { wholeGym: true });
    const groupWindow = await requireGroupWindow(id, context);
    authorizeScheduleAccess(groupWindow.providerId, context);
    if (groupWindow.cancelled) {
        throw new ApiError('INVALID_TRANSITION', `Group window ${id} is cancelled`);
    }
    return groupWindow;
};

const createBusyError = (groupWindow, { settings }) => {
    const date = toGymDate(groupWindow.start, settings.timezone);
    return createFieldError({
        code: 'SLOT_TAKEN',
        field: 'start',
        type: 'provider.busy',
        message: `on ${date} overlaps a closure, or the provider is inactive, away or leading another window`,
        date,
    });
};

/**
 * @param {object} groupWindow A window being created, or the new values of one being edited.
 * @param {boolean} [groupWindow.allowsTimeOff] Lets the window be saved as suspended.
 * @returns {Promise<object[]>} The overlapping one-to-one bookings. Throws on any other overlap.
 */
export const findDisplacedBookings = async ({ allowsTimeOff = false, ...groupWindow }, context) => {
    const { db } = context;
    const { providerId } = groupWindow;
    if (!providerId) {
        if (!allowsTimeOff && (await hasGymClosure(db, groupWindow))) {
            throw createBusyError(groupWindow, context);
        }
        return [];
    }
    const schedule = await findProviderSchedule(db, providerId, groupWindow);
    const { active, busyIntervals } = requireRecord(schedule, 'Provider', providerId);
    const bookings = await findOpenBookings(db, {
        providerId,
        type: 'trainer',
        overlaps: groupWindow,
    });

    const ignoredIds = [groupWindow.id, ...bookings.map(booking => booking.id)];
    const isBlocking = ({ id, isTimeOff }) =>
        !ignoredIds.includes(id) && !(isTimeOff && allowsTimeOff);
    if (!active || busyIntervals.some(isBlocking)) {
        throw createBusyError(groupWindow, context);
    }
    return bookings;
};

export const checkStartsInFuture = (interval, { now }) => {
    if (hasStarted(interval, now)) {
        throw createFieldError({
            field: 'start',
            type: 'time.past',
            message: 'must be in the future',
        });
    }
};
