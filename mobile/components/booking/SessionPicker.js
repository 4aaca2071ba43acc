import { getLastBookableDate, isMember } from '@kettlebook/domain';
import { useBookingDays } from '../../src/hooks/providers';
import { useDateStrip } from '../../src/hooks/useDateStrip';
import { useGym, useToday } from '../../src/hooks/useGym';
import BookableWindowList from './BookableWindowList';
import DateHeading from './DateHeading';
import DateStrip from './DateStrip';
import SlotList from './SlotList';

/** The date strip over the day's slots or, without `provider`, its group windows. */
const SessionPicker = ({ provider, initialDate, member, onSelect }) => {
    const { user } = useGym();
    const today = useToday();
    const maxDate = getLastBookableDate(user, today);
    const strip = useDateStrip({ initialDate: initialDate <= maxDate ? initialDate : undefined });
    const date = strip.selectedDate;

    const daysQuery = useBookingDays({ providerId: provider?.id, from: strip.dates[0] });
    const days = daysQuery.data;
    const availableDates = days?.filter(day => day.freeCount > 0).map(day => day.date);
    // Selected once, so that the list does not jump to another day when the last slot is taken.
    if (!strip.hasSelection && availableDates?.length > 0) {
        strip.onSelect(availableDates[0]);
    }

    const listProps = {
        date,
        isDateKnown: strip.hasSelection || !daysQuery.isLoading,
        preloadedSessions: days?.find(day => day.date === date)?.sessions,
        onSelect,
        header: (
            <DateHeading
                date={date}
                minDate={today}
                maxDate={maxDate}
                onSelect={isMember(user) ? undefined : strip.onSelect}
            />
        ),
    };

    return (
        <>
            <DateStrip {...strip} availableDates={availableDates} />
            {provider ? (
                <SlotList {...listProps} provider={provider} />
            ) : (
                <BookableWindowList {...listProps} member={member} />
            )}
        </>
    );
};

export default SessionPicker;
