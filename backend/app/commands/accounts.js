import { countryField, emailField, nameField, timezoneField } from '@kettlebook/domain';
import Joi from 'joi';
import { runInTransaction } from '../context.js';
import { requireRecord, validateInput } from '../errors.js';
import {
    findAccountByEmail,
    insertAccount,
    updatePasswordHash,
    upsertAccountEmail,
} from '../models/accounts.js';
import { initializeSettings } from '../models/settings.js';
import { insertUser } from '../models/users.js';
import { assignUserEmail } from '../services/accounts.js';
import { endUserAuthSessions } from '../services/authSessions.js';
import { readPasswordHash } from './passwordPrompt.js';

const accountSchema = Joi.object({ email: emailField.required() }).unknown();
const emailChangeSchema = accountSchema.keys({ newEmail: emailField.required() });
const staffSchema = accountSchema.keys({
    name: nameField.required(),
    timezone: timezoneField.required(),
    country: countryField.required(),
});

const createEmailTakenError = email => new Error(`An account with email ${email} already exists`);

const checkEmailUnused = async (email, { db }) => {
    if (await findAccountByEmail(db, email)) {
        throw createEmailTakenError(email);
    }
};

export const createAccount = async (input, context) => {
    const { email } = validateInput(accountSchema, input);
    await checkEmailUnused(email, context);
    await insertAccount(context.db, { email, passwordHash: await readPasswordHash() });
    console.log(
        `Created account ${email}. Add a person with this e-mail in the app to attach a profile.`,
    );
};

export const createStaff = async (input, context) => {
    const { email, name, timezone, country } = validateInput(staffSchema, input);
    if ((await findAccountByEmail(context.db, email))?.hasProfile) {
        throw createEmailTakenError(email);
    }
    const passwordHash = await readPasswordHash();

    await runInTransaction(context, async transactionContext => {
        const { db, now } = transactionContext;
        await initializeSettings(db, { timezone, country });
        const user = await insertUser(db, { role: 'staff', name, now });
        await assignUserEmail({ userId: user.id, email }, transactionContext);
        await updatePasswordHash(db, user.id, passwordHash);
    });
    console.log(`Created Staff account ${email}.`);
    if (context.settings) {
        console.log(
            `The gym keeps timezone ${context.settings.timezone} and country ${context.settings.country}; change them in the app.`,
        );
    }
};

export const changeEmail = async (input, context) => {
    const { email, newEmail } = validateInput(emailChangeSchema, input);
    const account = requireRecord(await findAccountByEmail(context.db, email), 'Account', email);
    await checkEmailUnused(newEmail, context);

    await runInTransaction(context, async transactionContext => {
        await upsertAccountEmail(transactionContext.db, account.id, newEmail);
        await endUserAuthSessions({ userId: account.id }, transactionContext);
    });
    console.log(`Changed ${email} to ${newEmail} and ended the account's sign-ins.`);
};
