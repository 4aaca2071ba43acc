import { BOOKING_DAY_COUNT, listDates } from '@kettlebook/domain';
import { useState } from 'react';
import { useToday } from './useGym';

/** The state of a DateStrip. Selecting a date outside the strip restarts it from that date. */
export const useDateStrip = () => {
    const today = useToday();
    const [selection, setSelection] = useState({});
    // A selection made on an earlier day is dropped, so an app left open moves on at midnight.
    const { firstDate = today, date } = selection.madeOn === today ? selection : {};
    const dates = listDates(firstDate, BOOKING_DAY_COUNT);

    return {
        dates,
        selectedDate: date ?? today,
        hasSelection: Boolean(date),
        onSelect: newDate =>
            setSelection({
                madeOn: today,
                date: newDate,
                firstDate: dates.includes(newDate) ? firstDate : newDate,
            }),
    };
};
