import { idField } from '@kettlebook/domain';
import Joi from 'joi';
import { DatabaseUnavailableError } from '../../database/connection.js';
import { runInTransaction } from '../context.js';
import { createFieldError, validateInput } from '../errors.js';
import { findIdempotencyKey, insertIdempotencyKey } from '../models/idempotencyKeys.js';

const HEADER_NAME = 'Idempotency-Key';
const headerSchema = Joi.object({ [HEADER_NAME]: idField });

export const readIdempotencyKey = request =>
    validateInput(headerSchema, { [HEADER_NAME]: request.get(HEADER_NAME) })[HEADER_NAME];

/**
 * Commits the route's controller at most once per key. The key is inserted in the controller's
 * transaction, so a repeat rolls back: either a rule refuses it or the key is a duplicate.
 */
export const createIdempotently = async ({ route, input, idempotencyKey }, context) => {
    const primaryKey = { callerId: context.caller.id, key: idempotencyKey };
    try {
        return await runInTransaction(context, async transactionContext => {
            const record = await route.controller(input, transactionContext);
            await insertIdempotencyKey(transactionContext.db, primaryKey, {
                route: route.path,
                recordId: record.id,
                now: context.now,
            });
            return record;
        });
    } catch (error) {
        if (error instanceof DatabaseUnavailableError) {
            throw error;
        }
        const firstRequest = await findIdempotencyKey(context.db, primaryKey);
        if (!firstRequest) {
            throw error;
        }
        if (firstRequest.route !== route.path) {
            throw createFieldError({
                field: HEADER_NAME,
                type: 'idempotency.reused',
                message: `was already used for ${firstRequest.route}`,
            });
        }
        return route.readCreated({ id: firstRequest.recordId }, context);
    }
};
