import { formatInstant } from '@kettlebook/domain';

const DAY_FORMAT = 'dddd D MMMM';
const OPT_OUT_ADVICE = 'You can turn these messages off under Profile in the Kettlebook app.';

const describeSession = ({ title, providerName, start, end }, timezone) => {
    const name = [title ?? 'Your session', providerName].filter(Boolean).join(' with ');
    const [startTime, endTime] = [start, end].map(instant =>
        formatInstant(instant, timezone, 'HH:mm'),
    );
    return `${name} on ${formatInstant(start, timezone, DAY_FORMAT)} at ${startTime}–${endTime}`;
};

/** Each returns the subject and the lines after the greeting. A falsy line is left out. */
const TEMPLATES = {
    bookingCreated: ({ session }) => ({
        subject: 'A session was booked for you',
        lines: [`${session} is booked. It used 1 credit.`],
    }),
    seriesBooked: ({ session, count }) => ({
        subject: 'Weekly sessions were booked for you',
        lines: [
            `${session} is the first of ${count} at that time. Each used 1 credit.`,
            'The dates are under Sessions in the Kettlebook app.',
        ],
    }),
    waitlistBooked: ({ session }) => ({
        subject: 'You got a place',
        lines: [`A place came free in ${session}, and it is now yours. It used 1 credit.`],
    }),
    waitlistOpened: ({ session }) => ({
        subject: 'A place is open',
        lines: [
            `A place came free in ${session}.`,
            'You have not been booked or charged. If you want it, book it in the Kettlebook app.',
        ],
    }),
    waitlistMoved: ({ session }) => ({
        subject: 'A session that you are waiting for has moved',
        lines: [
            `It is now ${session}.`,
            'If that doesn’t suit you, leave the waitlist in the Kettlebook app.',
        ],
    }),
    waitlistCancelled: ({ session }) => ({
        subject: 'A session that you were waiting for is off',
        lines: [`${session} will not take place. You have not been charged.`],
    }),
    bookingConfirmed: ({ session }) => ({
        subject: 'Your session is confirmed',
        lines: [`${session} is confirmed.`],
    }),
    bookingReminder: ({ session }) => ({
        subject: 'A reminder of your session',
        lines: [`${session} is coming up. See you there.`],
    }),
    creditsExpiring: ({ count, validUntil }) => ({
        subject: 'Your credits expire soon',
        lines: [
            `${count === 1 ? '1 credit expires' : `${count} credits expire`} on ${formatInstant(validUntil, 'UTC', DAY_FORMAT)}.`,
            'Book in the Kettlebook app before then.',
        ],
    }),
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
export const composeNotificationMail = ({ kind, details }, { user, timezone, isMandatory }) => {
    const session = details.start && describeSession(details, timezone);
    const { subject, lines } = TEMPLATES[kind]({ ...details, session });
    return {
        subject,
        paragraphs: [`Hello ${user.name},`, ...lines, !isMandatory && OPT_OUT_ADVICE].filter(
            Boolean,
        ),
    };
};
