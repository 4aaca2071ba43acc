import Joi from 'joi';
import { idSchema } from './common.js';
import {
    allowBlank,
    createTextField,
    idField,
    pastDateField,
    reasonField,
    versionField,
} from './fields.js';

export const MAX_RECORD_PHOTO_COUNT = 5;
const MAX_NOTE_LENGTH = 20000;
const MIN_WEIGHT_KG = 20;
const MAX_WEIGHT_KG = 300;

// At most two decimals, so that a comma is never mistaken for a thousands separator.
const WEIGHT_PATTERN = /^(\d+(?:[.,]\d{0,2})?)\s*(?:kg)?$/i;

/** Converts `82.5`, `82,5` or `82.5 kg` to a number. */
const weightField = Joi.string()
    .trim()
    .custom((text, helpers) => {
        const weightKg = Number(text.match(WEIGHT_PATTERN)?.[1].replace(',', '.'));
        return weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG
            ? weightKg
            : helpers.error('weight.invalid');
    })
    .messages({
        'weight.invalid': `{{#label}} must be from ${MIN_WEIGHT_KG} to ${MAX_WEIGHT_KG}, with at most 2 decimals`,
    });

// Multipart encoding turns each line break into CRLF.
const noteField = createTextField(MAX_NOTE_LENGTH).replace(/\r\n/g, '\n');

const contentFields = {
    note: noteField,
    date: pastDateField.empty(''),
    weightKg: allowBlank(weightField),
};

export const photoListSchema = Joi.object({ photos: Joi.array().max(MAX_RECORD_PHOTO_COUNT) });

export const medicalFormSchema = photoListSchema.keys({
    ...contentFields,
    note: noteField.required(),
});

export const createMedicalRecordSchema = Joi.object({
    memberId: idField.required(),
    ...contentFields,
    note: noteField.required(),
});

export const editMedicalRecordSchema = idSchema.keys({
    version: versionField.required(),
    ...contentFields,
    // Multipart has no empty list, so one empty value keeps no photo.
    keptPhotoUrls: Joi.array().single().items(Joi.string().allow('')),
});

export const retractMedicalRecordSchema = idSchema.keys({ reason: reasonField.required() });
