import Joi from 'joi';
import { idSchema } from './common.js';
import {
    affectedField,
    allowBlank,
    createTextField,
    dateField,
    endInstantField,
    idField,
    instantField,
    reasonField,
} from './fields.js';
import { intervalSchema } from './schedule.js';

const MAX_CAPACITY = 10000;

export const windowTitleField = createTextField(100);
export const capacityField = Joi.number().integer().min(1).max(MAX_CAPACITY);

export const groupWindowsQuerySchema = Joi.object({ date: dateField.required() });

export const createGroupWindowSchema = intervalSchema.keys({
    title: windowTitleField.required(),
    capacity: capacityField.required(),
    providerId: idField.allow(null).default(null),
    repeatUntil: allowBlank(dateField),
    affected: affectedField,
});

export const editGroupWindowSchema = idSchema.keys({
    title: windowTitleField,
    capacity: capacityField,
    providerId: idField.allow(null),
    start: instantField,
    end: endInstantField,
    affected: affectedField,
});

export const cancelGroupWindowSchema = idSchema.keys({
    reason: reasonField.required(),
    includeFollowing: Joi.boolean().default(false),
});

export const rosterStatusSchema = idSchema.keys({
    status: Joi.string().valid('confirmed', 'attended').required(),
});

export const waitlistEntrySchema = idSchema.keys({ memberId: idField });
