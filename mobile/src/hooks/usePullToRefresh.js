import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import { useIsOffline } from '../store/connectionStore';

/** RefreshControl props. The spinner shows only for a pull, not for background refetches. */
export const usePullToRefresh = refetch => {
    const { colors } = useTheme();
    const isOffline = useIsOffline();
    const [isRefreshing, setIsRefreshing] = useState(false);

    const onRefresh = async () => {
        setIsRefreshing(true);
        await refetch();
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
