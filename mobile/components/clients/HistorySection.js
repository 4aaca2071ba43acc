import { useTranslation } from 'react-i18next';
import { useBookings } from '../../src/hooks/bookings';
import BookingCard from '../booking/BookingCard';
import QueryList from '../ui/QueryList';

const HistorySection = ({ member, tabs }) => {
    const { t } = useTranslation();
    const bookingsQuery = useBookings({ memberId: member.id });

    return (
        <QueryList
            query={bookingsQuery}
            renderItem={booking => <BookingCard booking={booking} />}
            header={tabs}
            empty={{
                icon: 'history',
                title: t('sessions.empty.all'),
                message: t('clients.noHistoryHint'),
            }}
        />
    );
};

export default HistorySection;
