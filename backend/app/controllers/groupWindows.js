import { getDateRangeInterval, hasStarted, isMember } from '@kettlebook/domain';
import { ApiError, createFieldError, requireRecord } from '../errors.js';
import { publishScheduleChange } from '../live/events.js';
import { findOpenBookings } from '../models/bookings.js';
import {
    findGroupWindows,
    insertGroupWindow,
    markGroupWindowCancelled,
} from '../models/groupWindows.js';
import { findProviderSchedule } from '../models/providerSchedules.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { cancelOpenBooking, resolveAffectedBookings } from '../services/bookingCancellation.js';
import { requireGroupWindow } from '../services/groupWindows.js';
import { authorizeScheduleAccess } from '../services/permissions.js';

export const getGroupWindow = ({ id }, context) => requireGroupWindow(id, context);

export const listGroupWindows = async ({ date }, { db, caller, settings }) => {
    const groupWindows = await findGroupWindows(
        db,
        getDateRangeInterval(date, date, settings.timezone),
    );
    return {
        items: groupWindows.filter(groupWindow => !(groupWindow.suspended && isMember(caller))),
    };
};

const reserveProviderTime = async ({ providerId, start, end, affected }, context) => {
    const { db } = context;
    const schedule = requireRecord(
        await findProviderSchedule(db, providerId, { start, end }),
        'Provider',
        providerId,
    );
    const bookings = await findOpenBookings(db, {
        providerId,
        type: 'trainer',
        overlaps: { start, end },
    });
    if (!schedule.active || schedule.busyIntervals.length > bookings.length) {
        throw createFieldError({
            code: 'SLOT_TAKEN',
            field: 'providerId',
            type: 'provider.busy',
            message: `is inactive or has a group window or time off at ${start.toISOString()}`,
        });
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

export const createGroupWindow = async (input, context) => {
    if (hasStarted(input, context.now)) {
        throw createFieldError({
            field: 'start',
            type: 'time.past',
            message: 'must be in the future',
        });
    }
    await lockSchedule(context.db, { wholeGym: true });
    if (input.providerId) {
        await reserveProviderTime(input, context);
    }
    const { id } = await insertGroupWindow(context.db, input);
    publishScheduleChange(input.providerId, context);
    return requireGroupWindow(id, context);
};

export const cancelGroupWindow = async ({ id, reason }, context) => {
    const { db } = context;
    await lockSchedule(db, { wholeGym: true });
    const groupWindow = await requireGroupWindow(id, context);
    authorizeScheduleAccess(groupWindow.providerId, context);
    if (groupWindow.cancelled) {
        throw new ApiError('INVALID_TRANSITION', `Group window ${id} is already cancelled`);
    }

    await markGroupWindowCancelled(db, id);
    for (const booking of await findOpenBookings(db, { groupWindowId: id })) {
        await cancelOpenBooking({ booking, reason }, context);
    }
    publishScheduleChange(groupWindow.providerId, context);
    return requireGroupWindow(id, context);
};
