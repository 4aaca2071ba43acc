import { useIsOffline } from '../store/connectionStore';
import { hasQueryFailed, isAccessError } from '../utils/requestError';

/** The query's data or undefined. Online, data whose refetch failed may be wrong, so it is withheld. */
export const useDisplayableData = query => {
    const isOffline = useIsOffline();
    const isWithheld = isOffline ? isAccessError(query.error) : hasQueryFailed(query);
    return isWithheld ? undefined : query.data;
};
