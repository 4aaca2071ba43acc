import { once } from 'node:events';
import sql from 'sql-template-tag';
import { createApp } from '../../app/createApp.js';

/** Inside a transaction: returns the result of `work` and discards its writes. */
const runAndRollBack = async (db, work) => {
    await db.execute(sql`SAVEPOINT dry_run`);
    const result = await work();
    await db.execute(sql`ROLLBACK TO SAVEPOINT dry_run`);
    return result;
};

/**
 * Serves the API on the gym's database, one request at a time. `runIsolated(sendRequest)` rolls
 * back what the request wrote, rate limit counters included, so every request sees the same records.
 */
export const startRollbackServer = async gym => {
    const db = {};
    const httpServer = createApp({ ...gym.dependencies, db }).listen(0, '127.0.0.1');
    await once(httpServer, 'listening');

    return {
        url: `http://127.0.0.1:${httpServer.address().port}`,
        runIsolated: sendRequest =>
            gym.db.runTransaction(transaction => {
                Object.assign(db, transaction, { runTransaction: work => work(transaction) });
                return runAndRollBack(transaction, sendRequest);
            }),
        stop: async () => {
            httpServer.closeAllConnections();
            await once(httpServer.close(), 'close');
        },
    };
};
