import { hasStarted, intervalSchema } from '@kettlebook/domain';
import { createFieldError, validateInput } from '../errors.js';
import { publishBookingChange, publishScheduleChange } from '../live/events.js';
import { findOpenBookings, updateWindowBookings } from '../models/bookings.js';
import { updateGroupWindow } from '../models/groupWindows.js';
import { resolveAffectedBookings } from '../services/affectedBookings.js';
import { moveBooking } from '../services/bookingMove.js';
import { evaluateBookingRules, loadMemberEligibility } from '../services/bookingRules.js';
import {
    checkStartsInFuture,
    findDisplacedBookings,
    lockGroupWindow,
    requireGroupWindow,
} from '../services/groupWindows.js';
import { notifyBookingChange } from '../services/notifications.js';
import { toWindowSession } from '../services/sessions.js';
import { notifyWaitingMembers } from '../services/waitlist.js';
import { offerCapacityToWaitlist } from '../services/waitlistPromotion.js';
import { CANCELLATION_REASONS } from '../storedTexts.js';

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

const toMoveRequest = (booking, { start, end }) => ({
    movedBooking: booking,
    session: { start, end, conflict: null },
    isMovedByGym: true,
});

/** The window's bookings that break a booking rule at its new time. */
const findImmovableBookings = async (groupWindow, context) => {
    const immovableBookings = [];
    for (const booking of await findOpenBookings(context.db, { groupWindowId: groupWindow.id })) {
        const member = await loadMemberEligibility(booking.memberId, context);
        const { refusal } = evaluateBookingRules(
            { ...toMoveRequest(booking, groupWindow), member },
            context,
        );
        if (refusal) {
            immovableBookings.push(booking);
        }
    }
    return immovableBookings;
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

    const isRescheduled = isMoved || after.providerId !== before.providerId;
    const bookings = [
        ...(isRescheduled ? await findDisplacedBookings(after, context) : []),
        ...(isMoved ? await findImmovableBookings(after, context) : []),
    ];

    await updateGroupWindow(context.db, id, changes);
    await reassignWindowBookings({ before, after }, context);
    const roster = await findOpenBookings(context.db, { groupWindowId: id });
    const affectedIds = bookings.map(booking => booking.id);
    for (const booking of roster.filter(({ id: bookingId }) => !affectedIds.includes(bookingId))) {
        if (isMoved) {
            await moveBooking(toMoveRequest(booking, after), context);
        } else if (isRescheduled) {
            await notifyBookingChange({ kind: 'bookingMoved', booking }, context);
        }
    }
    await resolveAffectedBookings(
        { bookings, affected, reason: CANCELLATION_REASONS.windowChanged, canKeep: false },
        context,
    );
    if (toWindowSession(before).conflict) {
        await offerCapacityToWaitlist(id, context);
    }

    publishScheduleChange(before.providerId, context);
    publishScheduleChange(after.providerId, context);
    const groupWindow = await requireGroupWindow(id, context);
    if (isMoved) {
        await notifyWaitingMembers({ kind: 'waitlistMoved', groupWindow }, context);
    }
    return groupWindow;
};
