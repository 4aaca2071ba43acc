import Joi from 'joi';
import { createCreditBatchSchema } from './credits.js';
import { createTextField, emailField, pastDateField, phoneField } from './fields.js';
import { createMembershipSchema, editMembershipSchema } from './memberships.js';
import { nameField } from './users.js';

// Start dates repeat across rows and depend on no other value, so their results can be cached.
const adaptSchema = (schema, startKey) =>
    schema.fork('memberId', field => field.forbidden()).fork(startKey, field => field.cache());

/** `phone` is optional, because other systems do not require it and onboarding asks for it. */
export const importedMemberSchema = Joi.object({
    name: nameField.required(),
    email: emailField,
    phone: phoneField,
    dob: pastDateField,
    memberNo: createTextField(40),
    membership: adaptSchema(createMembershipSchema, 'startDate').keys({
        status: editMembershipSchema.extract('status').default('active'),
    }),
    credits: adaptSchema(createCreditBatchSchema, 'validFrom'),
});
