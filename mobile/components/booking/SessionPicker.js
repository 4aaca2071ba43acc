import { BOOKING_DAY_COUNT, listDates } from '@kettlebook/domain';
import { useState } from 'react';
import { useBookingDays } from '../../src/hooks/providers';
import { useToday } from '../../src/hooks/useGym';
import { formatLongDate } from '../../src/utils/formatting';
import SectionTitle from '../ui/SectionTitle';
import BookableWindowList from './BookableWindowList';
import DateStrip from './DateStrip';
import SlotList from './SlotList';

/** The date strip over the day's slots or, without `provider`, its group windows. */
const SessionPicker = ({ provider, onSelect }) => {
    const today = useToday();
    const [chosenDate, setChosenDate] = useState(null);

    const dates = listDates(today, BOOKING_DAY_COUNT);
    const { data: days } = useBookingDays({ providerId: provider?.id, from: dates[0] });
    const datesWithRoom = days?.filter(day => day.freeCount > 0).map(day => day.date);

    // Set once, so that the list does not jump to another day when the last slot is taken.
    if (!chosenDate && datesWithRoom?.length > 0) {
        setChosenDate(datesWithRoom[0]);
    }
    const date = dates.includes(chosenDate) ? chosenDate : dates[0];
    const header = <SectionTitle title={formatLongDate(date)} />;

    return (
        <>
            <DateStrip
                dates={dates}
                datesWithRoom={datesWithRoom}
                selectedDate={date}
                onSelect={setChosenDate}
            />
            {provider ? (
                <SlotList provider={provider} date={date} header={header} onSelect={onSelect} />
            ) : (
                <BookableWindowList date={date} header={header} onSelect={onSelect} />
            )}
        </>
    );
};

export default SessionPicker;
