import { idField } from '@kettlebook/domain';
import Joi from 'joi';
import { createFieldError, validateInput } from '../errors.js';
import {
    claimIdempotencyKey,
    findIdempotencyKey,
    setIdempotencyRecord,
} from '../models/idempotencyKeys.js';

const HEADER_NAME = 'Idempotency-Key';
const headerSchema = Joi.object({ [HEADER_NAME]: idField });

export const readIdempotencyKey = request =>
    validateInput(headerSchema, { [HEADER_NAME]: request.get(HEADER_NAME) })[HEADER_NAME];

/**
 * Runs the route's controller once per key. The claim is part of the controller's transaction, so
 * a concurrent repeat waits for it, and a failed request releases the key.
 */
export const createIdempotently = async ({ route, input, idempotencyKey }, context) => {
    const { db, caller, now } = context;
    const primaryKey = { callerId: caller.id, key: idempotencyKey };

    if (await claimIdempotencyKey(db, { ...primaryKey, route: route.path, now })) {
        const record = await route.controller(input, context);
        await setIdempotencyRecord(db, { ...primaryKey, recordId: record.id });
        return record;
    }

    const firstRequest = await findIdempotencyKey(db, primaryKey);
    if (firstRequest.route !== route.path) {
        throw createFieldError({
            field: HEADER_NAME,
            type: 'idempotency.reused',
            message: `was already used for ${firstRequest.route}`,
        });
    }
    return route.readCreated({ id: firstRequest.recordId }, context);
};
