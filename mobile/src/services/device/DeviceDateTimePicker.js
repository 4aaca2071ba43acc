import { DATE_FORMAT } from '@kettlebook/domain';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import DateTimePickerModal from 'react-native-modal-datetime-picker';

// The native picker takes a Date in the phone's zone. No daylight saving change skips these times.
const toLocalDate = (mode, value) =>
    moment(mode === 'date' ? `${value}T12:00` : `2001-01-15T${value}`).toDate();

const toValue = (mode, date) => moment(date).format(mode === 'date' ? DATE_FORMAT : 'HH:mm');

const clampDate = (date, minDate, maxDate) => {
    if (date < minDate) {
        return minDate;
    }
    return date > maxDate ? maxDate : date;
};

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
    // iOS shows the nearest allowed date, but confirms the initial one unless a wheel moves.
    const initialValue = mode === 'date' ? clampDate(value, minDate, maxDate) : value;
    // Without minimumDate, Android's picker stops at 1970.
    const dateLimits = mode === 'date' && {
        minimumDate: moment(minDate).toDate(),
        maximumDate: moment(maxDate).endOf('day').toDate(),
    };

    return (
        <DateTimePickerModal
            mode={mode}
            isVisible={isVisible}
            date={toLocalDate(mode, initialValue)}
            {...dateLimits}
            is24Hour
            // iOS ignores is24Hour, and takes the clock and the date order from the locale.
            locale="en_GB"
            cancelTextIOS={t('common.notNow')}
            confirmTextIOS={t('common.done')}
            onConfirm={date => onConfirm(toValue(mode, date))}
            onCancel={onCancel}
        />
    );
};

export default DeviceDateTimePicker;
