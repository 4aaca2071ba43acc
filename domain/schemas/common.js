import Joi from 'joi';
import { idField, pageField } from './fields.js';

export const emptySchema = Joi.object({});

export const idSchema = Joi.object({ id: idField.required() });

export const tokenSchema = Joi.object({ token: idField.required() });

/** Members omit `memberId`; employees must send it. */
export const memberScopeSchema = Joi.object({ memberId: idField });

export const pageSchema = Joi.object({ page: pageField });

export const idPageSchema = idSchema.keys({ page: pageField });

export const memberPageSchema = memberScopeSchema.keys({ page: pageField });
