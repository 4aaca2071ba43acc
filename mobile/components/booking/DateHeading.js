import { MAX_DATE, MIN_DATE } from '@kettlebook/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../src/hooks/useGym';
import { useServices } from '../../src/services';
import { formatLongDate } from '../../src/utils/formatting';
import AppButton from '../ui/AppButton';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';

/** The selected date in words. With `onSelect`, it has buttons for today and for any other date. */
const DateHeading = ({ date, minDate = MIN_DATE, maxDate = MAX_DATE, onSelect }) => {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices();
    const today = useToday();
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
                        <Row gap={0}>
                            {date !== today && (
                                <AppButton
                                    variant="text"
                                    isCompact
                                    label={t('book.today')}
                                    accessibilityLabel={t('bookings.goToToday')}
                                    onPress={() => onSelect(today)}
                                />
                            )}
                            <IconAction
                                icon="calendar-search"
                                color="primary"
                                label={t('bookings.chooseDate')}
                                onPress={() => setIsPickerOpen(true)}
                            />
                        </Row>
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
