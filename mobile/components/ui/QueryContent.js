import { useTranslation } from 'react-i18next';
import { useDisplayableData } from '../../src/hooks/useDisplayableData';
import { useIsOffline } from '../../src/store/connectionStore';
import { describeError } from '../../src/utils/requestError';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';

/** Renders `children(query.data)`, or the loading, offline or error state. */
const QueryContent = ({ query, skeletonRowCount, children }) => {
    const { t } = useTranslation();
    const isOffline = useIsOffline();
    const data = useDisplayableData(query);

    if (data !== undefined) {
        return children(data);
    }
    if (isOffline) {
        return (
            <EmptyState
                icon="cloud-off-outline"
                tone="muted"
                title={t('common.needsConnection')}
                message={t('common.needsConnectionHint')}
            />
        );
    }
    if (query.error && !query.isFetching) {
        return (
            <EmptyState
                icon="alert-circle-outline"
                tone="error"
                title={t('common.loadFailed')}
                message={describeError(query.error, t)}
                action={{ label: t('common.retry'), onPress: query.refetch }}
            />
        );
    }
    return <Skeleton rowCount={skeletonRowCount} />;
};

export default QueryContent;
