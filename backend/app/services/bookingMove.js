import { canRestoreCredit } from '@kettlebook/domain';
import { publishAvailabilityChange, publishBookingChange } from '../live/events.js';
import { updateBookingSession } from '../models/bookings.js';
import { requirePayingBatch } from './bookingRules.js';
import { chargeCredit, refundCredit } from './credits.js';
import { notifyBookingChange } from './notifications.js';

/**
 * Moves an open booking to `session` under the booking rules, and to another batch if its own does
 * not cover the new date. The caller holds the schedule locks.
 */
export const moveBooking = async ({ booking, session, status = booking.status }, context) => {
    const { db, now, today } = context;
    const batch = await requirePayingBatch(
        { memberId: booking.memberId, session, movedBooking: booking },
        context,
    );
    const movedBooking = await updateBookingSession(db, {
        id: booking.id,
        session,
        status,
        creditBatchId: batch.id,
        now,
    });

    if (batch.id !== booking.creditBatchId) {
        if (canRestoreCredit(booking, today)) {
            await refundCredit(booking, context);
        }
        await chargeCredit(movedBooking, context);
    }
    publishBookingChange(movedBooking, context);
    publishAvailabilityChange(booking, context);
    publishAvailabilityChange(movedBooking, context);
    await notifyBookingChange({ kind: 'bookingMoved', booking: movedBooking }, context);
    return movedBooking;
};
