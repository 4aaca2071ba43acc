import { invalidateChanges } from './invalidation';

const BATCH_DELAY_MS = 100;

/**
 * Returns the handler for live events. It collects the events that arrive during a refetch, so a
 * burst causes one further refetch and cannot keep restarting the first.
 */
export const createLiveEventHandler = queryClient => {
    const pendingChanges = [];
    let isScheduled = false;

    const applyPendingChanges = async () => {
        while (pendingChanges.length > 0) {
            await invalidateChanges(queryClient, pendingChanges.splice(0));
        }
        isScheduled = false;
    };

    return ({ type, providerId }) => {
        pendingChanges.push({ name: type.replace('.changed', ''), providerId });
        if (!isScheduled) {
            isScheduled = true;
            setTimeout(applyPendingChanges, BATCH_DELAY_MS);
        }
    };
};
