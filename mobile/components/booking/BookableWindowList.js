import { canBookWithProvider, getRemainingCapacity, hasStarted } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../src/hooks/bookings';
import { useGroupWindows } from '../../src/hooks/groupWindows';
import { useGym } from '../../src/hooks/useGym';
import { useOwnWaitlist } from '../../src/hooks/waitlist';
import { useNow } from '../../src/store/clockStore';
import { useIsOffline } from '../../src/store/connectionStore';
import QueryList from '../ui/QueryList';
import GroupWindowCard from './GroupWindowCard';
import WaitlistControl from './WaitlistControl';

const BookableWindowList = ({
    date,
    isDateKnown,
    preloadedSessions,
    memberId,
    header,
    onSelect,
}) => {
    const { t } = useTranslation();
    const { user } = useGym();
    const now = useNow();
    const isOffline = useIsOffline();
    const windowsQuery = useGroupWindows(date, preloadedSessions);
    const { data: upcomingBookings = [] } = useBookings({
        scope: 'upcoming',
        type: 'group',
        memberId,
    });

    // Loaded with the windows, so that a full one shows the member's position at once.
    useOwnWaitlist();

    const isOffered = groupWindow =>
        !groupWindow.suspended &&
        !hasStarted(groupWindow, now) &&
        canBookWithProvider(user, groupWindow.providerId);

    const renderWindow = groupWindow => {
        const isFull = getRemainingCapacity(groupWindow) === 0;
        const isBooked = upcomingBookings.some(booking => booking.groupWindowId === groupWindow.id);
        return (
            <GroupWindowCard
                groupWindow={groupWindow}
                isBooked={isBooked}
                disabled={isOffline || isFull || isBooked}
                onPress={() => onSelect({ ...groupWindow, groupWindowId: groupWindow.id })}
                footer={
                    isFull &&
                    !isBooked && <WaitlistControl groupWindow={groupWindow} memberId={memberId} />
                }
            />
        );
    };

    const emptyState = {
        icon: 'account-group-outline',
        title: t('book.noWindows'),
        message: t('book.pickAnotherDay'),
    };

    return (
        <QueryList
            query={windowsQuery}
            items={windowsQuery.data?.filter(isOffered)}
            renderItem={renderWindow}
            header={header}
            empty={isDateKnown ? emptyState : undefined}
        />
    );
};

export default BookableWindowList;
