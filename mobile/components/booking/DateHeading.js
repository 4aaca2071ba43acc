import { MAX_DATE, MIN_DATE } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../src/services';
import { formatLongDate } from '../../src/utils/formatting';
import IconAction from '../ui/IconAction';
import SectionTitle from '../ui/SectionTitle';

/** The selected date in words. With `onSelect`, it has a button that picks any other date. */
const DateHeading = ({ date, minDate = MIN_DATE, maxDate = MAX_DATE, onSelect }) => {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    const selectDate = pickedDate => {
        setIsPickerOpen(false);
        onSelect(pickedDate);
    };

    return (
        <>
            <SectionTitle
                title={formatLongDate(date)}
                trailing={
                    onSelect && (
                        <IconAction
                            icon="calendar-search"
                            color="primary"
                            label={t('bookings.chooseDate')}
                            onPress={() => setIsPickerOpen(true)}
                        />
                    )
                }
            />
            <DateTimePicker
                mode="date"
                isVisible={isPickerOpen}
                value={date}
                minDate={minDate}
                maxDate={maxDate}
                onConfirm={selectDate}
                onCancel={() => setIsPickerOpen(false)}
            />
        </>
    );
};

export default DateHeading;
