import Joi from 'joi';
import { SLOT_DURATIONS_MINUTES } from '../slots.js';
import { idSchema } from './common.js';
import {
    addRule,
    affectedField,
    createTextField,
    dateField,
    endInstantField,
    idField,
    instantField,
    reasonField,
    timeOfDayField,
} from './fields.js';

const MAX_RULE_COUNT = 70;
const MAX_CAPACITY = 10000;

export const availabilityRuleSchema = Joi.object({
    // Ignored, so that a client can send back the rules that it read.
    id: Joi.any().strip(),
    providerId: Joi.any().strip(),
    weekday: Joi.number().integer().min(0).max(6).required(),
    startTime: timeOfDayField.required(),
    endTime: addRule(timeOfDayField, {
        type: 'time.order',
        message: 'must be after "startTime"; split hours that cross midnight into two rules',
        isValid: (value, { siblings }) =>
            typeof siblings.startTime !== 'string' || siblings.startTime < value,
    }).required(),
    slotMinutes: Joi.number()
        .valid(...SLOT_DURATIONS_MINUTES)
        .required(),
});

const hasRuleOverlap = (first, second) =>
    first.weekday === second.weekday &&
    first.startTime < second.endTime &&
    second.startTime < first.endTime;

const rulesField = addRule(Joi.array().max(MAX_RULE_COUNT).items(availabilityRuleSchema), {
    type: 'rules.overlap',
    message: 'must not contain two rules that overlap on the same weekday',
    isValid: rules => {
        // Joi runs this rule even if an item is malformed; that item has its own error.
        const validRules = rules.filter(rule => !availabilityRuleSchema.validate(rule).error);
        return validRules.every((rule, index) =>
            validRules.slice(0, index).every(earlierRule => !hasRuleOverlap(rule, earlierRule)),
        );
    },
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

const providerIntervalFields = {
    start: instantField.required(),
    end: endInstantField.required(),
    providerId: idField.allow(null).default(null),
    affected: affectedField,
};

export const timeOffSchema = Joi.object(providerIntervalFields);

export const groupWindowsQuerySchema = Joi.object({ date: dateField.required() });

export const createGroupWindowSchema = Joi.object({
    title: createTextField(100).required(),
    capacity: Joi.number().integer().min(1).max(MAX_CAPACITY).required(),
    ...providerIntervalFields,
});

export const cancelGroupWindowSchema = idSchema.keys({ reason: reasonField.required() });
