import { ApiError } from '../errors.js';
import { findUsersWithoutEmail } from '../models/users.js';
import { cancelOpenBooking } from './bookingCancellation.js';
import { offerCapacityToWaitlist } from './waitlistPromotion.js';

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
        const membersWithoutEmail = await findUsersWithoutEmail(
            context.db,
            bookings.map(booking => booking.memberId),
        );
        throw new ApiError(
            'AFFECTS_BOOKINGS',
            `The change affects ${bookings.length} booking(s); repeat it with affected: ${options}`,
            { bookings, canKeep, membersWithoutEmail },
        );
    }
    for (const booking of bookings) {
        await cancelOpenBooking({ booking, reason }, context);
    }
    const windowIds = new Set(bookings.map(booking => booking.groupWindowId).filter(Boolean));
    for (const groupWindowId of windowIds) {
        await offerCapacityToWaitlist(groupWindowId, context);
    }
};
