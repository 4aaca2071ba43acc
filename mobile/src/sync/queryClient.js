import { QueryClient } from '@tanstack/react-query';

// Live events mark data stale sooner. This bounds what only the passing of time changes.
const STALE_TIME_MS = 60000;

export const createQueryClient = () =>
    new QueryClient({
        defaultOptions: {
            queries: {
                staleTime: STALE_TIME_MS,
                // Synced data stays readable offline, however old it is.
                gcTime: Infinity,
                retry: false,
                refetchOnReconnect: 'always',
                refetchOnWindowFocus: 'always',
            },
            // A write is never paused and replayed, and its variables are not retained.
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
