import { useQueryClient } from '@tanstack/react-query';
import { toServerTime } from '../store/clockStore';

/** @returns {number | null} When a query last received data, restored ones included. */
export const useLastSyncTime = () => {
    const queries = useQueryClient().getQueryCache().getAll();
    const lastUpdatedAt = Math.max(0, ...queries.map(query => query.state.dataUpdatedAt));
    return lastUpdatedAt > 0 ? toServerTime(lastUpdatedAt) : null;
};
