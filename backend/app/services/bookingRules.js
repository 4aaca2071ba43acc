import {
    hasActiveMembership,
    isBatchValidOn,
    selectCreditBatch,
    toGymDate,
} from '@kettlebook/domain';
import { ApiError } from '../errors.js';
import { findMemberEligibility } from '../models/memberEligibility.js';

/**
 * @typedef {object} BookingRequest
 * @property {string} memberId
 * @property {import('./sessions.js').Session} session
 * @property {import('@kettlebook/domain/records.js').Booking} [movedBooking] The booking that is
 *   moving to `session`. It does not overlap itself, and keeps its batch if that covers the date.
 * @property {boolean} [isMovedByGym] The member is not booking, so need not be active today.
 */

const createRefusal = (code, message) => ({ refusal: new ApiError(code, message) });

/**
 * Applies the booking rules in the order that the API documents, and writes nothing.
 * @param {BookingRequest} request
 * @returns {Promise<{batch?: object, refusal?: ApiError}>} The batch that pays, or the first refusal.
 */
export const evaluateBookingRules = async (
    { memberId, session, movedBooking, isMovedByGym = false },
    { db, settings, today },
) => {
    const sessionDate = toGymDate(session.start, settings.timezone);
    const startText = session.start.toISOString();
    const { active, memberships, batches, busyIntervals } = await findMemberEligibility(db, {
        memberId,
        interval: session,
        today,
    });

    const membershipDates = isMovedByGym ? [sessionDate] : [today, sessionDate];
    if (!active || !membershipDates.every(date => hasActiveMembership(memberships, date))) {
        return createRefusal(
            'NO_ACTIVE_MEMBERSHIP',
            `Member ${memberId} needs an active membership on ${membershipDates.join(' and ')}`,
        );
    }
    if (busyIntervals.some(({ id }) => id !== movedBooking?.id)) {
        return createRefusal(
            'MEMBER_OVERLAP',
            `Member ${memberId} has a booking that overlaps the session at ${startText}`,
        );
    }
    const chargedBatch = batches.find(({ id }) => id === movedBooking?.creditBatchId);
    const batch =
        chargedBatch && isBatchValidOn(chargedBatch, sessionDate)
            ? chargedBatch
            : selectCreditBatch(batches, sessionDate);
    if (!batch) {
        return createRefusal(
            'NO_VALID_CREDITS',
            `No valid credits for this date: no batch with remaining > 0 covers ${sessionDate}`,
        );
    }
    if (session.conflict) {
        return createRefusal(
            session.conflict,
            `Slot just taken: the session at ${startText} has no remaining capacity`,
        );
    }
    return { batch };
};

/** @param {BookingRequest} request */
export const requirePayingBatch = async (request, context) => {
    const { batch, refusal } = await evaluateBookingRules(request, context);
    if (refusal) {
        throw refusal;
    }
    return batch;
};
