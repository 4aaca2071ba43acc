import { DATE_FORMAT } from '@kettlebook/domain';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

// The native picker takes a Date in the phone's zone. No daylight saving change skips these times.
const toLocalDate = (mode, value) =>
    moment(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`).toDate();

const toValue = (mode, date) => moment(date).format(mode === 'date' ? DATE_FORMAT : 'HH:mm');

/** @type {import('../dateTimePicker').DateTimePicker} */
const DeviceDateTimePicker = ({
    mode,
    isVisible,
    value,
    minDate,
    maxDate,
    onConfirm,
    onCancel,
}) => {
    const { t } = useTranslation();
    // Without minimumDate, Android's picker stops at 1970.
    const dateLimits = mode === 'date' && {
        minimumDate: moment(minDate).toDate(),
        maximumDate: moment(maxDate).endOf('day').toDate(),
    };

    return (
        <DateTimePickerModal
            mode={mode}
            isVisible={isVisible}
            date={toLocalDate(mode, value)}
            {...dateLimits}
            is24Hour
            cancelTextIOS={t('common.notNow')}
            confirmTextIOS={t('common.done')}
            onConfirm={date => onConfirm(toValue(mode, date))}
            onCancel={onCancel}
        />
    );
};

export default DeviceDateTimePicker;
