import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, run as runJobQueue } from 'graphile-worker';
import { createPool } from '../../database/pool.js';
import { unlockJobs } from '../models/jobs.js';
import { CRONTAB, createTaskList } from './index.js';

const CONCURRENCY = 3;
// One connection per worker, one for LISTEN and one for the cron schedule.
const POOL_SIZE = CONCURRENCY + 2;
const RESTART_DELAY_MS = 1000;
const PINO_LEVEL_BY_QUEUE_LEVEL = {
    error: 'error',
    warning: 'warn',
    info: 'debug',
    debug: 'debug',
};

/** The runner stops itself after some database errors, so it is restarted until `stopSignal` aborts. */
const superviseRunner = async (options, { db, logger, stopSignal }) => {
    const stopPromise = once(stopSignal, 'abort');
    let workerPoolId;
    const events = new EventEmitter().on('pool:create', ({ workerPool }) => {
        workerPoolId = workerPool.id;
    });
    while (!stopSignal.aborted) {
        try {
            // The previous runner's jobs would otherwise stay locked for 4 hours.
            if (workerPoolId) {
                await unlockJobs(db, workerPoolId);
            }
            const runner = await runJobQueue({ ...options, events });
            await Promise.race([runner.promise, stopPromise]);
            // Rejects if the runner has already stopped itself.
            await runner.stop();
        } catch (error) {
            logger.warn({ err: error }, 'Job runner stopped');
            await sleep(RESTART_DELAY_MS);
        }
    }
};

/** Runs queued and scheduled jobs until `stop` is called. */
export const startWorker = dependencies => {
    const { config, db, logger } = dependencies;
    const pgPool = createPool(config.databaseUrl, { logger, size: POOL_SIZE });
    const options = {
        pgPool,
        concurrency: CONCURRENCY,
        crontab: CRONTAB,
        taskList: createTaskList(dependencies),
        noHandleSignals: true,
        logger: new Logger(
            () => (level, message) => logger[PINO_LEVEL_BY_QUEUE_LEVEL[level]](message),
        ),
        // Without batching, a job's outcome is written once, and a failure of that write ends the process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };

    const stopController = new AbortController();
    const supervisorPromise = superviseRunner(options, {
        db,
        logger,
        stopSignal: stopController.signal,
    });
    return {
        stop: async () => {
            stopController.abort();
            await supervisorPromise;
            await pgPool.end();
        },
    };
};
