import { runInTransaction } from '../context.js';
import { createFieldError } from '../errors.js';
import { publishUserChange } from '../live/events.js';
import {
    findAccount,
    lockAccount,
    updatePasswordHash,
    updatePendingEmail,
    upsertAccountEmail,
} from '../models/accounts.js';
import { enqueueJob } from '../models/jobs.js';
import { findUser } from '../models/users.js';
import { endUserAuthSessions } from '../services/authSessions.js';
import { hashNewPassword, verifyPassword } from '../services/passwords.js';
import { consumeVerificationCode } from '../services/verificationCodes.js';

const checkCurrentPassword = async (currentPassword, { db, caller }) => {
    if (!(await verifyPassword(await lockAccount(db, caller.id), currentPassword))) {
        throw createFieldError({
            code: 'BAD_CREDENTIALS',
            field: 'currentPassword',
            type: 'password.wrong',
            message: 'is incorrect',
        });
    }
};

/** Ends the caller's other sessions. */
export const changePassword = async ({ currentPassword, password }, context) => {
    const { db, caller } = context;
    await checkCurrentPassword(currentPassword, context);
    await updatePasswordHash(db, caller.id, await hashNewPassword(password));
    await endUserAuthSessions({ userId: caller.id, exceptSessionId: caller.sessionId }, context);
};

export const requestEmailChange = async ({ email, currentPassword }, context) => {
    const { db, caller } = context;
    await checkCurrentPassword(currentPassword, context);
    await updatePendingEmail(db, caller.id, email);
    await enqueueJob(
        db,
        'sendEmailChangeCode',
        { accountId: caller.id },
        `emailChangeCode:${caller.id}`,
    );
};

/** EMAIL_TAKEN is reported only here, to someone who has proved that they own the address. */
export const confirmEmailChange = async ({ code }, context) => {
    const { caller } = context;
    const { pendingEmail: email } = await findAccount(context.db, caller.id);
    await consumeVerificationCode(
        { accountId: caller.id, purpose: 'email_change', email, code },
        context,
    );

    return runInTransaction(context, async transactionContext => {
        await upsertAccountEmail(transactionContext.db, caller.id, email);
        publishUserChange(caller, transactionContext);
        return findUser(transactionContext.db, caller.id);
    });
};
