import { useIsOffline } from '../store/connectionStore';
import { hasOfflineData } from '../utils/requestError';

/** The query's data or undefined. Online, data whose refetch failed may be wrong, so it is withheld. */
export const useDisplayableData = query => {
    const isOffline = useIsOffline();
    const hasFailed = query.error && query.error.code !== 'OFFLINE';
    return hasOfflineData(query) && (isOffline || !hasFailed) ? query.data : undefined;
};
