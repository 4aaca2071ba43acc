import Joi from 'joi';
import { createEndDateField, dateField, idField } from './fields.js';

const MAX_BATCH_TOTAL = 10000;

export const createCreditBatchSchema = Joi.object({
    memberId: idField.required(),
    total: Joi.number().integer().min(1).max(MAX_BATCH_TOTAL).required(),
    validFrom: dateField.required(),
    validUntil: createEndDateField('validFrom').required(),
});
