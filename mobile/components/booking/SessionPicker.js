import { getLastBookableDate, isMember } from '@kettlebook/domain';
import { useBookingDays } from '../../src/hooks/providers';
import { useDateStrip } from '../../src/hooks/useDateStrip';
import { useGym, useToday } from '../../src/hooks/useGym';
import BookableWindowList from './BookableWindowList';
import DateHeading from './DateHeading';
import DateStrip from './DateStrip';
import SlotList from './SlotList';

/** The date strip over the day's slots or, without `provider`, its group windows. */
const SessionPicker = ({ provider, initialDate, memberId, onSelect }) => {
    const { user } = useGym();
    const today = useToday();
    const strip = useDateStrip();
    const date = strip.selectedDate;

    const { data: days } = useBookingDays({ providerId: provider?.id, from: strip.dates[0] });
    const datesWithRoom = days?.filter(day => day.freeCount > 0).map(day => day.date);
    // Selected once, so that the list does not jump to another day when the last slot is taken.
    if (!strip.hasSelection && datesWithRoom?.length > 0) {
        strip.onSelect(strip.dates.includes(initialDate) ? initialDate : datesWithRoom[0]);
    }

    const header = (
        <DateHeading
            date={date}
            minDate={today}
            maxDate={getLastBookableDate(user, today)}
            onSelect={isMember(user) ? undefined : strip.onSelect}
        />
    );

    return (
        <>
            <DateStrip {...strip} datesWithRoom={datesWithRoom} />
            {provider ? (
                <SlotList provider={provider} date={date} header={header} onSelect={onSelect} />
            ) : (
                <BookableWindowList
                    date={date}
                    memberId={memberId}
                    header={header}
                    onSelect={onSelect}
                />
            )}
        </>
    );
};

export default SessionPicker;
