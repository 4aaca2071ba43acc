import { createFieldError } from '../errors.js';
import {
    attachAccountToUser,
    deleteAccount,
    findAccountByEmail,
    lockAccount,
    upsertAccountEmail,
} from '../models/accounts.js';
import { enqueueJob } from '../models/jobs.js';

/**
 * Sets or, with a null `email`, removes the sign-in address of a user who has no password yet. An
 * account without a profile is attached; a new address gets an invitation.
 */
export const assignUserEmail = async ({ userId, email }, { db }) => {
    const currentAccount = await lockAccount(db, userId);
    if (currentAccount?.email === email) {
        return;
    }
    if (currentAccount?.passwordHash) {
        throw createFieldError({
            code: 'FORBIDDEN',
            field: 'email',
            type: 'email.locked',
            message: 'can be changed only by its owner once the account has a password',
        });
    }
    await deleteAccount(db, userId);
    if (email === null) {
        return;
    }

    const existingAccount = await findAccountByEmail(db, email);
    const isUnattached = existingAccount && !existingAccount.hasProfile;
    if (isUnattached && (await attachAccountToUser(db, existingAccount.id, userId))) {
        return;
    }
    await upsertAccountEmail(db, userId, email);
    await enqueueJob(db, 'sendInvitation', { userId });
};
