import {
    employeeCancellationSchema,
    getCancellationError,
    getInitialStatus,
    getRescheduleError,
    getStatusChangeError,
    isMember,
} from '@kettlebook/domain';
import { ApiError, validateInput } from '../errors.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { findWaitlistEntries } from '../models/waitlist.js';
import { cancelOpenBooking } from '../services/bookingCancellation.js';
import { moveBooking } from '../services/bookingMove.js';
import { applyBookingStatus } from '../services/bookingStatus.js';
import { requireSlotSession } from '../services/sessions.js';
import { offerCapacityToWaitlist } from '../services/waitlistPromotion.js';
import { getBooking } from './bookings.js';

/** Reads the booking twice: first for the ids to lock, then for its state under those locks. */
const lockBooking = async (id, context) => {
    const { db, now } = context;
    const { providerId, groupWindowId, memberId } = await getBooking({ id }, context);
    await lockSchedule(db, { providerIds: [providerId], windowIds: [groupWindowId] });
    // A cancellation can book any waiting member. The window's lock keeps the list from changing.
    const waitlist = groupWindowId ? await findWaitlistEntries(db, { groupWindowId, now }) : [];
    await lockSchedule(db, { memberIds: [memberId, ...waitlist.map(entry => entry.memberId)] });
    return getBooking({ id }, context);
};

const checkChangeAllowed = (errorCode, booking, change) => {
    if (errorCode) {
        throw new ApiError(
            errorCode,
            `Booking ${booking.id} (status "${booking.status}", start ${booking.start.toISOString()}) cannot be ${change} now`,
        );
    }
};

export const cancelBooking = async ({ id, reason, restoreCredit }, context) => {
    const { caller, settings, now } = context;
    const booking = await lockBooking(id, context);
    if (!isMember(caller)) {
        validateInput(employeeCancellationSchema, { id, reason });
    }
    checkChangeAllowed(
        getCancellationError(booking, { user: caller, settings, now }),
        booking,
        'cancelled',
    );

    const cancelledBooking = await cancelOpenBooking(
        { booking, reason, restoreCredit: restoreCredit || isMember(caller) },
        context,
    );
    if (booking.groupWindowId) {
        await offerCapacityToWaitlist(booking.groupWindowId, context);
    }
    return cancelledBooking;
};

export const changeBookingStatus = async ({ id, status }, context) => {
    const booking = await lockBooking(id, context);
    checkChangeAllowed(
        getStatusChangeError(booking, status, context.now),
        booking,
        `set to "${status}"`,
    );
    return applyBookingStatus({ booking, status }, context);
};

export const rescheduleBooking = async ({ id, start }, context) => {
    const { caller, settings, now } = context;
    const booking = await lockBooking(id, context);
    const errorCode = getRescheduleError(booking, { user: caller, settings, now });
    // A repeat succeeds even if the first request moved the booking to within the lead time.
    if (errorCode !== 'INVALID_TRANSITION' && booking.start.getTime() === start.getTime()) {
        return booking;
    }
    checkChangeAllowed(errorCode, booking, 'rescheduled');

    const { providerId } = booking;
    const session = await requireSlotSession({ providerId, start, ignoredBookingId: id }, context);
    const status = isMember(caller) ? getInitialStatus(settings) : booking.status;
    return moveBooking({ movedBooking: booking, session, status }, context);
};
