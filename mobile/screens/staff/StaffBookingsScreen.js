import { BOOKING_STATUSES, DAYS_PER_WEEK } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import DateHeading from '../../components/booking/DateHeading';
import DateStrip from '../../components/booking/DateStrip';
import AgendaCard from '../../components/staff/AgendaCard';
import ChoiceChips from '../../components/ui/ChoiceChips';
import QueryList from '../../components/ui/QueryList';
import Screen from '../../components/ui/Screen';
import { createTranslatedOptions } from '../../src/forms/translatedOptions';
import { useStaffBookings } from '../../src/hooks/bookings';
import { useAgenda } from '../../src/hooks/useAgenda';
import { useDateStrip } from '../../src/hooks/useDateStrip';
import { useDisplayableData } from '../../src/hooks/useDisplayableData';
import { PAGE_PADDING } from '../../src/theme';

const StaffBookingsScreen = ({ route }) => {
    const { t } = useTranslation();
    const strip = useDateStrip({ initialDate: route.params?.date, pastDayCount: DAYS_PER_WEEK });
    const [status, setStatus] = useState(undefined);
    const bookingsQuery = useStaffBookings({ date: strip.selectedDate, status });
    const agendaQuery = useAgenda(bookingsQuery, strip.selectedDate);
    // The bookings stay usable when the windows cannot be loaded.
    const isAgendaAvailable = useDisplayableData(agendaQuery) || agendaQuery.isLoading;

    const statusOptions = [
        { value: undefined, label: t('bookings.anyStatus') },
        ...createTranslatedOptions(BOOKING_STATUSES, 'sessions.status', t),
    ];

    return (
        <Screen title={t('tabs.Bookings')}>
            <DateStrip {...strip} />
            <QueryList
                query={!status && isAgendaAvailable ? agendaQuery : bookingsQuery}
                renderItem={session => <AgendaCard session={session} />}
                header={
                    <>
                        <DateHeading date={strip.selectedDate} onSelect={strip.onSelect} />
                        <ScrollView
                            horizontal
                            showsHorizontalScrollIndicator={false}
                            style={styles.filters}
                            contentContainerStyle={styles.filtersContent}>
                            <ChoiceChips
                                label={t('bookings.status')}
                                options={statusOptions}
                                selectedValue={status}
                                onSelect={setStatus}
                                wrap={false}
                            />
                        </ScrollView>
                    </>
                }
                empty={{
                    icon: 'calendar-blank-outline',
                    title: t('bookings.empty'),
                    message: t('bookings.emptyHint'),
                }}
            />
        </Screen>
    );
};

const styles = StyleSheet.create({
    filters: { marginHorizontal: -PAGE_PADDING },
    filtersContent: { paddingHorizontal: PAGE_PADDING },
});

export default StaffBookingsScreen;
