import { createFieldError } from '../errors.js';
import { publishMemberChange } from '../live/events.js';
import { applyCreditChange } from '../models/creditBatches.js';

const recordBookingCredit = async ({ booking, reason, kind, delta }, context) => {
    const { db, caller, now } = context;
    await applyCreditChange(db, {
        batchId: booking.creditBatchId,
        booking,
        reason,
        kind,
        delta,
        actorId: caller?.id,
        now,
    });
    publishMemberChange('credits.changed', booking.memberId, context);
};

export const chargeCredit = ({ booking, reason }, context) =>
    recordBookingCredit({ booking, reason, kind: 'booking', delta: -1 }, context);

export const refundCredit = ({ booking, reason }, context) =>
    recordBookingCredit({ booking, reason, kind: 'refund', delta: 1 }, context);

export const adjustCredits = async ({ batch, delta, reason }, context) => {
    const { db, caller, now } = context;
    if (batch.remaining + delta < 0) {
        throw createFieldError({
            field: 'delta',
            type: 'number.min',
            limit: -batch.remaining,
            message: `must not remove more than the ${batch.remaining} remaining credit(s)`,
        });
    }
    await applyCreditChange(db, {
        batchId: batch.id,
        kind: 'adjustment',
        delta,
        reason,
        actorId: caller.id,
        now,
    });
    publishMemberChange('credits.changed', batch.memberId, context);
};

export const setBatchExpiry = async ({ batch, validUntil, reason }, context) => {
    const { db, caller, now } = context;
    await applyCreditChange(db, {
        batchId: batch.id,
        kind: 'extension',
        delta: 0,
        validUntil,
        reason,
        actorId: caller.id,
        now,
    });
    publishMemberChange('credits.changed', batch.memberId, context);
};
