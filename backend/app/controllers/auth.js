import { runInTransaction } from '../context.js';
import { ApiError } from '../errors.js';
import { findAccountByEmail, lockAccount, updatePasswordHash } from '../models/accounts.js';
import { enqueueJob } from '../models/jobs.js';
import {
    endAuthSession,
    endUserAuthSessions,
    rotateRefreshToken,
    startAuthSession,
} from '../services/authSessions.js';
import { hashNewPassword, verifyPassword } from '../services/passwords.js';
import { consumeVerificationCode, createInvalidCodeError } from '../services/verificationCodes.js';

const createCredentialsError = () =>
    new ApiError('BAD_CREDENTIALS', '"email" and "password" do not match an account');

export const signIn = async ({ email, password }, context) => {
    const account = await findAccountByEmail(context.db, email);
    if (!(await verifyPassword(account, password))) {
        throw createCredentialsError();
    }
    return runInTransaction(context, async transactionContext => {
        // Read again, because a password reset can commit while the hash is being verified.
        const lockedAccount = await lockAccount(transactionContext.db, account.id);
        if (lockedAccount?.passwordHash !== account.passwordHash) {
            throw createCredentialsError();
        }
        if (!lockedAccount.hasProfile || lockedAccount.isDeactivated) {
            throw new ApiError('NO_PROFILE', 'Account not set up, contact reception');
        }
        return startAuthSession(account.id, transactionContext);
    });
};

export const refreshTokens = async ({ refreshToken }, context) => {
    const tokens = await runInTransaction(context, transactionContext =>
        rotateRefreshToken(refreshToken, transactionContext),
    );
    if (!tokens?.user.active) {
        throw new ApiError('UNAUTHENTICATED', '"refreshToken" is unknown, expired or revoked');
    }
    return tokens;
};

export const signOut = (input, context) =>
    endAuthSession({ userId: context.caller.id, sessionId: context.caller.sessionId }, context);

export const requestPasswordReset = async ({ email }, { db }) => {
    const accountId = (await findAccountByEmail(db, email))?.id ?? null;
    // The key stops an earlier job's retry from replacing the code that this one sends.
    const jobKey = `resetCode:${accountId}`;
    // Enqueued for unknown addresses too, so that response time does not reveal which accounts exist.
    await enqueueJob(db, 'sendResetCode', { accountId }, jobKey);
};

export const resetPassword = async ({ email, code, password }, context) => {
    // Hashed first, so that a refused password does not consume the code.
    const passwordHash = await hashNewPassword(password);
    const account = await findAccountByEmail(context.db, email);
    await consumeVerificationCode(
        { accountId: account?.id, purpose: 'password_reset', email, code },
        context,
    );

    await runInTransaction(context, async transactionContext => {
        const lockedAccount = await lockAccount(transactionContext.db, account.id);
        if (lockedAccount?.email !== email) {
            throw createInvalidCodeError();
        }
        await updatePasswordHash(transactionContext.db, account.id, passwordHash);
        await endUserAuthSessions({ userId: account.id }, transactionContext);
    });
};
