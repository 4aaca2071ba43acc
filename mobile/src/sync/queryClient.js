import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { RequestError, isAccessError } from '../utils/requestError';

// Live events mark data stale sooner. This bounds what only the passing of time changes.
const STALE_TIME_MS = 60000;

export const createQueryClient = crashReporter => {
    const reportError = error => {
        if (!(error instanceof RequestError) || error.code === 'INTERNAL') {
            crashReporter.recordError(error);
        }
    };

    const handleQueryError = (error, query) => {
        reportError(error);
        // Data that the server now refuses must not stay readable offline.
        if (isAccessError(error) && query.meta?.persistence) {
            query.setState({ data: undefined });
        }
    };

    return new QueryClient({
        queryCache: new QueryCache({ onError: handleQueryError }),
        mutationCache: new MutationCache({ onError: reportError }),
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
};
