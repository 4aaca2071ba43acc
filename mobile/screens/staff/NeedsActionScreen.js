import { useTranslation } from 'react-i18next';
import StaffBookingCard from '../../components/staff/StaffBookingCard';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import { useBookings } from '../../src/hooks/bookings';

const NeedsActionScreen = () => {
    const { t } = useTranslation();
    const bookingsQuery = useBookings({ scope: 'needsAction' });

    return (
        <Screen title={t('today.needsAction')}>
            <QueryList
                query={bookingsQuery}
                renderItem={booking => <StaffBookingCard booking={booking} hasDate />}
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
