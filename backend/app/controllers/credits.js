import { requireRecord } from '../errors.js';
import { publishMemberChange } from '../live/events.js';
import { findCreditBatch, findCreditBatches, insertCreditBatch } from '../models/creditBatches.js';
import { findLedgerPage } from '../models/creditLedger.js';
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
