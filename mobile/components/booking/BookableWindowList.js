import { canBookWithProvider, hasStarted, isWindowFull } from '@kettlebook/domain';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useBookings } from '../../src/hooks/bookings';
import { useGroupWindows } from '../../src/hooks/groupWindows';
import { useGym } from '../../src/hooks/useGym';
import { useMemberWaitlist } from '../../src/hooks/waitlist';
import { useNow } from '../../src/store/clockStore';
import { useIsOffline } from '../../src/store/connectionStore';
import QueryList from '../ui/QueryList';
import GroupWindowCard from './GroupWindowCard';
import WaitlistControl from './WaitlistControl';

const BookableWindowList = ({ date, isDateKnown, preloadedSessions, member, header, onSelect }) => {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { user } = useGym();
    const now = useNow();
    const isOffline = useIsOffline();
    const windowsQuery = useGroupWindows(date, preloadedSessions);
    const { data: upcomingBookings = [] } = useBookings({
        scope: 'upcoming',
        type: 'group',
        memberId: member?.id,
    });
    const { data: waitlistEntries = [] } = useMemberWaitlist(member?.id);

    const isOffered = groupWindow =>
        !groupWindow.suspended &&
        !hasStarted(groupWindow, now) &&
        canBookWithProvider(user, groupWindow.providerId);

    const renderWindow = groupWindow => {
        const isOfWindow = ({ groupWindowId }) => groupWindowId === groupWindow.id;
        const booking = upcomingBookings.find(isOfWindow);
        if (booking) {
            const openBooking = () => navigation.push('Booking', { id: booking.id, booking });
            return <GroupWindowCard groupWindow={groupWindow} isBooked onPress={openBooking} />;
        }

        const isFull = isWindowFull(groupWindow);
        return (
            <GroupWindowCard
                groupWindow={groupWindow}
                disabled={isOffline || isFull}
                onPress={() => onSelect({ ...groupWindow, groupWindowId: groupWindow.id })}
                footer={
                    isFull && (
                        <WaitlistControl
                            groupWindow={groupWindow}
                            member={member}
                            entry={waitlistEntries.find(isOfWindow)}
                        />
                    )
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
