import { useTranslation } from 'react-i18next';
import StaffBookingCard from '../../components/staff/StaffBookingCard';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import { useStaffBookings } from '../../src/hooks/bookings';

const NeedsActionScreen = () => {
    const { t } = useTranslation();
    const bookingsQuery = useStaffBookings({ scope: 'needsAction' });

    return (
        <Screen title={t('today.needsAction')}>
            <QueryList
                query={bookingsQuery}
                renderItem={booking => <StaffBookingCard booking={booking} showsDate />}
                empty={{
                    icon: 'check-all',
                    tone: 'success',
                    title: t('today.allDone'),
                    message: t('today.allDoneHint'),
                }}
            />
        </Screen>
    );
};

export default NeedsActionScreen;
