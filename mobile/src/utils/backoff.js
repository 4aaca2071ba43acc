const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 20000;

/** Exponential backoff with jitter, so that phones do not all return at once after an outage. */
export const getRetryDelayMs = failureCount => {
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS);
    return delayMs / 2 + (Math.random() * delayMs) / 2;
};
