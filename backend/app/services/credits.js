import { publishMemberChange } from '../live/events.js';
import { applyCreditChange } from '../models/creditBatches.js';

const recordBookingCredit = async ({ booking, kind, delta }, context) => {
    const { db, caller, now } = context;
    await applyCreditChange(db, {
        batchId: booking.creditBatchId,
        bookingId: booking.id,
        kind,
        delta,
        actorId: caller?.id,
        now,
    });
    publishMemberChange('credits.changed', booking.memberId, context);
};

export const chargeCredit = (booking, context) =>
    recordBookingCredit({ booking, kind: 'booking', delta: -1 }, context);

export const refundCredit = (booking, context) =>
    recordBookingCredit({ booking, kind: 'refund', delta: 1 }, context);
