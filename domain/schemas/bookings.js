import Joi from 'joi';
import { BOOKING_SCOPES, BOOKING_STATUSES } from '../bookings.js';
import { idSchema, memberScopeSchema } from './common.js';
import { allowBlank, dateField, idField, instantField, pageField, reasonField } from './fields.js';

const requireUnlessGroup = field =>
    field.when('groupWindowId', {
        is: Joi.exist(),
        then: Joi.forbidden(),
        otherwise: Joi.required(),
    });

const statusField = Joi.string().valid(...BOOKING_STATUSES);

export const createBookingSchema = memberScopeSchema.keys({
    groupWindowId: idField,
    providerId: requireUnlessGroup(idField),
    start: requireUnlessGroup(instantField),
});

export const bookingsQuerySchema = memberScopeSchema.keys({
    scope: Joi.string()
        .valid(...BOOKING_SCOPES)
        .default('all'),
    date: dateField,
    status: statusField,
    type: Joi.string().valid('trainer', 'group'),
    groupWindowId: idField,
    page: pageField,
});

export const cancelBookingSchema = idSchema.keys({
    reason: allowBlank(reasonField),
    restoreCredit: Joi.boolean().default(true),
});

export const employeeCancellationSchema = cancelBookingSchema.keys({
    reason: reasonField.required(),
});

export const bookingStatusSchema = idSchema.keys({
    status: statusField.invalid('cancelled').required(),
});

export const rescheduleBookingSchema = idSchema.keys({ start: instantField.required() });

export const MAX_BOOKING_SERIES_WEEKS = 26;

export const bookingSeriesSchema = Joi.object({
    memberId: idField.required(),
    providerId: idField.required(),
    start: instantField.required(),
    weekCount: Joi.number().integer().min(1).max(MAX_BOOKING_SERIES_WEEKS).required(),
});

export const createBookingSeriesSchema = bookingSeriesSchema.keys({ confirm: Joi.boolean() });
