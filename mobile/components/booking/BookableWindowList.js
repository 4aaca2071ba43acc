import { canBookWithProvider, getRemainingCapacity, hasStarted } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useGroupWindows } from '../../src/hooks/groupWindows';
import { useGym } from '../../src/hooks/useGym';
import { useNow } from '../../src/store/clockStore';
import { useIsOffline } from '../../src/store/connectionStore';
import QueryList from '../ui/QueryList';
import GroupWindowCard from './GroupWindowCard';

const BookableWindowList = ({ date, header, onSelect }) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const now = useNow();
    const isOffline = useIsOffline();
    const windowsQuery = useGroupWindows(date);

    const isOffered = groupWindow =>
        !groupWindow.suspended &&
        !hasStarted(groupWindow, now) &&
        canBookWithProvider(user, groupWindow.providerId);

    const renderWindow = groupWindow => (
        <GroupWindowCard
            groupWindow={groupWindow}
            disabled={isOffline || getRemainingCapacity(groupWindow) === 0}
            onPress={() => onSelect({ ...groupWindow, groupWindowId: groupWindow.id })}
        />
    );

    return (
        <QueryList
            query={windowsQuery}
            items={windowsQuery.data?.filter(isOffered)}
            renderItem={renderWindow}
            header={header}
            empty={{
                icon: 'account-group-outline',
                title: t('book.noWindows'),
                message: t('book.pickAnotherDay'),
            }}
        />
    );
};

export default BookableWindowList;
