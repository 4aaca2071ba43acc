import Joi from 'joi';
import { SLOT_DURATIONS_MINUTES } from '../slots.js';
import { idSchema } from './common.js';
import {
    addRule,
    affectedField,
    dateField,
    endInstantField,
    idField,
    instantField,
    timeOfDayField,
} from './fields.js';

const MAX_RULE_COUNT = 70;

export const endTimeField = addRule(timeOfDayField, {
    type: 'time.order',
    message: 'must be after "startTime"; split hours that cross midnight into two rules',
    isValid: (value, { siblings }) =>
        typeof siblings.startTime !== 'string' || siblings.startTime < value,
});

const availabilityRuleSchema = Joi.object({
    // Ignored, so that a client can send back the rules that it read.
    id: Joi.any().strip(),
    providerId: Joi.any().strip(),
    weekday: Joi.number().integer().min(0).max(6).required(),
    startTime: timeOfDayField.required(),
    endTime: endTimeField.required(),
    slotMinutes: Joi.number()
        .valid(...SLOT_DURATIONS_MINUTES)
        .required(),
});

const hasRuleOverlap = (first, second) =>
    first.weekday === second.weekday &&
    first.startTime < second.endTime &&
    second.startTime < first.endTime;

export const hasOverlappingRules = rules =>
    rules.some((rule, index) =>
        rules.slice(0, index).some(earlierRule => hasRuleOverlap(rule, earlierRule)),
    );

const rulesField = addRule(Joi.array().max(MAX_RULE_COUNT).items(availabilityRuleSchema), {
    type: 'rules.overlap',
    message: 'must not contain two rules that overlap on the same weekday',
    // Joi runs this rule even if an item is malformed; that item has its own error.
    isValid: rules =>
        !hasOverlappingRules(rules.filter(rule => !availabilityRuleSchema.validate(rule).error)),
});

export const availabilitySchema = idSchema.keys({
    rules: rulesField.required(),
    affected: affectedField,
});

export const slotsQuerySchema = Joi.object({
    providerId: idField.required(),
    date: dateField.required(),
});

export const bookingDaysQuerySchema = Joi.object({ providerId: idField, from: dateField });

export const intervalSchema = Joi.object({
    start: instantField.required(),
    end: endInstantField.required(),
});

export const timeOffSchema = intervalSchema.keys({
    providerId: idField.allow(null).default(null),
    affected: affectedField,
});
