/** @jest-environment ./test/device/timezoneEnvironment.js */
/* global setSystemTimezone */
import { MAX_DATE, MIN_DATE } from '@kettlebook/domain';
import NativePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../src/i18n';
import DeviceDateTimePicker from '../../src/services/device/DeviceDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => () => null);
// Jest resolves only .ios.js files, so this selects the library's real modal by Platform.OS.
jest.mock('react-native-modal-datetime-picker', () => props => {
    const { OS } = require('react-native').Platform;
    const { DateTimePickerModal } = jest.requireActual(
        `react-native-modal-datetime-picker/src/DateTimePickerModal.${OS}`,
    );
    return <DateTimePickerModal {...props} />;
});

const getNativePicker = () => screen.UNSAFE_getByType(NativePicker);

const DRIVERS = {
    android: {
        selectDate: date => fireEvent(getNativePicker(), 'change', { type: 'set' }, date),
        dismissPicker: () => fireEvent(getNativePicker(), 'change', { type: 'dismissed' }),
    },
    ios: {
        selectDate: date => {
            fireEvent(getNativePicker(), 'change', { type: 'set' }, date);
            fireEvent.press(screen.getByText('Done'));
        },
        dismissPicker: () => fireEvent.press(screen.getByText('Not now')),
    },
};

const openPicker = props => {
    const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
    render(
        <DeviceDateTimePicker
            isVisible
            mode="date"
            value="2000-06-15"
            minDate={MIN_DATE}
            maxDate={MAX_DATE}
            {...callbacks}
            {...props}
        />,
    );
    return callbacks;
};

beforeEach(() => setSystemTimezone('America/Los_Angeles'));

test('setSystemTimezone changes the offset of local dates', () => {
    setSystemTimezone('Pacific/Tongatapu');

    expect(new Date(1990, 0, 1).toISOString()).toBe('1989-12-31T11:00:00.000Z');
});

describe.each(['android', 'ios'])('on %s', platform => {
    const { selectDate, dismissPicker } = DRIVERS[platform];

    beforeEach(() => {
        jest.replaceProperty(Platform, 'OS', platform);
    });

    test.each(['Pacific/Tongatapu', 'America/Los_Angeles'])(
        'a birthday is unchanged after two saves in %s',
        timezone => {
            setSystemTimezone(timezone);
            const saveUnchanged = value => {
                const { onConfirm } = openPicker({ value });
                expect(getNativePicker().props.value.toDateString()).toBe('Mon Jan 01 1990');
                selectDate(getNativePicker().props.value);
                return onConfirm.mock.lastCall[0];
            };

            expect(saveUnchanged(saveUnchanged('1990-01-01'))).toBe('1990-01-01');
        },
    );

    test('a birthday before 1970 can be picked', () => {
        const { onConfirm } = openPicker();
        expect(getNativePicker().props.minimumDate).toEqual(new Date(1900, 0, 1));

        selectDate(new Date(1958, 3, 12));

        expect(onConfirm).toHaveBeenCalledWith('1958-04-12');
    });

    test('the whole of maxDate is selectable', () => {
        openPicker({ maxDate: '2000-06-15' });

        expect(getNativePicker().props.maximumDate).toEqual(new Date(2000, 5, 15, 23, 59, 59, 999));
    });

    test('a time is confirmed on the 24-hour clock', () => {
        const { onConfirm } = openPicker({ mode: 'time', value: '09:00' });

        selectDate(new Date(2001, 0, 15, 18, 5));

        expect(onConfirm).toHaveBeenCalledWith('18:05');
    });

    test('02:30 is shown on the day that the phone skips that hour', () => {
        jest.setSystemTime(new Date(2027, 2, 14, 12));

        openPicker({ mode: 'time', value: '02:30' });

        expect(getNativePicker().props.value.toTimeString()).toMatch(/^02:30/);
    });

    test('dismissing confirms nothing', () => {
        const { onConfirm, onCancel } = openPicker();

        dismissPicker();

        expect(onCancel).toHaveBeenCalledTimes(1);
        expect(onConfirm).not.toHaveBeenCalled();
    });
});

test.each([
    ['2027-01-01', '2027-01-08'],
    ['2027-02-01', '2027-01-21'],
])('on ios, Done on the out-of-range value %s confirms %s', (value, expected) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const { onConfirm } = openPicker({ value, minDate: '2027-01-08', maxDate: '2027-01-21' });

    fireEvent.press(screen.getByText('Done'));

    expect(onConfirm).toHaveBeenCalledWith(expected);
});
