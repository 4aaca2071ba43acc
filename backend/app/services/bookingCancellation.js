import { canRestoreCredit } from '@kettlebook/domain';
import { ApiError } from '../errors.js';
import { publishAvailabilityChange, publishBookingChange } from '../live/events.js';
import { markBookingCancelled } from '../models/bookings.js';
import { adjustBookedCount } from '../models/groupWindows.js';
import { refundCredit } from './credits.js';
import { notifyBookingChange } from './notifications.js';

/** Cancels a tentative or confirmed booking that was read under the schedule locks. */
export const cancelOpenBooking = async ({ booking, reason, restoreCredit = true }, context) => {
    const { db, caller, now, today } = context;
    const creditRestored = restoreCredit && canRestoreCredit(booking, today);

    if (booking.groupWindowId) {
        await adjustBookedCount(db, booking.groupWindowId, -1);
    }
    if (creditRestored) {
        await refundCredit(booking, context);
    }
    const cancelledBooking = await markBookingCancelled(db, {
        id: booking.id,
        reason,
        creditRestored,
        actorId: caller.id,
        now,
    });
    publishBookingChange(booking, context);
    publishAvailabilityChange(booking, context);
    await notifyBookingChange({ kind: 'bookingCancelled', booking: cancelledBooking }, context);
    return cancelledBooking;
};

/**
 * Applies the caller's decision to the bookings that a change invalidates, or throws
 * AFFECTS_BOOKINGS to ask for one. The caller holds the whole-gym schedule lock.
 * @param {object} change
 * @param {import('@kettlebook/domain/records.js').Booking[]} change.bookings
 * @param {'cancel' | 'keep'} [change.affected]
 * @param {string} change.reason Shown to the members.
 * @param {boolean} [change.canKeep] False if keeping the bookings would break a booking rule.
 */
export const resolveAffectedBookings = async (
    { bookings, affected, reason, canKeep = true },
    context,
) => {
    if (bookings.length === 0 || (affected === 'keep' && canKeep)) {
        return;
    }
    if (affected !== 'cancel') {
        const options = canKeep ? '"cancel" or "keep"' : '"cancel"';
        throw new ApiError(
            'AFFECTS_BOOKINGS',
            `The change affects ${bookings.length} booking(s); repeat it with affected: ${options}`,
            { bookings, canKeep },
        );
    }
    for (const booking of bookings) {
        await cancelOpenBooking({ booking, reason }, context);
    }
};
