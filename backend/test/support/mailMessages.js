export const CANCELLATION_SUBJECT = 'Your session was cancelled';

/** @param {string} subject Without the gym's name, which prefixes every subject. */
export const readMailBySubject = async (gym, user, subject) =>
    (await gym.readMail(user.email)).filter(message => message.subject.endsWith(subject));
