import { formatInstant } from '@kettlebook/domain';

const describeSession = ({ title, providerName, start, end }, timezone) =>
    `${title ?? `Your session with ${providerName}`} on ${formatInstant(start, timezone, 'dddd D MMMM [at] HH:mm')}–${formatInstant(end, timezone, 'HH:mm')}`;

/** Each returns the subject and the lines after the greeting. A falsy line is left out. */
const TEMPLATES = {
    bookingCancelled: ({ session, reason, creditRestored }) => ({
        subject: 'Your session was cancelled',
        lines: [
            `${session} was cancelled.`,
            reason && `Reason: ${reason}`,
            creditRestored ? 'Your credit has been returned.' : 'The credit was not returned.',
        ],
    }),
    bookingMoved: ({ session }) => ({
        subject: 'Your session has changed',
        lines: ['The gym has changed one of your sessions. It is now:', `${session}.`],
    }),
};

/** @returns {import('./layout.js').MailContent} */
export const composeNotificationMail = ({ kind, details }, { user, timezone }) => {
    const session = details.start && describeSession(details, timezone);
    const { subject, lines } = TEMPLATES[kind]({ ...details, session });
    return { subject, paragraphs: [`Hello ${user.name},`, ...lines.filter(Boolean)] };
};
