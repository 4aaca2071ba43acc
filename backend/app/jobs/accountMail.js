import { canBeInvited } from '@kettlebook/domain';
import {
    composeEmailChangeCode,
    composeInvitation,
    composeResetCode,
} from '../mail/accountMail.js';
import { findAccount } from '../models/accounts.js';
import { findUser } from '../models/users.js';
import { issueVerificationCode } from '../services/verificationCodes.js';

export const sendInvitation = async ({ userId }, { db, settings, sendMail }) => {
    const user = await findUser(db, userId);
    if (canBeInvited(user)) {
        await sendMail(user.email, composeInvitation({ user, gymName: settings.name }));
    }
};

export const sendResetCode = async ({ accountId }, context) => {
    const account = await findAccount(context.db, accountId);
    if (account && !account.isDeactivated) {
        const { email } = account;
        const code = await issueVerificationCode(
            { accountId, purpose: 'password_reset', email },
            context,
        );
        await context.sendMail(email, composeResetCode(code));
    }
};

export const sendEmailChangeCode = async ({ accountId }, context) => {
    const email = (await findAccount(context.db, accountId))?.pendingEmail;
    if (email) {
        const code = await issueVerificationCode(
            { accountId, purpose: 'email_change', email },
            context,
        );
        await context.sendMail(email, composeEmailChangeCode(code));
    }
};
