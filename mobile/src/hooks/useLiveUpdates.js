import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openLiveSocket } from '../api/liveSocket';
import { useServices } from '../services';
import { useIsInBackground, useIsOffline } from '../store/connectionStore';
import { invalidateEverything } from '../sync/invalidation';
import { createLiveEventHandler } from '../sync/liveInvalidation';

/** Refetches what other devices change, while the app is online and in the foreground. */
export const useLiveUpdates = () => {
    const { apiUrl } = useServices();
    const queryClient = useQueryClient();
    const isOffline = useIsOffline();
    const isInBackground = useIsInBackground();

    useEffect(() => {
        if (isOffline || isInBackground) {
            return undefined;
        }
        return openLiveSocket(apiUrl, {
            onReady: () => invalidateEverything(queryClient),
            onEvent: createLiveEventHandler(queryClient),
            // An API call reveals the cause: it refreshes the token, signs out or goes offline.
            onInterrupted: () => queryClient.invalidateQueries({ queryKey: ['profile'] }),
        });
    }, [apiUrl, queryClient, isOffline, isInBackground]);
};
