import sql from 'sql-template-tag';
import { startMailInbox } from '../../dev/mailInbox.js';
import { waitUntil } from './waitUntil.js';

export const waitForFailedJob = gym =>
    waitUntil(() =>
        gym.db.queryRow(sql`SELECT FROM graphile_worker.jobs WHERE last_error IS NOT NULL`),
    );

/** Stops the SMTP server while `work` runs, then restarts it and makes the failed jobs due. */
export const runDuringSmtpOutage = async (gym, work) => {
    await gym.inbox.stop();
    try {
        await work();
    } finally {
        Object.assign(gym.inbox, await startMailInbox(gym.inbox.port));
    }
    await gym.db.execute(sql`
        SELECT FROM graphile_worker.reschedule_jobs(
            ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`);
};
