import Joi from 'joi';
import { createEndDateField, dateField, pageField } from './fields.js';

const MAX_REPORT_DAYS = 3660;

export const reportRangeSchema = Joi.object({
    from: dateField.required(),
    to: createEndDateField('from', MAX_REPORT_DAYS).required(),
});

export const reportPageSchema = reportRangeSchema.keys({ page: pageField });
