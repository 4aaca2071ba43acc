import { CODE_LIFETIME_MINUTES } from '../services/verificationCodes.js';

const CODE_ADVICE = `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this message. Nobody at the gym will ever ask you for this code.`;

export const composeInvitation = ({ user, gymName }) => ({
    subject: 'Your account is ready',
    paragraphs: [
        `Hello ${user.name},`,
        `${gymName} has set up your account.`,
        `Open the Kettlebook app, tap "First time here?" and enter ${user.email}. We'll send you a code so that you can choose your password.`,
    ],
});

export const composeResetCode = code => ({
    subject: 'Your code to set a password',
    paragraphs: ['Enter this code in the Kettlebook app to set your password:', CODE_ADVICE],
    code,
});

export const composeEmailChangeCode = code => ({
    subject: 'Confirm your new e-mail',
    paragraphs: ['Enter this code in the Kettlebook app to start using this address:', CODE_ADVICE],
    code,
});
