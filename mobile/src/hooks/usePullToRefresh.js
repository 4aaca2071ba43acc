import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useIsOffline } from '../store/connectionStore';
import { invalidateEverything } from '../sync/invalidation';

/** RefreshControl props. The spinner shows only for a pull, not for background refetches. */
export const usePullToRefresh = () => {
    const queryClient = useQueryClient();
    const { colors } = useTheme();
    const isOffline = useIsOffline();
    const [isRefreshing, setIsRefreshing] = useState(false);

    const onRefresh = async () => {
        setIsRefreshing(true);
        await invalidateEverything(queryClient);
        setIsRefreshing(false);
    };

    return {
        // Offline, a refetch is paused until the connection returns.
        refreshing: isRefreshing && !isOffline,
        onRefresh,
        tintColor: colors.primary,
        colors: [colors.primary],
        progressBackgroundColor: colors.card,
    };
};
