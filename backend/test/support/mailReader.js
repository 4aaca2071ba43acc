import sql from 'sql-template-tag';
import { waitUntil } from './waitUntil.js';

const CODE_PATTERN = /^\d{8}$/m;

export const createMailReader = (db, inbox) => {
    const waitForJobs = () =>
        waitUntil(async () => !(await db.queryRow(sql`SELECT FROM graphile_worker.jobs LIMIT 1`)));

    /** Waits for the job queue to drain, so an empty result means that nothing was sent. */
    const readMail = async address => {
        await waitForJobs();
        return inbox.messages.filter(message => message.to === address);
    };

    const readLatestCode = async address =>
        (await readMail(address)).at(-1).text.match(CODE_PATTERN)[0];

    return { waitForJobs, readMail, readLatestCode };
};
