import sql from 'sql-template-tag';
import { lockSchedule } from '../../app/models/scheduleLocks.js';
import { waitUntil } from './waitUntil.js';

/** @param {'advisory' | 'relation'} lockType */
export const waitForBlockedQuery = (db, lockType) =>
    waitUntil(() =>
        db.queryRow(sql`
            SELECT FROM pg_stat_activity
            WHERE datname = current_database() AND wait_event = ${lockType}`),
    );

/**
 * Blocks a schedule write inside its transaction, calls `whileBlocked`, then releases the write.
 * @returns {Promise<import('./apiClient.js').ApiResponse>} The response to `sendRequest`.
 */
export const sendBlockedRequest = async (db, { sendRequest, whileBlocked }) => {
    let responsePromise;
    await db.runTransaction(async transaction => {
        await lockSchedule(transaction, { wholeGym: true });
        responsePromise = sendRequest();
        await waitForBlockedQuery(db, 'advisory');
        await whileBlocked();
    });
    return responsePromise;
};
