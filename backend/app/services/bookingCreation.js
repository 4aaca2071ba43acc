import { getInitialStatus } from '@kettlebook/domain';
import { publishAvailabilityChange, publishBookingChange } from '../live/events.js';
import { insertBooking } from '../models/bookings.js';
import { adjustBookedCount } from '../models/groupWindows.js';
import { requirePayingBatch } from './bookingRules.js';
import { chargeCredit } from './credits.js';
import { removeFromWaitlist } from './waitlist.js';

/**
 * Checks the rules, inserts the booking and charges one credit. The caller holds the schedule locks.
 * @param {import('./bookingRules.js').BookingRequest & {seriesId?: string, confirm?: boolean}} request
 */
export const bookSession = async ({ member, session, seriesId, confirm = false }, context) => {
    const { db, settings, now } = context;
    const batch = requirePayingBatch({ member, session }, context);

    const booking = await insertBooking(db, {
        memberId: member.id,
        session,
        seriesId,
        status: confirm ? 'confirmed' : getInitialStatus(settings),
        creditBatchId: batch.id,
        now,
    });
    await chargeCredit({ booking }, context);
    if (booking.groupWindowId) {
        await adjustBookedCount(db, booking.groupWindowId, 1);
        await removeFromWaitlist(booking, context);
    }
    publishBookingChange(booking, context);
    publishAvailabilityChange(booking, context);
    return booking;
};
