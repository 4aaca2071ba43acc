import { Logger, run as runJobQueue } from 'graphile-worker';
import { createPool } from '../../database/connection.js';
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

const CRONTAB = `
*/15 * * * * createScheduledNotifications
0 3 * * * deleteExpiredRecords`;
const CONCURRENCY = 4;
const DEFAULT_GYM_NAME = 'Kettlebook';
const PINO_LEVEL_BY_QUEUE_LEVEL = {
    error: 'error',
    warning: 'warn',
    info: 'debug',
    debug: 'debug',
};

const createTask = (job, dependencies) => async payload => {
    const context = await loadSystemContext(dependencies);
    // `create-account` can run before `create-staff` has created the settings.
    const gymName = context.settings?.name ?? DEFAULT_GYM_NAME;
    const sendMail = (to, content) =>
        dependencies.mailer.send({ to, ...renderMail(content, gymName) });
    await job(payload, { ...context, sendMail });
};

export const startWorker = async dependencies => {
    const { config, logger } = dependencies;
    // The queue holds one connection for LISTEN, so it does not share the request pool.
    const pgPool = createPool(config.databaseUrl, { logger, size: CONCURRENCY });
    const runner = await runJobQueue({
        pgPool,
        concurrency: CONCURRENCY,
        crontab: CRONTAB,
        noHandleSignals: true,
        logger: new Logger(
            () => (level, message) => logger[PINO_LEVEL_BY_QUEUE_LEVEL[level]](message),
        ),
        taskList: Object.fromEntries(
            Object.entries(JOBS).map(([name, job]) => [name, createTask(job, dependencies)]),
        ),
    });
    return {
        stop: async () => {
            await runner.stop();
            await pgPool.end();
        },
    };
};
