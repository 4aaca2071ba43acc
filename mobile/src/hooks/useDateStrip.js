import { BOOKING_DAY_COUNT, addDays, listDates } from '@kettlebook/domain';
import { useState } from 'react';
import { useToday } from './useGym';

/** The state of a DateStrip. Selecting a date outside the strip restarts it from that date. */
export const useDateStrip = ({ initialDate, pastDayCount = 0 } = {}) => {
    const today = useToday();
    const defaultDates = listDates(addDays(today, -pastDayCount), pastDayCount + BOOKING_DAY_COUNT);

    const createSelection = (date, currentDates) => ({
        selectionDate: today,
        date,
        dates:
            [defaultDates, currentDates].find(dates => dates.includes(date)) ??
            listDates(date, BOOKING_DAY_COUNT),
    });

    const [selection, setSelection] = useState(() =>
        initialDate >= today ? createSelection(initialDate, defaultDates) : {},
    );
    // A selection made on an earlier day is dropped, so an app left open moves on at midnight.
    const { dates = defaultDates, date } = selection.selectionDate === today ? selection : {};

    return {
        dates,
        selectedDate: date ?? today,
        hasSelection: Boolean(date),
        onSelect: newDate => setSelection(createSelection(newDate, dates)),
    };
};
