import Joi from 'joi';
import { idSchema } from './common.js';
import {
    affectedField,
    allowBlank,
    createEndDateField,
    createTextField,
    dateField,
    idField,
    versionField,
} from './fields.js';

const MAX_FREEZE_DAYS = 366;

const planNameField = createTextField(100);
const notesField = allowBlank(createTextField(2000));

export const membershipDatesSchema = Joi.object({
    startDate: dateField.required(),
    endDate: createEndDateField('startDate').required(),
});

export const createMembershipSchema = membershipDatesSchema.keys({
    memberId: idField.required(),
    planName: planNameField.required(),
    notes: notesField,
});

export const membershipChangeSchema = idSchema.keys({
    version: versionField.required(),
    affected: affectedField,
});

export const editMembershipSchema = membershipChangeSchema.keys({
    planName: planNameField,
    startDate: dateField,
    endDate: createEndDateField('startDate'),
    status: Joi.string().valid('active', 'frozen', 'cancelled'),
    notes: notesField,
});

export const freezeMembershipSchema = membershipChangeSchema.keys({
    startDate: dateField,
    endDate: createEndDateField('startDate', MAX_FREEZE_DAYS).when('startDate', {
        is: Joi.exist(),
        then: Joi.required(),
        otherwise: Joi.forbidden(),
    }),
    extendMembership: Joi.boolean().default(false),
    extendCredits: Joi.boolean().default(false),
});
