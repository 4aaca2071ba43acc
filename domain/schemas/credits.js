import Joi from 'joi';
import { idSchema } from './common.js';
import { createEndDateField, dateField, idField, reasonField } from './fields.js';

const MAX_BATCH_TOTAL = 10000;

export const batchDatesSchema = Joi.object({
    validFrom: dateField.required(),
    validUntil: createEndDateField('validFrom').required(),
});

export const createCreditBatchSchema = batchDatesSchema.keys({
    memberId: idField.required(),
    total: Joi.number().integer().min(1).max(MAX_BATCH_TOTAL).required(),
});

export const adjustCreditBatchSchema = idSchema.keys({
    delta: Joi.number().integer().min(-MAX_BATCH_TOTAL).max(MAX_BATCH_TOTAL).default(0),
    validUntil: dateField,
    reason: reasonField.required(),
});
