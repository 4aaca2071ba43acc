import Joi from 'joi';

export const markReadSchema = Joi.object({ lastId: Joi.number().integer().min(1).required() });
