import { getWindowConflict } from '@kettlebook/domain';
import { useTranslation } from 'react-i18next';
import SessionSummary from '../../components/booking/SessionSummary';
import RosterActions from '../../components/staff/RosterActions';
import RosterCard from '../../components/staff/RosterCard';
import WindowWaitlist from '../../components/staff/WindowWaitlist';
import Callout from '../../components/ui/Callout';
import Card from '../../components/ui/Card';
import DetailRow from '../../components/ui/DetailRow';
import QueryError from '../../components/ui/QueryError';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import { useBookings } from '../../src/hooks/bookings';
import { useGroupWindow } from '../../src/hooks/groupWindows';

const RosterScreen = ({ route }) => {
    const { t } = useTranslation();
    const windowQuery = useGroupWindow(route.params.groupWindow);
    const groupWindow = windowQuery.data;
    const { id, bookedCount, capacity, cancelled, suspended } = groupWindow;
    // A booking links here with only the fields that it shares with its window.
    const isLoaded = capacity !== undefined;
    const bookingsQuery = useBookings({ groupWindowId: id });

    const header = (
        <Card>
            <SessionSummary session={groupWindow} />
            {isLoaded && (
                <DetailRow
                    icon="account-multiple-outline"
                    text={t('windows.booked', { bookedCount, capacity })}
                />
            )}
            <QueryError query={windowQuery} />
            {suspended && <Callout tone="warning" message={t('windows.suspendedHint')} />}
            {cancelled && <Callout tone="warning" message={t('windows.isCancelled')} />}
            {isLoaded && !cancelled && (
                <RosterActions groupWindow={groupWindow} bookingsQuery={bookingsQuery} />
            )}
        </Card>
    );

    return (
        <Screen title={t('windows.roster')}>
            <QueryList
                query={bookingsQuery}
                renderItem={booking => <RosterCard booking={booking} />}
                header={header}
                footer={
                    <WindowWaitlist
                        groupWindow={groupWindow}
                        hasFreeCapacity={isLoaded && !getWindowConflict(groupWindow)}
                    />
                }
                empty={{
                    icon: 'account-group-outline',
                    title: t(cancelled ? 'bookings.empty' : 'windows.emptyRoster'),
                    message: cancelled ? undefined : t('windows.emptyRosterHint'),
                }}
            />
        </Screen>
    );
};

export default RosterScreen;
