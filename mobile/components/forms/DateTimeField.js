import { MAX_DATE, MIN_DATE } from '@kettlebook/domain';
import { useContext, useImperativeHandle, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toClockTime, toEndTime } from '../../src/forms/timeOfDay';
import { useToday } from '../../src/hooks/useGym';
import { useServices } from '../../src/services';
import { formatDate } from '../../src/utils/formatting';
import Column from '../ui/Column';
import IconAction from '../ui/IconAction';
import Row from '../ui/Row';
import FieldFrame from './FieldFrame';
import { FormScrollContext } from './FormScrollView';
import PickerButton from './PickerButton';

const DEFAULT_TIME = '09:00';

/**
 * Holds a `YYYY-MM-DD` date or, with `mode="time"`, an `HH:mm` time; '' until one is chosen.
 * @param {{initialValue?: string}} props Where the picker opens while the field is empty.
 */
const DateTimeField = ({
    name,
    mode = 'date',
    isEndTime = false,
    initialValue,
    maxDate = MAX_DATE,
    onChange,
    ...frameProps
}) => {
    const { t } = useTranslation();
    const { DateTimePicker } = useServices();
    const today = useToday();
    const { field, fieldState } = useController({ name });
    const [isPickerOpen, setIsPickerOpen] = useState(false);
    const isDate = mode === 'date';

    // The form focuses its first invalid field. A picker has no focus, so it scrolls into view.
    const frameRef = useRef(null);
    const scrollToView = useContext(FormScrollContext);
    useImperativeHandle(field.ref, () => ({
        focus: () => frameRef.current && scrollToView(frameRef.current),
    }));

    const confirmValue = value => {
        setIsPickerOpen(false);
        onChange?.(value, field.value);
        field.onChange(isEndTime ? toEndTime(value) : value);
        field.onBlur();
    };

    return (
        <FieldFrame ref={frameRef} {...frameProps} error={fieldState.error}>
            <Row gap={4}>
                <Column fill>
                    <PickerButton
                        label={frameProps.label}
                        text={isDate && field.value ? formatDate(field.value) : field.value}
                        icon={isDate ? 'calendar-outline' : 'clock-outline'}
                        isInvalid={fieldState.invalid}
                        onPress={() => setIsPickerOpen(true)}
                    />
                </Column>
                {frameProps.isOptional && field.value ? (
                    <IconAction
                        icon="close"
                        label={t('common.clearField', { label: frameProps.label })}
                        onPress={() => field.onChange('')}
                    />
                ) : null}
            </Row>
            <DateTimePicker
                mode={mode}
                isVisible={isPickerOpen}
                value={toClockTime(field.value) || initialValue || (isDate ? today : DEFAULT_TIME)}
                minDate={MIN_DATE}
                maxDate={maxDate}
                onConfirm={confirmValue}
                onCancel={() => setIsPickerOpen(false)}
            />
        </FieldFrame>
    );
};

export default DateTimeField;
