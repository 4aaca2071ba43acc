import { hasStarted, toGymDate } from '@kettlebook/domain';
import { ApiError, createFieldError, requireRecord } from '../errors.js';
import { findOpenBookings } from '../models/bookings.js';
import { findGroupWindow } from '../models/groupWindows.js';
import { findProviderSchedule } from '../models/providerSchedules.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { hasGymClosure } from '../models/timeOff.js';
import { resolveAffectedBookings } from './bookingCancellation.js';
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

const createBusyError = (interval, { settings }) => {
    const date = toGymDate(interval.start, settings.timezone);
    return createFieldError({
        code: 'SLOT_TAKEN',
        field: 'providerId',
        type: 'provider.busy',
        message: `is inactive, or a group window, time off or closure overlaps the window on ${date}`,
        date,
    });
};

/** @returns {Promise<object[]>} The one-to-one bookings in the way. Throws if anything else is. */
const findDisplacedBookings = async ({ providerId, interval, windowId }, context) => {
    const { db } = context;
    if (!providerId) {
        if (await hasGymClosure(db, interval)) {
            throw createBusyError(interval, context);
        }
        return [];
    }
    const schedule = requireRecord(
        await findProviderSchedule(db, providerId, interval),
        'Provider',
        providerId,
    );
    const bookings = await findOpenBookings(db, {
        providerId,
        type: 'trainer',
        overlaps: interval,
    });
    const ignoredIds = [windowId, ...bookings.map(booking => booking.id)];
    if (!schedule.active || schedule.busyIntervals.some(({ id }) => !ignoredIds.includes(id))) {
        throw createBusyError(interval, context);
    }
    return bookings;
};

/**
 * Frees the provider for windows at `intervals`, or throws. The caller holds the whole-gym lock.
 * @param {{windowId?: string}} request The window being edited, which does not block itself.
 */
export const reserveWindowIntervals = async (
    { providerId, intervals, windowId, affected },
    context,
) => {
    const bookings = [];
    for (const interval of intervals) {
        bookings.push(
            ...(await findDisplacedBookings({ providerId, interval, windowId }, context)),
        );
    }
    await resolveAffectedBookings(
        {
            bookings,
            affected,
            reason: 'The provider now leads a group at that time.',
            canKeep: false,
        },
        context,
    );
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
