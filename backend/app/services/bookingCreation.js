import { getInitialStatus } from '@kettlebook/domain';
import { publishAvailabilityChange, publishBookingChange } from '../live/events.js';
import { insertBooking } from '../models/bookings.js';
import { adjustBookedCount } from '../models/groupWindows.js';
import { requirePayingBatch } from './bookingRules.js';
import { chargeCredit } from './credits.js';
import { notifyBookingChange, notifyBookingConfirmed } from './notifications.js';

/**
 * Checks the rules, inserts the booking and charges one credit. The caller holds the schedule locks.
 * @param {{memberId: string, session: import('./sessions.js').Session}} request
 */
export const bookSession = async ({ memberId, session }, context) => {
    const { db, settings, now } = context;
    const batch = await requirePayingBatch({ memberId, session }, context);

    const booking = await insertBooking(db, {
        memberId,
        session,
        status: getInitialStatus(settings),
        creditBatchId: batch.id,
        now,
    });
    await chargeCredit(booking, context);
    if (booking.groupWindowId) {
        await adjustBookedCount(db, booking.groupWindowId, 1);
    }
    publishBookingChange(booking, context);
    publishAvailabilityChange(booking, context);
    await notifyBookingChange({ kind: 'bookingCreated', booking }, context);
    if (booking.status === 'confirmed' && context.caller?.id === memberId) {
        await notifyBookingConfirmed(booking, context);
    }
    return booking;
};
