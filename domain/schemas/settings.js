import Joi from 'joi';
import { countryField, createTextField, timezoneField } from './fields.js';

const MAX_CANCEL_LEAD_HOURS = 30 * 24;

export const settingsSchema = Joi.object({
    name: createTextField(100),
    timezone: timezoneField,
    country: countryField,
    cancelLeadHours: Joi.number().integer().min(0).max(MAX_CANCEL_LEAD_HOURS),
    autoConfirm: Joi.boolean(),
    healthDeclaration: createTextField(10000),
});
