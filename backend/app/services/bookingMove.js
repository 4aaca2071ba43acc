import { canRestoreCredit } from '@kettlebook/domain';
import { publishAvailabilityChange, publishBookingChange } from '../live/events.js';
import { updateBookingSession } from '../models/bookings.js';
import { LEDGER_REASONS } from '../storedTexts.js';
import { loadMemberEligibility, requirePayingBatch } from './bookingRules.js';
import { chargeCredit, refundCredit } from './credits.js';
import { notifyBookingChange } from './notifications.js';

/**
 * Moves an open booking to `session` under the booking rules, and to another batch if its own does
 * not cover the new date. The caller holds the schedule locks.
 * @param {Omit<import('./bookingRules.js').BookingRequest, 'member'> & {status?: string}} request
 */
export const moveBooking = async (request, context) => {
    const { movedBooking: booking, session, status = booking.status } = request;
    const { db, now, today } = context;
    const member = await loadMemberEligibility(booking.memberId, context);
    const batch = requirePayingBatch({ ...request, member }, context);
    const updatedBooking = await updateBookingSession(db, {
        id: booking.id,
        session,
        status,
        creditBatchId: batch.id,
        now,
    });

    if (batch.id !== booking.creditBatchId) {
        if (canRestoreCredit(booking, today)) {
            await refundCredit({ booking, reason: LEDGER_REASONS.moved }, context);
        }
        await chargeCredit({ booking: updatedBooking, reason: LEDGER_REASONS.moved }, context);
    }
    publishBookingChange(updatedBooking, context);
    publishAvailabilityChange(booking, context);
    publishAvailabilityChange(updatedBooking, context);
    await notifyBookingChange({ kind: 'bookingMoved', booking: updatedBooking }, context);
    return updatedBooking;
};
