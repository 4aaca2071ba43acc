import { hasStarted, intervalSchema } from '@kettlebook/domain';
import { createFieldError, validateInput } from '../errors.js';
import { publishBookingChange, publishScheduleChange } from '../live/events.js';
import { findOpenBookings, updateWindowBookings } from '../models/bookings.js';
import { updateGroupWindow } from '../models/groupWindows.js';
import { resolveAffectedBookings } from '../services/bookingCancellation.js';
import { moveBooking } from '../services/bookingMove.js';
import { evaluateBookingRules } from '../services/bookingRules.js';
import {
    checkStartsInFuture,
    lockGroupWindow,
    requireGroupWindow,
    reserveWindowIntervals,
} from '../services/groupWindows.js';

const checkEditedWindow = ({ before, after, isMoved }, context) => {
    if (after.capacity < before.bookedCount) {
        throw createFieldError({
            field: 'capacity',
            type: 'capacity.belowBooked',
            limit: before.bookedCount,
            message: `must not be less than bookedCount ${before.bookedCount}`,
        });
    }
    if (isMoved) {
        if (hasStarted(before, context.now)) {
            throw createFieldError({
                code: 'INVALID_TRANSITION',
                field: 'start',
                type: 'time.started',
                message: 'and "end" cannot change after the window has started',
            });
        }
        validateInput(intervalSchema, {
            start: after.start.toISOString(),
            end: after.end.toISOString(),
        });
        checkStartsInFuture(after, context);
    }
};

/** Moves the bookings that pass the booking rules at the new time. The others are affected. */
const moveWindowBookings = async ({ groupWindow, affected }, context) => {
    const session = { start: groupWindow.start, end: groupWindow.end, conflict: null };
    const refusedBookings = [];
    for (const booking of await findOpenBookings(context.db, { groupWindowId: groupWindow.id })) {
        const { refusal } = await evaluateBookingRules(
            { memberId: booking.memberId, session, movedBooking: booking },
            context,
        );
        if (refusal) {
            refusedBookings.push(booking);
        } else {
            await moveBooking({ booking, session }, context);
        }
    }
    await resolveAffectedBookings(
        {
            bookings: refusedBookings,
            affected,
            reason: 'The session moved to a time that could not be booked for you.',
            canKeep: false,
        },
        context,
    );
};

const reassignWindowBookings = async ({ before, after }, context) => {
    const bookings = await updateWindowBookings(context.db, {
        groupWindowId: after.id,
        providerId: after.providerId,
        now: context.now,
    });
    for (const booking of bookings) {
        publishBookingChange({ ...booking, providerId: before.providerId }, context);
        publishBookingChange({ ...booking, providerId: after.providerId }, context);
    }
};

export const editGroupWindow = async ({ id, affected, ...changes }, context) => {
    const before = await lockGroupWindow(id, context);
    const after = { ...before, ...changes };
    const isMoved =
        after.start.getTime() !== before.start.getTime() ||
        after.end.getTime() !== before.end.getTime();
    checkEditedWindow({ before, after, isMoved }, context);

    if (isMoved || after.providerId !== before.providerId) {
        await reserveWindowIntervals(
            { providerId: after.providerId, intervals: [after], windowId: id, affected },
            context,
        );
    }
    await updateGroupWindow(context.db, id, changes);
    await reassignWindowBookings({ before, after }, context);
    if (isMoved) {
        await moveWindowBookings({ groupWindow: after, affected }, context);
    }
    publishScheduleChange(before.providerId, context);
    publishScheduleChange(after.providerId, context);
    return requireGroupWindow(id, context);
};
