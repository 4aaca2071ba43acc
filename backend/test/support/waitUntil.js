import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
// Only bounds a test that would otherwise hang.
const TIMEOUT_MS = 60000;

/** Polls `getResult` and returns its first truthy result. */
export const waitUntil = async getResult => {
    const timeoutSignal = AbortSignal.timeout(TIMEOUT_MS);
    while (!timeoutSignal.aborted) {
        const result = await getResult();
        if (result) {
            return result;
        }
        await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`Condition was still false after ${TIMEOUT_MS} ms: ${getResult}`);
};
