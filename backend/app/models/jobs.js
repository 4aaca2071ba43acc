import sql from 'sql-template-tag';

/**
 * The job runs only if the transaction commits.
 * @param {string} jobName A key of JOBS in jobs/worker.js.
 * @param {object} payload Ids only, because a queued job is visible in a database dump.
 * @param {string} [jobKey] Replaces any pending job with the same key.
 */
export const enqueueJob = (db, jobName, payload, jobKey) =>
    db.execute(sql`
        SELECT FROM graphile_worker.add_job(
            ${jobName}, ${JSON.stringify(payload)}, job_key => ${jobKey})`);
