import sql from 'sql-template-tag';

/**
 * The job runs only if the transaction commits.
 * @param {string} jobName A key of JOBS in jobs/index.js.
 * @param {object} payload Ids only, because a queued job is visible in a database dump.
 * @param {string} [jobKey] Replaces any pending job with the same key.
 */
export const enqueueJob = (db, jobName, payload, jobKey) =>
    db.enqueue(sql`
        SELECT FROM graphile_worker.add_job(
            ${jobName}, ${JSON.stringify(payload)}, job_key => ${jobKey})`);

// The queue runs lower numbers first and defaults to 0, so a reset code never waits for a backlog.
const BULK_PRIORITY = 10;

/** @param {{payload: object, runAt: Date}[]} jobs */
export const enqueueBulkJobs = (db, jobName, jobs) =>
    db.execute(sql`
        SELECT FROM graphile_worker.add_jobs(ARRAY(
            SELECT job FROM json_populate_recordset(NULL::graphile_worker.job_spec, ${JSON.stringify(
                jobs.map(({ payload, runAt }) => ({
                    identifier: jobName,
                    payload,
                    run_at: runAt,
                    priority: BULK_PRIORITY,
                })),
            )}) AS job))`);

export const unlockJobs = (db, workerPoolId) =>
    db.execute(sql`SELECT graphile_worker.force_unlock_workers(${[workerPoolId]})`);
