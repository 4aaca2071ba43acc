import Joi from 'joi';
import { allowBlank, createEndDateField, createTextField, dateField, idField } from './fields.js';

export const createMembershipSchema = Joi.object({
    memberId: idField.required(),
    planName: createTextField(100).required(),
    startDate: dateField.required(),
    endDate: createEndDateField('startDate').required(),
    notes: allowBlank(createTextField(2000)),
});
