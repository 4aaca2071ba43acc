import Joi from 'joi';
import { idField } from './fields.js';

export const markReadSchema = Joi.object({ lastId: Joi.number().integer().min(1).required() });

export const calendarTokenSchema = Joi.object({ token: idField.required() });
