import { loadSystemContext } from '../context.js';
import { renderMail } from '../mail/layout.js';
import { sendEmailChangeCode, sendInvitation, sendResetCode } from './accountMail.js';
import { deleteExpiredRecords } from './cleanup.js';
import { sendNotificationMail } from './notificationMail.js';
import { createScheduledNotifications } from './scheduledNotifications.js';

/** Each job takes its payload and a Context with `sendMail(to, content)`. It is retried if it throws. */
const JOBS = {
    sendInvitation,
    sendResetCode,
    sendEmailChangeCode,
    sendNotificationMail,
    createScheduledNotifications,
    deleteExpiredRecords,
};

export const CRONTAB = `
*/15 * * * * createScheduledNotifications
0 3 * * * deleteExpiredRecords`;

const DEFAULT_GYM_NAME = 'Kettlebook';

const createTask = (job, dependencies) => async payload => {
    const context = await loadSystemContext(dependencies);
    // `create-account` can run before `create-staff` has created the settings.
    const gymName = context.settings?.name ?? DEFAULT_GYM_NAME;
    const sendMail = (to, content) =>
        dependencies.mailer.send({ to, ...renderMail(content, gymName) });
    await job(payload, { ...context, sendMail });
};

export const createTaskList = dependencies =>
    Object.fromEntries(
        Object.entries(JOBS).map(([name, job]) => [name, createTask(job, dependencies)]),
    );
