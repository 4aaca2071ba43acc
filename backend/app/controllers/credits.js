import { requireRecord } from '../errors.js';
import { findCreditBatch, findCreditBatches, insertCreditBatch } from '../models/creditBatches.js';
import { authorizeMemberAccess } from '../services/permissions.js';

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
    return insertCreditBatch(db, { ...input, actorId: caller.id, now });
};
