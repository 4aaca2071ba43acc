import { canRestoreCredit } from '@kettlebook/domain';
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
        await refundCredit({ booking }, context);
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
