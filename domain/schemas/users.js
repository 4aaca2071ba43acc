import Joi from 'joi';
import { ALL_ROLES } from '../roles.js';
import { idSchema, pageSchema } from './common.js';
import {
    affectedField,
    allowBlank,
    createTextField,
    emailField,
    pastDateField,
    phoneField,
} from './fields.js';

export const nameField = createTextField(100);
const roleField = Joi.string().valid(...ALL_ROLES);

const optionalUserFields = {
    email: allowBlank(emailField),
    dob: allowBlank(pastDateField),
    speciality: allowBlank(createTextField(100)),
};

export const profileSchema = Joi.object({
    receivesOptionalMail: Joi.boolean(),
    name: nameField,
    phone: phoneField,
    dob: allowBlank(pastDateField),
});

export const memberDetailsSchema = Joi.object({
    name: nameField.required(),
    dob: pastDateField.required(),
    phone: phoneField.required(),
});

export const onboardingSchema = memberDetailsSchema.keys({
    declarationAccepted: Joi.boolean().valid(true).required(),
    declarationText: Joi.string(),
});

export const createUserSchema = Joi.object({
    role: roleField.required(),
    name: nameField.required(),
    phone: phoneField.required(),
    ...optionalUserFields,
});

export const updateUserSchema = idSchema.keys({
    role: roleField,
    name: nameField,
    phone: phoneField,
    ...optionalUserFields,
    active: Joi.boolean(),
    affected: affectedField,
});

export const clientsQuerySchema = pageSchema.keys({
    q: createTextField(100).allow('').default(''),
});

export const deleteMemberSchema = idSchema.keys({ affected: affectedField });
