import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import BookingCard from '../../components/booking/BookingCard';
import OwnWaitlist from '../../components/booking/OwnWaitlist';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { useBookings } from '../../src/hooks/bookings';

const SCOPES = ['upcoming', 'past', 'all'];

const MySessionsScreen = ({ navigation }) => {
    const { t } = useTranslation();
    const [scope, setScope] = useState('upcoming');
    const bookingsQuery = useBookings({ scope });

    return (
        <Screen title={t('tabs.Sessions')}>
            <QueryList
                query={bookingsQuery}
                renderItem={booking => <BookingCard booking={booking} />}
                header={
                    <>
                        <SegmentedTabs
                            values={SCOPES}
                            selectedValue={scope}
                            getLabel={value => t(`sessions.scope.${value}`)}
                            onSelect={setScope}
                        />
                        {scope === 'upcoming' && <OwnWaitlist />}
                    </>
                }
                empty={{
                    icon: 'calendar-blank-outline',
                    title: t(`sessions.empty.${scope}`),
                    message: t('sessions.emptyHint'),
                    action: {
                        label: t('sessions.bookSession'),
                        onPress: () => navigation.navigate('BookTab'),
                    },
                }}
            />
        </Screen>
    );
};

export default MySessionsScreen;
