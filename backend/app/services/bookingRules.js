import {
    hasActiveMembership,
    hasOverlap,
    isBatchValidOn,
    selectCreditBatch,
    toGymDate,
} from '@kettlebook/domain';
import { ApiError } from '../errors.js';
import { findMemberEligibility } from '../models/memberEligibility.js';

/**
 * @typedef {object} BookingRequest
 * @property {import('../models/memberEligibility.js').MemberEligibility} member
 * @property {import('./sessions.js').Session} session
 * @property {import('@kettlebook/domain/records.js').Booking} [movedBooking] The booking that is
 *   moving to `session`. It does not overlap itself, and keeps its batch if that covers the date.
 * @property {boolean} [isMovedByGym] The member is not booking, so need not be active today.
 */

export const loadMemberEligibility = (memberId, { db, now, today }) =>
    findMemberEligibility(db, { memberId, now, today });

const createRefusal = (code, message) => ({ refusal: new ApiError(code, message) });

/**
 * Applies the booking rules in the order that the API documents.
 * @param {BookingRequest} request
 * @returns {{batch?: object, refusal?: ApiError}} The batch that pays, or the first refusal.
 */
export const evaluateBookingRules = (
    { member, session, movedBooking, isMovedByGym = false },
    { settings, today },
) => {
    const { id: memberId, active, memberships, batches, busyIntervals } = member;
    const sessionDate = toGymDate(session.start, settings.timezone);

    const membershipDates = isMovedByGym ? [sessionDate] : [today, sessionDate];
    if (!active || !membershipDates.every(date => hasActiveMembership(memberships, date))) {
        return createRefusal(
            'NO_ACTIVE_MEMBERSHIP',
            `Member ${memberId} needs an active membership on ${membershipDates.join(' and ')}`,
        );
    }
    if (busyIntervals.some(busy => busy.id !== movedBooking?.id && hasOverlap(busy, session))) {
        return createRefusal(
            'MEMBER_OVERLAP',
            `Member ${memberId} has a booking that overlaps the session at ${session.start.toISOString()}`,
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
            `Slot just taken: the session at ${session.start.toISOString()} has no remaining capacity`,
        );
    }
    return { batch };
};

/** @param {BookingRequest} request */
export const requirePayingBatch = (request, context) => {
    const { batch, refusal } = evaluateBookingRules(request, context);
    if (refusal) {
        throw refusal;
    }
    return batch;
};
