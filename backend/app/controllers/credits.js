import { batchDatesSchema } from '@kettlebook/domain';
import { createFieldError, requireRecord, validateInput } from '../errors.js';
import { publishMemberChange } from '../live/events.js';
import { findCreditBatch, findCreditBatches, insertCreditBatch } from '../models/creditBatches.js';
import { findLedgerPage } from '../models/creditLedger.js';
import { lockSchedule } from '../models/scheduleLocks.js';
import { adjustCredits, setBatchExpiry } from '../services/credits.js';
import { authorizeMemberAccess, getProviderScope } from '../services/permissions.js';

export const listCreditBatches = async (input, context) => {
    const memberId = await authorizeMemberAccess(input.memberId, context);
    return { items: await findCreditBatches(context.db, memberId) };
};

export const getCreditBatch = async ({ id }, context) => {
    const batch = requireRecord(await findCreditBatch(context.db, id), 'Credit batch', id);
    await authorizeMemberAccess(batch.memberId, context);
    return batch;
};

export const createCreditBatch = async (input, context) => {
    const { db, caller, now } = context;
    await authorizeMemberAccess(input.memberId, context);
    publishMemberChange('credits.changed', input.memberId, context);
    return insertCreditBatch(db, { ...input, actorId: caller.id, now });
};

export const listLedgerEntries = async ({ id, page }, context) => {
    await getCreditBatch({ id }, context);
    return findLedgerPage(context.db, {
        batchId: id,
        providerScope: getProviderScope(context.caller),
        page,
    });
};

export const adjustCreditBatch = async ({ id, delta, validUntil, reason }, context) => {
    const { memberId } = await getCreditBatch({ id }, context);
    await lockSchedule(context.db, { memberIds: [memberId] });
    const batch = await getCreditBatch({ id }, context);

    const isExpiryChanged = validUntil && validUntil !== batch.validUntil;
    if (delta === 0 && !isExpiryChanged) {
        throw createFieldError({
            field: 'delta',
            type: 'adjustment.empty',
            message: 'must not be 0 unless "validUntil" changes',
        });
    }
    if (delta !== 0) {
        await adjustCredits({ batch, delta, reason }, context);
    }
    if (isExpiryChanged) {
        validateInput(batchDatesSchema, { validFrom: batch.validFrom, validUntil });
        await setBatchExpiry({ batch, validUntil, reason }, context);
    }
    return getCreditBatch({ id }, context);
};
