import Joi from 'joi';
import { idSchema } from './common.js';
import { idField } from './fields.js';

export const MAX_PHOTO_SIZE_PX = 1600;

export const photoQuerySchema = idSchema.keys({
    size: Joi.string().valid('full', 'small').default('full'),
});

export const medicalPhotoQuerySchema = photoQuerySchema.keys({ photoId: idField.required() });
