import Joi from 'joi';
import { createCreditBatchSchema } from './credits.js';
import { createTextField, emailField, pastDateField, phoneField } from './fields.js';
import { createMembershipSchema, editMembershipSchema } from './memberships.js';
import { nameField } from './users.js';

// Joi's own cache accepts only primitive values.
const createObjectCache = () => {
    const resultsByJson = new Map();
    return {
        get: value => resultsByJson.get(JSON.stringify(value)),
        set: (value, result) => resultsByJson.set(JSON.stringify(value), result),
    };
};

// Memberships and credits repeat across rows, and their rules use no validation context.
const adaptSchema = schema =>
    schema.fork('memberId', field => field.forbidden()).cache(createObjectCache());

/** `phone` is optional, because other systems do not require it and onboarding asks for it. */
export const importedMemberSchema = Joi.object({
    name: nameField.required(),
    email: emailField,
    phone: phoneField,
    dob: pastDateField,
    memberNo: createTextField(40),
    membership: adaptSchema(
        createMembershipSchema.keys({
            status: editMembershipSchema.extract('status').default('active'),
        }),
    ),
    credits: adaptSchema(createCreditBatchSchema),
});
