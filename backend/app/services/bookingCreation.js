import {
    getInitialStatus,
    hasActiveMembership,
    isIntervalFree,
    selectCreditBatch,
    toGymDate,
} from '@kettlebook/domain';
import { ApiError } from '../errors.js';
import { publishAvailabilityChange, publishBookingChange } from '../live/events.js';
import { insertBooking } from '../models/bookings.js';
import { adjustBookedCount } from '../models/groupWindows.js';
import { findMemberEligibility } from '../models/memberEligibility.js';
import { chargeCredit } from './credits.js';

/**
 * Applies the booking rules in the order that the API documents, and writes nothing.
 * @returns {Promise<import('@kettlebook/domain/records.js').CreditBatch>} The batch to charge.
 */
const checkBookingRules = async ({ memberId, session }, { db, settings, today }) => {
    const sessionDate = toGymDate(session.start, settings.timezone);
    const startText = session.start.toISOString();
    const member = await findMemberEligibility(db, { memberId, interval: session, today });

    const hasMembership = [today, sessionDate].every(date =>
        hasActiveMembership(member.memberships, date),
    );
    if (!member.active || !hasMembership) {
        throw new ApiError(
            'NO_ACTIVE_MEMBERSHIP',
            `Member ${memberId} needs an active membership on ${today} and on ${sessionDate}`,
        );
    }
    if (!isIntervalFree(session, member.busyIntervals)) {
        throw new ApiError(
            'MEMBER_OVERLAP',
            `Member ${memberId} has a booking that overlaps the session at ${startText}`,
        );
    }
    const batch = selectCreditBatch(member.batches, sessionDate);
    if (!batch) {
        throw new ApiError(
            'NO_VALID_CREDITS',
            `No valid credits for this date: no batch with remaining > 0 covers ${sessionDate}`,
        );
    }
    if (session.conflict) {
        throw new ApiError(
            session.conflict,
            `Slot just taken: the session at ${startText} has no remaining capacity`,
        );
    }
    return batch;
};

/**
 * Checks the rules, inserts the booking and charges one credit. The caller holds the schedule locks.
 * @param {{memberId: string, session: import('./sessions.js').Session}} request
 */
export const bookSession = async ({ memberId, session }, context) => {
    const { db, settings, now } = context;
    const batch = await checkBookingRules({ memberId, session }, context);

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
    return booking;
};
